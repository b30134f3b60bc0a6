import {
  addDays,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './local-date';
import type { LocalTime } from './local-time';
import type { Period } from './period';

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  narrowWeekday: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  narrowMonth: { month: 'narrow' },
  month: { month: 'short' },
  longMonth: { month: 'long' },
  monthYear: { month: 'short', year: 'numeric' },
  longMonthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const FORMAT_OPTIONS = {
  ...DATE_STYLES,
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type WeekdayStyle = 'narrowWeekday' | 'weekday' | 'longWeekday';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing an Intl formatter costs far more than calling one.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function getFormat(locale: string, style: keyof typeof FORMAT_OPTIONS): Intl.DateTimeFormat {
  const cacheKey = `${locale} ${style}`;
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...FORMAT_OPTIONS[style],
      timeZone: 'UTC',
      calendar: 'gregory',
    });
  formatCache.set(cacheKey, format);
  return format;
}

export function formatDate(date: LocalDate, style: DateStyle, locale: string): string {
  return getFormat(locale, style).format(new Date(date));
}

export function formatWeekday(weekday: Weekday, style: WeekdayStyle, locale: string): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style, locale);
}

export function formatTime(time: LocalTime, locale: string, uses24HourClock: boolean): string {
  const format = getFormat(locale, uses24HourClock ? 'time24' : 'time12');
  return format.format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`));
}

function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** "Today", "Yesterday", "Tomorrow", or the date, with its year when that is not the current one. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, locale: string): string {
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear', locale)
  );
}

// Concatenated, because Hermes lacks Intl.DateTimeFormat.formatRange.
export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: LocalDate,
  locale: string,
): string {
  if (startDate === endDate) return formatRelativeDate(startDate, today, locale);
  const endStyle = isSameYear(endDate, today) ? 'dayMonth' : 'dayMonthYear';
  return `${formatDate(startDate, 'dayMonth', locale)} – ${formatDate(endDate, endStyle, locale)}`;
}

export function formatPeriod(period: Period, today: LocalDate, locale: string): string {
  if (period.unit === 'day') return formatRelativeDate(period.startDate, today, locale);
  if (period.unit === 'month') return formatDate(period.startDate, 'monthYear', locale);
  return isDateInRange(today, period) ? 'This week' : formatDateRange(period, today, locale);
}
