import type { CollectionName } from '@all-one/domain/collections';
import type { DateRange, LocalDate } from '@all-one/domain/dates';
import type { CurrencyCode } from '@all-one/domain/money';
import type { ImportRecord } from './import-types';

export interface RecordSummary {
  countByCollection: Map<CollectionName, number>;
  totalMinorByCurrency: Map<CurrencyCode, number>;
  setCount: number;
  /** Null when no record is a dated entry. */
  dateRange: DateRange | null;
}

function incrementValue<Key>(map: Map<Key, number>, key: Key, amount: number): void {
  map.set(key, (map.get(key) ?? 0) + amount);
}

export function summarizeRecords(records: readonly ImportRecord[]): RecordSummary {
  const countByCollection = new Map<CollectionName, number>();
  const totalMinorByCurrency = new Map<CurrencyCode, number>();
  const dates = new Set<LocalDate>();
  let setCount = 0;
  for (const { collection, data } of records) {
    incrementValue(countByCollection, collection, 1);
    if (collection === 'expenses')
      incrementValue(totalMinorByCurrency, data.currency, data.amountMinor);
    if (collection === 'exercises') setCount += data.sets.length;
    if (collection !== 'habitChanges' && 'date' in data) dates.add(data.date);
  }
  const sortedDates = [...dates].sort();
  const [startDate, endDate] = [sortedDates[0], sortedDates.at(-1)];
  return {
    countByCollection,
    totalMinorByCurrency,
    setCount,
    dateRange: startDate && endDate ? { startDate, endDate } : null,
  };
}
