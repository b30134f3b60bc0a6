import { addDays, addMonths, countDaysBetween, type DateRange, type LocalDate } from '../dates';
import type { Frequency, RecurringExpense } from './schemas';

export type Recurrence = Pick<RecurringExpense, 'frequency' | 'startDate'>;

const MAX_INTERVAL_DAY_COUNTS: Record<Frequency, number> = { weekly: 7, monthly: 31, yearly: 366 };

// Counted from startDate rather than from the previous occurrence, so that the 31st returns after February.
function getOccurrenceDate({ frequency, startDate }: Recurrence, index: number): LocalDate {
  if (frequency === 'weekly') return addDays(startDate, index * 7);
  return addMonths(startDate, frequency === 'yearly' ? index * 12 : index);
}

export function countOccurrencesThrough(recurrence: Recurrence, date: LocalDate): number {
  // Starts from a lower bound, so that an old startDate costs a few steps only.
  let count = Math.max(
    0,
    Math.floor(
      countDaysBetween(recurrence.startDate, date) / MAX_INTERVAL_DAY_COUNTS[recurrence.frequency],
    ),
  );
  while (getOccurrenceDate(recurrence, count) <= date) count += 1;
  return count;
}

/** The first occurrence after `date`. */
export function getNextOccurrenceDate(recurrence: Recurrence, date: LocalDate): LocalDate {
  return getOccurrenceDate(recurrence, countOccurrencesThrough(recurrence, date));
}

export function listOccurrenceDates(
  recurrence: Recurrence,
  { startDate, endDate }: DateRange,
): LocalDate[] {
  const firstIndex = countOccurrencesThrough(recurrence, addDays(startDate, -1));
  const length = countOccurrencesThrough(recurrence, endDate) - firstIndex;
  return Array.from({ length }, (_, index) => getOccurrenceDate(recurrence, firstIndex + index));
}
