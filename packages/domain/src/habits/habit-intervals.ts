import {
  addDays,
  getTrailingRange,
  getWeekdayOfDayNumber,
  getWeekRange,
  toDayNumber,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../dates';
import { listHabitDays, type HabitDay, type HabitDayStatus } from './habit-days';
import { getFirstDate, type HabitHistory } from './habit-history';
import type { StreakUnit } from './schedules';

const CALENDAR_PAGE_DAY_COUNT = 42;

export interface HabitCalendar {
  today: LocalDate;
  weekStart: Weekday;
}

/** What a streak counts: one day, or the days of one week that have a `timesPerWeek` schedule. */
export interface HabitInterval {
  unit: StreakUnit;
  startDayNumber: number;
  endDayNumber: number;
  /** At most `requiredCount`. */
  doneCount: number;
  /** 0 for an interval that counts nowhere, such as a skipped or unscheduled day. */
  requiredCount: number;
  /** Whether it fell short of `requiredCount` and can no longer reach it. */
  isMissed: boolean;
}

export function isIntervalMet({ doneCount, requiredCount }: HabitInterval): boolean {
  return requiredCount > 0 && doneCount === requiredCount;
}

/** The range whose checks `listHabitIntervals` needs for `range`. */
export function expandToWholeWeeks(
  { startDate, endDate }: DateRange,
  weekStart: Weekday,
): DateRange {
  return {
    startDate: getWeekRange(startDate, weekStart).startDate,
    endDate: getWeekRange(endDate, weekStart).endDate,
  };
}

/** The whole weeks on one page of a habit's calendar. Page 0 ends with the current week, and higher pages are older. */
export function getCalendarPageRange(
  pageIndex: number,
  { today, weekStart }: HabitCalendar,
): DateRange {
  const endDate = addDays(
    getWeekRange(today, weekStart).endDate,
    -pageIndex * CALENDAR_PAGE_DAY_COUNT,
  );
  return getTrailingRange(endDate, CALENDAR_PAGE_DAY_COUNT);
}

function buildDayInterval({ dayNumber, status }: HabitDay): HabitInterval {
  return {
    unit: 'day',
    startDayNumber: dayNumber,
    endDayNumber: dayNumber,
    doneCount: status === 'done' ? 1 : 0,
    requiredCount: status === 'skipped' || status === 'unscheduled' ? 0 : 1,
    isMissed: status === 'missed',
  };
}

function countWeekChecks(
  days: readonly HabitDay[],
  timesPerWeek: number,
): Pick<HabitInterval, 'doneCount' | 'requiredCount'> {
  const counts: Record<HabitDayStatus, number> = {
    done: 0,
    skipped: 0,
    missed: 0,
    open: 0,
    unscheduled: 0,
  };
  for (const { status } of days) counts[status] += 1;
  const quota = Math.min(timesPerWeek, days.length - counts.unscheduled);
  // Each skip replaces one check, but a week needs one real check to extend a streak.
  const requiredCount = Math.max(quota - counts.skipped, counts.done > 0 ? 1 : 0);
  return { doneCount: Math.min(counts.done, requiredCount), requiredCount };
}

/** The intervals that overlap `range`, oldest first. */
export function listHabitIntervals(
  history: HabitHistory,
  range: DateRange,
  { today, weekStart }: HabitCalendar,
): HabitInterval[] {
  const todayNumber = toDayNumber(today);
  const days = listHabitDays(history, expandToWholeWeeks(range, weekStart), today);
  const intervals: HabitInterval[] = [];
  let weekDays: HabitDay[] = [];

  days.forEach((day, index) => {
    const { timesPerWeek } = day.rules.schedule;
    if (timesPerWeek === undefined) {
      intervals.push(buildDayInterval(day));
      return;
    }
    weekDays.push(day);
    const continuesTomorrow =
      getWeekdayOfDayNumber(day.dayNumber + 1) !== weekStart &&
      days[index + 1]?.rules.schedule.timesPerWeek !== undefined;
    if (continuesTomorrow) return;

    const { doneCount, requiredCount } = countWeekChecks(weekDays, timesPerWeek);
    intervals.push({
      unit: 'week',
      startDayNumber: day.dayNumber - weekDays.length + 1,
      endDayNumber: day.dayNumber,
      doneCount,
      requiredCount,
      isMissed: doneCount < requiredCount && day.dayNumber < todayNumber,
    });
    weekDays = [];
  });

  const startDayNumber = toDayNumber(range.startDate);
  const endDayNumber = toDayNumber(range.endDate);
  return intervals.filter(
    (interval) =>
      interval.endDayNumber >= startDayNumber && interval.startDayNumber <= endDayNumber,
  );
}

/** Every interval up to today. `history` must hold all of the habit's checks. */
export function listAllHabitIntervals(
  history: HabitHistory,
  calendar: HabitCalendar,
): HabitInterval[] {
  return listHabitIntervals(
    history,
    { startDate: getFirstDate(history), endDate: calendar.today },
    calendar,
  );
}
