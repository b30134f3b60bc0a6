import dayjs from 'dayjs';
import { MINUTE_MS } from './durations';
import { addDays, type LocalDate } from './local-date';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

/** An instant in ISO 8601 UTC, as `Date.toISOString` returns it. */
export type Timestamp = string;

export interface Clock {
  now(): Date;
}

export const MINUTES_PER_DAY = 24 * 60;

// It bounds the fields, because the date parser of Hermes does not.
const TIMESTAMP = /^\d{4}-(0[1-9]|1[0-2])-\d{2}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/;

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isTimestamp(text: string): boolean {
  if (!TIMESTAMP.test(text)) return false;
  return new Date(text).getUTCDate() === Number(text.slice(8, 10));
}

/** The day of `instant` in the device's time zone. Hours before `dayStartHour` count as the previous day. */
export function toLocalDate(instant: Date, dayStartHour: number = 0): LocalDate {
  const date = dayjs(instant).format('YYYY-MM-DD');
  return instant.getHours() < dayStartHour ? addDays(date, -1) : date;
}

export function toLocalTime(instant: Date): LocalTime {
  return dayjs(instant).format('HH:mm');
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

/** The inverse of `toLocalDate` and `toLocalTime`. */
export function toInstant(date: LocalDate, time: LocalTime, dayStartHour: number = 0): Date {
  const calendarDate = toMinuteOfDay(time) < dayStartHour * 60 ? addDays(date, 1) : date;
  return dayjs(`${calendarDate} ${time}`).toDate();
}
