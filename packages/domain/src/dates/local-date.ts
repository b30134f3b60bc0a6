import dayjs from 'dayjs';
import { DAY_MS } from './durations';

/** A calendar day as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type LocalDate = string;

/** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '2199-12-31';

const EPOCH_WEEKDAY: Weekday = 4;

export function isLocalDate(text: string): boolean {
  // The pattern bounds the month, because Hermes parses "2027-13-01" as 2028-01-01.
  if (!/^\d{4}-(0[1-9]|1[0-2])-\d{2}$/.test(text) || text < MIN_DATE || text > MAX_DATE)
    return false;
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

/** Days since 1970-01-01. Loops over many days use these integers, because dayjs is slow on Hermes. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month: 01-31 plus one month is 02-28. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function listWeekdays(weekStart: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDaysInRange(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
