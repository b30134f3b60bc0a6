export { getWorkoutTitle } from './labels';
export { RestEndNotifier } from './rest-timer/rest-end-notifier';
export { workoutScreens } from './screens';
export { WorkoutsTile } from './workouts-tile';
