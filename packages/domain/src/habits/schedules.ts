import type { HabitSchedule } from './schemas';

export const SCHEDULE_KINDS = ['daily', 'weekdays', 'chosenDays', 'timesPerWeek'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

export const DAILY_SCHEDULE: HabitSchedule = { weekdays: [0, 1, 2, 3, 4, 5, 6] };
export const WEEKDAYS_SCHEDULE: HabitSchedule = { weekdays: [1, 2, 3, 4, 5] };

export type StreakUnit = 'day' | 'week';

export function getStreakUnit({ timesPerWeek }: HabitSchedule): StreakUnit {
  return timesPerWeek === undefined ? 'day' : 'week';
}

export function getScheduleKind({ weekdays, timesPerWeek }: HabitSchedule): ScheduleKind {
  if (timesPerWeek !== undefined) return 'timesPerWeek';
  if (weekdays.length === 7) return 'daily';
  const isMondayToFriday =
    weekdays.length === 5 &&
    WEEKDAYS_SCHEDULE.weekdays.every((weekday) => weekdays.includes(weekday));
  return isMondayToFriday ? 'weekdays' : 'chosenDays';
}
