export type WorkoutRoutes = {
  Workouts: undefined;
};
