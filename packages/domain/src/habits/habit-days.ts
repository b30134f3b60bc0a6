import {
  getWeekdayOfDayNumber,
  isDateInRange,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../dates';
import { getFirstDate, type HabitHistory } from './habit-history';
import type { HabitCheck, HabitRules, HabitTarget } from './schemas';

/** An `open` day is neither done nor missed: today, a future day, or any day of a `timesPerWeek` schedule. */
export type HabitDayStatus = 'done' | 'skipped' | 'missed' | 'open' | 'unscheduled';

export interface HabitDay {
  dayNumber: number;
  status: HabitDayStatus;
  /** The rules that applied on this day. */
  rules: HabitRules;
  check: HabitCheck | undefined;
}

function meetsTarget({ amount }: HabitCheck, target: HabitTarget | undefined): boolean {
  if (amount === undefined || !target) return true;
  return target.comparison === 'atLeast' ? amount >= target.amount : amount <= target.amount;
}

function getScheduledDayStatus(
  check: HabitCheck | undefined,
  { schedule, target }: HabitRules,
  isPast: boolean,
): HabitDayStatus {
  if (check?.isSkipped) return 'skipped';
  if (check && meetsTarget(check, target)) return 'done';
  if (schedule.timesPerWeek !== undefined) return 'open';
  const isOverLimit = check !== undefined && target?.comparison === 'atMost';
  return isPast || isOverLimit ? 'missed' : 'open';
}

function createDayResolver(
  history: HabitHistory,
  range: DateRange,
  today: LocalDate,
): (dayNumber: number) => HabitDay {
  const todayNumber = toDayNumber(today);
  const firstDayNumber = toDayNumber(getFirstDate(history));
  const checks = history.checks.filter((check) => isDateInRange(check.date, range));
  const checkByDayNumber = new Map(checks.map((check) => [toDayNumber(check.date), check]));
  const changes = history.changes.map(({ date, previousRules }) => ({
    dayNumber: toDayNumber(date),
    previousRules,
  }));

  return (dayNumber) => {
    const rules =
      changes.find((change) => change.dayNumber > dayNumber)?.previousRules ?? history.habit;
    // After travel to the west, a check can be dated tomorrow. It counts once that date arrives.
    const check = dayNumber <= todayNumber ? checkByDayNumber.get(dayNumber) : undefined;
    const isScheduled =
      dayNumber >= firstDayNumber &&
      !rules.isArchived &&
      rules.schedule.weekdays.includes(getWeekdayOfDayNumber(dayNumber));
    const status = isScheduled
      ? getScheduledDayStatus(check, rules, dayNumber < todayNumber)
      : 'unscheduled';
    return { dayNumber, status, rules, check };
  };
}

export function getHabitDay(history: HabitHistory, date: LocalDate, today: LocalDate): HabitDay {
  return createDayResolver(history, { startDate: date, endDate: date }, today)(toDayNumber(date));
}

export function listHabitDays(
  history: HabitHistory,
  range: DateRange,
  today: LocalDate,
): HabitDay[] {
  const resolveDay = createDayResolver(history, range, today);
  const startDayNumber = toDayNumber(range.startDate);
  const dayCount = toDayNumber(range.endDate) - startDayNumber + 1;
  return Array.from({ length: dayCount }, (_, index) => resolveDay(startDayNumber + index));
}
