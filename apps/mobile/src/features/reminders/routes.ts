export type ReminderRoutes = {
  /** With `habitId`, the screen shows only that habit's reminder. */
  Reminders: { habitId: string } | undefined;
};
