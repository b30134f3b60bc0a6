export type HabitRoutes = {
  Habits: undefined;
};
