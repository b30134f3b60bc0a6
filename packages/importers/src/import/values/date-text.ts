import { isLocalDate, type LocalDate } from '@all-one/domain/dates';
import { findMonthNumber } from './month-names';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means under each order in which it is valid. */
export type DateCandidates = Partial<Record<DateOrder, LocalDate>>;

const MAX_DATE_TEXT_LENGTH = 60;
/** Two-digit years from this one on are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;
const TIME_SUFFIX =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?:\s*[ap]\.?\s?m\.?)?)\s*(?:Z|UTC|GMT)?(?:[+-]\d{2}:?(?:\d{2})?)?$/i;
const IGNORED_WORDS =
  /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|de|of)\b|\sг\.?$|[年月日년월일]/gi;

/** Drops a UTC offset, so that an entry keeps its written date and time. */
export function splitDateTime(text: string): { dateText: string; timeText?: string } {
  const match = text.length > MAX_DATE_TEXT_LENGTH ? null : TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] };
}

function buildDate(year: string, month: string, day: string): LocalDate | undefined {
  const century = Number(year) < CENTURY_PIVOT ? '20' : '19';
  const date = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : undefined;
}

function buildUnambiguousCandidates(date: LocalDate | undefined): DateCandidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function splitDateParts(dateText: string): string[] {
  return dateText
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1 $2 $3')
    .replace(/^(\d{1,2})([a-z]{3})(\d{2,4})$/i, '$1 $2 $3')
    .replace(/^(\d{1,2}) (\d{1,2})[月월] (\d{4})$/, '$3 $2 $1')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(IGNORED_WORDS, ' ')
    .split(/[\s,./'-]+/)
    .filter(Boolean);
}

export function parseDateCandidates(dateText: string): DateCandidates {
  if (dateText.length > MAX_DATE_TEXT_LENGTH) return {};
  const [first, second, third, ...otherParts] = splitDateParts(dateText);
  if (!first || !second || !third || otherParts.length > 0 || /\D/.test(third)) return {};
  if (/\D/.test(first))
    return buildUnambiguousCandidates(buildDate(third, String(findMonthNumber(first)), second));

  const hasMonthName = /\D/.test(second);
  const month = hasMonthName ? String(findMonthNumber(second)) : second;
  if (first.length === 4) return buildUnambiguousCandidates(buildDate(first, month, third));
  if (hasMonthName) return buildUnambiguousCandidates(buildDate(third, month, first));
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

export function isDateText(text: string): boolean {
  return Object.values(parseDateCandidates(splitDateTime(text.trim()).dateText)).some(Boolean);
}
