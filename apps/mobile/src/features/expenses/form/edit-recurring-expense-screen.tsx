import { addDays } from '@all-one/domain/dates';
import { FREQUENCIES, getNextOccurrenceDate } from '@all-one/domain/expenses';
import { buildDiffWrite, buildRemoveWrite } from '@all-one/sync/store';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useCommitWrites } from '../../../services';
import { useFormatter, useRequestConfirmation } from '../../../ui';
import { pairAmountWithCurrency } from '../expense-writes';
import { ExpenseForm } from './expense-form';
import {
  toDetailFormValues,
  toExpenseDetails,
  type ExpenseFormValues,
} from './expense-form-values';

export function EditRecurringExpenseScreen({
  route,
}: RouteProps<'EditRecurringExpense'>): ReactNode {
  const { recurringExpense } = route.params;
  const { locale, today } = useFormatter();
  const commitWrites = useCommitWrites();
  const requestConfirmation = useRequestConfirmation();
  const [nextDate] = useState(() => getNextOccurrenceDate(recurringExpense, today));

  function saveRecurringExpense({ date, repeat, ...values }: ExpenseFormValues): Promise<boolean> {
    const frequency = repeat === 'never' ? recurringExpense.frequency : repeat;
    // An unchanged schedule keeps its startDate, whose day of the month may be later than that of nextDate.
    const isScheduleUnchanged = date === nextDate && frequency === recurringExpense.frequency;
    const after = {
      ...toExpenseDetails(values, locale),
      frequency,
      startDate: isScheduleUnchanged ? recurringExpense.startDate : date,
    };
    return commitWrites([
      buildDiffWrite(
        'recurringExpenses',
        recurringExpense.id,
        pairAmountWithCurrency(recurringExpense, after),
      ),
    ]);
  }

  async function deleteRecurringExpense(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop this recurring expense?',
      message: 'No more will be added. The ones already recorded stay.',
      confirmLabel: 'Stop',
    });
    return (
      isConfirmed && commitWrites([buildRemoveWrite('recurringExpenses', recurringExpense.id)])
    );
  }

  return (
    <ExpenseForm
      title="Edit recurring"
      initialValues={{
        ...toDetailFormValues(recurringExpense, locale),
        date: nextDate,
        repeat: recurringExpense.frequency,
      }}
      repeatValues={FREQUENCIES}
      dateLabel="Next date"
      minDate={addDays(today, 1)}
      onSave={saveRecurringExpense}
      onDelete={deleteRecurringExpense}
    />
  );
}
