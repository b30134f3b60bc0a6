import type { StoredRecord } from '@all-one/domain/collections';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/stack';
import { buildDateSections, DeletableRow, SectionedList, useFormatter } from '../../../ui';
import { CategoryBadge } from '../category-badge';
import { CATEGORY_LABELS, formatExpenseTitle } from '../expense-labels';
import { useDeleteExpense } from '../use-delete-expense';
import { useTotalFormatter } from '../use-expenses';

const ExpenseRow = memo(function ExpenseRow({
  expense,
}: {
  expense: StoredRecord<'expenses'>;
}): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmount } = useFormatter();
  const deleteExpense = useDeleteExpense();
  const title = formatExpenseTitle(expense);
  const amountText = formatAmount(expense.amountMinor, expense.currency);
  const details = [
    expense.note && CATEGORY_LABELS[expense.category],
    expense.recurringExpenseId && 'Recurring',
  ];

  return (
    <DeletableRow
      leading={<CategoryBadge category={expense.category} />}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      value={amountText}
      valueColor="text"
      accessibilityLabel={`Edit ${title}, ${amountText}`}
      onPress={() => navigation.navigate('EditExpense', { expense })}
      deleteLabel={`Delete ${title}, ${amountText}`}
      onDelete={() => deleteExpense(expense)}
    />
  );
});

interface ExpenseListProps {
  /** Newest first, or undefined while they load. */
  expenses: readonly StoredRecord<'expenses'>[] | undefined;
  emptyState: ReactElement;
  header?: ReactNode;
  onEndReached?: () => void;
}

/** Expenses by day, with each day's total. */
export function ExpenseList({ expenses, ...listProps }: ExpenseListProps): ReactNode {
  const formatter = useFormatter();
  const formatTotal = useTotalFormatter();
  return (
    <SectionedList
      sections={expenses && buildDateSections(expenses, formatter, formatTotal)}
      renderItem={(expense) => <ExpenseRow expense={expense} />}
      {...listProps}
    />
  );
}
