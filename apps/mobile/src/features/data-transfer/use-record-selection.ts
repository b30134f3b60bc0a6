import type { ExpenseCategory } from '@all-one/domain/expenses';
import {
  applyExpenseEdits,
  type ExpenseEdits,
  type ExpenseRecord,
  type ImportRecord,
} from '@all-one/importers/import';
import { useMemo, useState } from 'react';
import type { ImportPlan } from './import-plan';

export interface RecordSelection {
  /** What the import will write, with the user's edits. */
  selectedRecords: ImportRecord[];
  /** The expenses that the user can include, exclude and categorize. */
  expenses: ExpenseRecord[];
  restoresDeleted: boolean;
  setRestoresDeleted: (restoresDeleted: boolean) => void;
  isIncluded: (record: ExpenseRecord) => boolean;
  setIncluded: (records: readonly ExpenseRecord[], isIncluded: boolean) => void;
  getCategory: (record: ExpenseRecord) => ExpenseCategory;
  setCategory: (records: readonly ExpenseRecord[], category: ExpenseCategory) => void;
}

export function useRecordSelection({ newRecords, deletedRecords }: ImportPlan): RecordSelection {
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const [edits, setEdits] = useState<ExpenseEdits>({
    excludedIds: new Set(),
    categoryById: new Map(),
  });
  const records = useMemo(
    () => (restoresDeleted ? [...newRecords, ...deletedRecords] : newRecords),
    [restoresDeleted, newRecords, deletedRecords],
  );

  return {
    selectedRecords: useMemo(() => applyExpenseEdits(records, edits), [records, edits]),
    expenses: useMemo(
      () => records.filter((record) => record.collection === 'expenses'),
      [records],
    ),
    restoresDeleted,
    setRestoresDeleted,
    isIncluded: ({ id }) => !edits.excludedIds.has(id),
    setIncluded(changedRecords, isIncluded) {
      const excludedIds = new Set(edits.excludedIds);
      for (const { id } of changedRecords) {
        if (isIncluded) excludedIds.delete(id);
        else excludedIds.add(id);
      }
      setEdits({ ...edits, excludedIds });
    },
    getCategory: ({ id, data }) => edits.categoryById.get(id) ?? data.category,
    setCategory(changedRecords, category) {
      const categoryById = new Map(edits.categoryById);
      for (const { id } of changedRecords) categoryById.set(id, category);
      setEdits({ ...edits, categoryById });
    },
  };
}
