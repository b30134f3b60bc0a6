import type { HabitHistory } from '@all-one/domain/habits';

export type HabitRoutes = {
  Habits: undefined;
  HabitDetail: { habitId: string };
  HabitForm: { habit: HabitHistory['habit'] } | undefined;
  OrganizeHabits: undefined;
};
