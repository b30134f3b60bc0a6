export const goalScreens = null;
export const GoalsTile = (): null => null;
