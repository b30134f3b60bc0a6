export { RestEndNotifier } from './rest-timer/rest-end-notifier';
export const workoutScreens = null;
export const WorkoutsTile = (): null => null;
