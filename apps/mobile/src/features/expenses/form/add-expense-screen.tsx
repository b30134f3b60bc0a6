import { isLocalDate } from '@all-one/domain/dates';
import { buildSetWrite } from '@all-one/sync/store';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useCommitWrites, useProfile, useServices } from '../../../services';
import { useFormatter } from '../../../ui';
import { CATEGORY_LABELS } from '../expense-labels';
import { buildRecurringExpenseWrites } from '../expense-writes';
import { ExpenseForm } from './expense-form';
import { REPEAT_VALUES, toExpenseDetails, type ExpenseFormValues } from './expense-form-values';

export function AddExpenseScreen({ route }: RouteProps<'AddExpense'>): ReactNode {
  const { createId } = useServices();
  const { formatAmount, locale, today } = useFormatter();
  const { currency } = useProfile();
  const commitWrites = useCommitWrites();
  const { date: requestedDate = today, isRecurring } = route.params ?? {};
  // A deep link can carry any text in its parameters.
  const initialDate = isLocalDate(requestedDate) && requestedDate < today ? requestedDate : today;

  function addExpense({ date, repeat, ...values }: ExpenseFormValues): Promise<boolean> {
    const details = toExpenseDetails(values, locale);
    const writes =
      repeat === 'never'
        ? [buildSetWrite('expenses', createId(), { ...details, date })]
        : buildRecurringExpenseWrites(
            createId(),
            { ...details, frequency: repeat, startDate: date },
            today,
          );
    return commitWrites(writes, {
      undoMessage: `Added ${formatAmount(details.amountMinor, details.currency)} to ${CATEGORY_LABELS[details.category]}`,
    });
  }

  return (
    <ExpenseForm
      title="Add expense"
      initialValues={{
        amount: '',
        note: '',
        currency,
        date: initialDate,
        repeat: isRecurring ? 'monthly' : 'never',
      }}
      repeatValues={REPEAT_VALUES}
      onSave={addExpense}
    />
  );
}
