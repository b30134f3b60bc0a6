export const workoutScreens = null;
export const WorkoutsTile = (): null => null;
