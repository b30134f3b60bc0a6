import * as dates from '@all-one/domain/dates';
import * as money from '@all-one/domain/money';
import { formatNumber, getNumberFormat, pluralizeNoun } from '@all-one/domain/numbers';
import type { DisplayUnit } from '@all-one/domain/units';
import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

export interface FormatSettings {
  locale: string;
  uses24HourClock: boolean;
  weekStart: dates.Weekday;
  today: dates.LocalDate;
}

/** The domain's format functions, bound to the device's locale and to today. */
export interface Formatter extends FormatSettings {
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** `percent` is from 0 to 100. */
  formatPercent: (percent: number) => string;
  /** "1 day", "2 days". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** `displayValue` is already in `unit`. */
  formatQuantity: (displayValue: number, unit: DisplayUnit) => string;
  formatAmount: (amountMinor: number, currency: money.CurrencyCode) => string;
  formatShortAmount: (amountMinor: number, currency: money.CurrencyCode) => string;
  formatDate: (date: dates.LocalDate, style: dates.DateStyle) => string;
  formatRelativeDate: (date: dates.LocalDate) => string;
  formatDateRange: (range: dates.DateRange) => string;
  formatPeriod: (period: dates.Period) => string;
  formatWeekday: (weekday: dates.Weekday, style: dates.WeekdayStyle) => string;
  formatTime: (time: dates.LocalTime) => string;
  formatTimestampTime: (timestamp: dates.Timestamp) => string;
}

function createFormatter(settings: FormatSettings): Formatter {
  const { locale, uses24HourClock, today } = settings;
  return {
    ...settings,
    formatNumber: (value, maxFractionDigits) => formatNumber(value, locale, maxFractionDigits),
    formatPercent: (percent) => getNumberFormat(locale, { style: 'percent' }).format(percent / 100),
    formatCount: (count, singular, plural) =>
      `${formatNumber(count, locale)} ${pluralizeNoun(count, singular, plural)}`,
    formatQuantity: (value, unit) =>
      `${formatNumber(value, locale, unit.fractionDigitCount)} ${unit.label}`,
    formatAmount: (amountMinor, currency) => money.formatAmount(amountMinor, currency, locale),
    formatShortAmount: (amountMinor, currency) =>
      money.formatShortAmount(amountMinor, currency, locale),
    formatDate: (date, style) => dates.formatDate(date, style, locale),
    formatRelativeDate: (date) => dates.formatRelativeDate(date, today, locale),
    formatDateRange: (range) => dates.formatDateRange(range, today, locale),
    formatPeriod: (period) => dates.formatPeriod(period, today, locale),
    formatWeekday: (weekday, style) => dates.formatWeekday(weekday, style, locale),
    formatTime: (time) => dates.formatTime(time, locale, uses24HourClock),
    formatTimestampTime: (timestamp) =>
      dates.formatTime(dates.toLocalTime(new Date(timestamp)), locale, uses24HourClock),
  };
}

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({
  locale,
  uses24HourClock,
  weekStart,
  today,
  children,
}: PropsWithChildren<FormatSettings>): ReactNode {
  const formatter = useMemo(
    () => createFormatter({ locale, uses24HourClock, weekStart, today }),
    [locale, uses24HourClock, weekStart, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider ancestor');
  return formatter;
}
