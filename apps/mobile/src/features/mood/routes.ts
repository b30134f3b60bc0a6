export type MoodRoutes = {
  Mood: undefined;
};
