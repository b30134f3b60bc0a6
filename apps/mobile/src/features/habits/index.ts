export const habitScreens = null;
export const HabitsTile = (): null => null;
