export const stepScreens = null;
export const StepsTile = (): null => null;
