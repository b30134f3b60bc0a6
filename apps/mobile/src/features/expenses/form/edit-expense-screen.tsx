import { buildDiffWrite } from '@all-one/sync/store';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useCommitWrites } from '../../../services';
import { useFormatter } from '../../../ui';
import { pairAmountWithCurrency } from '../expense-writes';
import { useDeleteExpense } from '../use-delete-expense';
import { ExpenseForm } from './expense-form';
import {
  toDetailFormValues,
  toExpenseDetails,
  type ExpenseFormValues,
} from './expense-form-values';

export function EditExpenseScreen({ route }: RouteProps<'EditExpense'>): ReactNode {
  const { expense } = route.params;
  const { locale } = useFormatter();
  const commitWrites = useCommitWrites();
  const deleteExpense = useDeleteExpense();

  function saveExpense(values: ExpenseFormValues): Promise<boolean> {
    const after = { ...toExpenseDetails(values, locale), date: values.date };
    return commitWrites([
      buildDiffWrite('expenses', expense.id, pairAmountWithCurrency(expense, after)),
    ]);
  }

  return (
    <ExpenseForm
      title="Edit expense"
      initialValues={{
        ...toDetailFormValues(expense, locale),
        date: expense.date,
        repeat: 'never',
      }}
      onSave={saveExpense}
      onDelete={() => deleteExpense(expense)}
    />
  );
}
