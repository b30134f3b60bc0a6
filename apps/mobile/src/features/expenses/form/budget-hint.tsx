import { MAX_AMOUNT_MINOR, parseAmount } from '@all-one/domain/money';
import { clampNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Text, useFormatter } from '../../../ui';
import { useExpenseMonth } from '../use-expenses';
import type { ExpenseFormValues } from './expense-form-values';

/** What a new expense would leave of its month's budget. */
export function BudgetHint({ control }: { control: Control<ExpenseFormValues> }): ReactNode {
  const { formatAmount, formatDate, locale } = useFormatter();
  const [amount, currency, date] = useWatch({ control, name: ['amount', 'currency', 'date'] });
  const usage = useExpenseMonth(date)?.usage;
  if (usage?.budget.currency !== currency) return null;

  const remainingMinor =
    usage.remainingMinor -
    clampNumber(parseAmount(amount, currency, locale) ?? 0, 0, MAX_AMOUNT_MINOR);
  const amountText = formatAmount(Math.abs(remainingMinor), currency);
  const budgetName = `${formatDate(date, 'longMonth')}’s budget`;
  return (
    <Text variant="caption" color={remainingMinor < 0 ? 'error' : 'textSecondary'}>
      {remainingMinor < 0
        ? `${amountText} over ${budgetName}`
        : `Leaves ${amountText} of ${budgetName}`}
    </Text>
  );
}
