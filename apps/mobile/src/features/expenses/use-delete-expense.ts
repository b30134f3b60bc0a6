import type { StoredRecord } from '@all-one/domain/collections';
import { buildRemoveWrite } from '@all-one/sync/store';
import { useCommitWrites } from '../../services';
import { useFormatter } from '../../ui';

export function useDeleteExpense(): (expense: StoredRecord<'expenses'>) => Promise<boolean> {
  const { formatAmount } = useFormatter();
  const commitWrites = useCommitWrites();
  return ({ id, amountMinor, currency }) =>
    commitWrites([buildRemoveWrite('expenses', id)], {
      undoMessage: `Deleted ${formatAmount(amountMinor, currency)}`,
    });
}
