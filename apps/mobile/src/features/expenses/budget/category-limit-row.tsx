import { calculateBudgetUsage, findBudget, type ExpenseCategory } from '@all-one/domain/expenses';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow, spacing, useFormatter } from '../../../ui';
import { CategoryBadge } from '../category-badge';
import { CATEGORY_LABELS } from '../expense-labels';
import { useTotalFormatter, type ExpenseMonth } from '../use-expenses';
import { BudgetBar, formatRemainder } from './budget-progress';

interface CategoryLimitRowProps {
  category: ExpenseCategory;
  month: ExpenseMonth;
  onPress: () => void;
}

export function CategoryLimitRow({ category, month, onPress }: CategoryLimitRowProps): ReactNode {
  const formatter = useFormatter();
  const formatTotal = useTotalFormatter();
  const budget = findBudget(month.budgets, month.range.startDate, category);
  const rowProps = {
    title: CATEGORY_LABELS[category],
    leading: <CategoryBadge category={category} />,
    onPress,
  };

  if (!budget) {
    const spentText = formatTotal(
      month.expenses.filter((expense) => expense.category === category),
    );
    return <LinkRow {...rowProps} subtitle={`${spentText} spent`} value="No limit" />;
  }

  const usage = calculateBudgetUsage(budget, month.expenses);
  return (
    <View>
      <LinkRow
        {...rowProps}
        subtitle={`${formatter.formatAmount(usage.spentMinor, budget.currency)} of ${formatter.formatShortAmount(budget.amountMinor, budget.currency)}`}
        value={formatRemainder(usage, formatter)}
        valueColor={usage.isOverBudget ? 'error' : 'text'}
      />
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <BudgetBar usage={usage} height={6} />
      </View>
    </View>
  );
}
