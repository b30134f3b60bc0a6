import { groupBy, sumBy } from '../arrays';
import {
  getTrailingRange,
  getWeekdayOfDayNumber,
  listDates,
  listWeekdays,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import { calculateProgressPercent } from '../numbers';
import { getHabitDay, listHabitDays } from './habit-days';
import type { HabitHistory } from './habit-history';
import { listHabitIntervals, type HabitCalendar } from './habit-intervals';

export interface HabitCompletion {
  doneCount: number;
  requiredCount: number;
}

export interface WeekdayCompletion extends HabitCompletion {
  weekday: Weekday;
}

export interface HabitDaySummary extends HabitCompletion {
  /** Less than `requiredCount - doneCount` when a habit is already over its limit. */
  dueCount: number;
}

export function calculateCompletionPercent({ doneCount, requiredCount }: HabitCompletion): number {
  return requiredCount === 0 ? 0 : calculateProgressPercent(doneCount, requiredCount);
}

/** Checks against scheduled days in `range`, future days included. */
export function calculateCompletion(
  histories: readonly HabitHistory[],
  range: DateRange,
  calendar: HabitCalendar,
): HabitCompletion {
  const intervals = histories.flatMap((history) => listHabitIntervals(history, range, calendar));
  return {
    doneCount: sumBy(intervals, (interval) => interval.doneCount),
    requiredCount: sumBy(intervals, (interval) => interval.requiredCount),
  };
}

/** Whether the habit still needs a check on `date`. `history` must hold the checks of that week. */
export function isHabitDue(history: HabitHistory, date: LocalDate, weekStart: Weekday): boolean {
  if (getHabitDay(history, date, date).status !== 'open') return false;
  const { doneCount, requiredCount } = calculateCompletion(
    [history],
    { startDate: date, endDate: date },
    { today: date, weekStart },
  );
  return doneCount < requiredCount;
}

export function summarizeHabitsToday(
  histories: readonly HabitHistory[],
  { today, weekStart }: HabitCalendar,
): HabitDaySummary {
  const statuses = histories.map((history) => getHabitDay(history, today, today).status);
  const doneCount = statuses.filter((status) => status === 'done').length;
  const missedCount = statuses.filter((status) => status === 'missed').length;
  const dueCount = histories.filter((history) => isHabitDue(history, today, weekStart)).length;
  return { doneCount, dueCount, requiredCount: doneCount + missedCount + dueCount };
}

export function countDoneHabitsByDate(
  histories: readonly HabitHistory[],
  range: DateRange,
  today: LocalDate,
): { date: LocalDate; doneCount: number }[] {
  const daysOfHabits = histories.map((history) => listHabitDays(history, range, today));
  return listDates(range).map((date, index) => ({
    date,
    doneCount: daysOfHabits.filter((days) => days[index]?.status === 'done').length,
  }));
}

/** Over the last 365 days, without skipped and unscheduled days, and without today while it is open. */
export function calculateWeekdayCompletions(
  history: HabitHistory,
  { today, weekStart }: HabitCalendar,
): WeekdayCompletion[] {
  const days = listHabitDays(history, getTrailingRange(today, 365), today);
  if (days.at(-1)?.status === 'open') days.pop();
  const daysByWeekday = groupBy(
    days.filter(({ status }) => status !== 'skipped' && status !== 'unscheduled'),
    (day) => getWeekdayOfDayNumber(day.dayNumber),
  );
  return listWeekdays(weekStart).map((weekday) => {
    const daysOfWeekday = daysByWeekday.get(weekday) ?? [];
    return {
      weekday,
      doneCount: daysOfWeekday.filter((day) => day.status === 'done').length,
      requiredCount: daysOfWeekday.length,
    };
  });
}
