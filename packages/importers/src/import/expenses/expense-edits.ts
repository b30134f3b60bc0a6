import { groupBy } from '@all-one/domain/arrays';
import type { ExpenseCategory } from '@all-one/domain/expenses';
import type { ImportRecord } from '../import-types';

export type ExpenseRecord = ImportRecord<'expenses'>;

/** The user's edits to the preview of an expense file, by record id. */
export interface ExpenseEdits {
  excludedIds: ReadonlySet<string>;
  categoryById: ReadonlyMap<string, ExpenseCategory>;
}

export interface Payee {
  id: string;

  name: string;
  records: ExpenseRecord[];
}

/** Omits the words that have a digit, because banks add dates and references: "POS13SEP STATOIL". */
function getPayeeName({ data: { note = 'No payee' } }: ExpenseRecord): string {
  const [firstLine = ''] = note.split('\n');
  return (
    firstLine
      .split(' ')
      .filter((word) => !/\d/.test(word))
      .join(' ') || firstLine
  );
}

/** The payees with the most expenses come first. */
export function groupByPayee(records: readonly ExpenseRecord[]): Payee[] {
  return [...groupBy(records, (record) => getPayeeName(record).toLowerCase())]
    .map(([id, group]) => ({ id, name: group[0] ? getPayeeName(group[0]) : id, records: group }))
    .sort((a, b) => b.records.length - a.records.length);
}

export function applyExpenseEdits(
  records: readonly ImportRecord[],
  { excludedIds, categoryById }: ExpenseEdits,
): ImportRecord[] {
  return records
    .filter((record) => !excludedIds.has(record.id))
    .map((record) => {
      const category = categoryById.get(record.id);
      return category && record.collection === 'expenses'
        ? { ...record, data: { ...record.data, category } }
        : record;
    });
}
