import { findBudget, type ExpenseCategory } from '@all-one/domain/expenses';
import { formatAmountInput, parseValidAmount } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCommitWrites, useProfile } from '../../../services';
import {
  Button,
  CurrencyField,
  FormSheet,
  spacing,
  Text,
  useFormatter,
  useValidatedForm,
} from '../../../ui';
import { CATEGORY_LABELS } from '../expense-labels';
import { buildBudgetWrite } from '../expense-writes';
import { AmountField, createAmountFormSchema } from '../form/amount-field';
import type { ExpenseMonth } from '../use-expenses';

interface BudgetSheetProps {
  month: ExpenseMonth;
  /** Omit it for the overall budget. */
  category?: ExpenseCategory;
  onClose: () => void;
}

export function BudgetSheet({
  month: { budgets, range },
  category,
  onClose,
}: BudgetSheetProps): ReactNode {
  const { startDate } = range;
  const { locale, formatDate } = useFormatter();
  const profile = useProfile();
  const commitWrites = useCommitWrites();
  const budget = findBudget(budgets, startDate, category);
  const title = category ? `${CATEGORY_LABELS[category]} limit` : 'Monthly budget';
  const form = useValidatedForm(createAmountFormSchema(locale), {
    amount: budget ? formatAmountInput(budget.amountMinor, budget.currency, locale) : '',
    currency: (budget ?? findBudget(budgets, startDate) ?? profile).currency,
  });
  const currency = useWatch({ control: form.control, name: 'currency' });

  function saveBudget({ amount }: { amount: string }): Promise<boolean> {
    return commitWrites([
      buildBudgetWrite({
        startDate,
        category,
        currency,
        amountMinor: parseValidAmount(amount, currency, locale),
      }),
    ]);
  }

  async function removeBudget(): Promise<void> {
    if (
      await commitWrites([buildBudgetWrite({ startDate, category, currency })], {
        undoMessage: `${title} removed`,
      })
    )
      onClose();
  }

  return (
    <FormSheet title={title} form={form} onSave={saveBudget} onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label="Amount a month"
        currency={currency}
        autoFocus
      />
      <View style={{ marginHorizontal: -spacing.lg }}>
        <CurrencyField
          control={form.control}
          name="currency"
          label="Currency"
          onSelect={() => form.getValues('amount') && form.trigger('amount')}
        />
      </View>
      <Text variant="label" weight="regular" color="textSecondary">
        Applies from {formatDate(startDate, 'longMonthYear')} until you change it.
      </Text>
      {budget && (
        <Button
          variant="text"
          label={category ? 'Remove limit' : 'Remove budget'}
          onPress={removeBudget}
        />
      )}
    </FormSheet>
  );
}
