import {
  addDays,
  addMonths,
  getWeekday,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './local-date';

export type PeriodUnit = 'day' | 'week' | 'month';

export interface Period extends DateRange {
  unit: PeriodUnit;
}

export function getWeekRange(date: LocalDate, weekStart: Weekday): DateRange {
  const startDate = addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

/** The `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** The part of `range` up to and including `today`. */
export function getElapsedRange(range: DateRange, today: LocalDate): DateRange {
  return { startDate: range.startDate, endDate: range.endDate < today ? range.endDate : today };
}

export function getPeriod(unit: PeriodUnit, date: LocalDate, weekStart: Weekday): Period {
  if (unit === 'day') return { unit, startDate: date, endDate: date };
  return { unit, ...(unit === 'week' ? getWeekRange(date, weekStart) : getMonthRange(date)) };
}

export function shiftPeriod({ unit, startDate, endDate }: Period, periodCount: number): Period {
  if (unit === 'month') return { unit, ...getMonthRange(addMonths(startDate, periodCount)) };
  const dayCount = unit === 'week' ? periodCount * 7 : periodCount;
  return { unit, startDate: addDays(startDate, dayCount), endDate: addDays(endDate, dayCount) };
}
