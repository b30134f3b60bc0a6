import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { Tile, useFormatter, type TileSummary } from '../../ui';
import { BudgetBar } from './budget/budget-progress';
import { useExpenseMonth, useTotalFormatter, type ExpenseMonth } from './use-expenses';

export function ExpensesTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatPercent, today } = useFormatter();
  const formatTotal = useTotalFormatter();
  const month = useExpenseMonth(today);

  function formatSummary({ expenses, usage }: ExpenseMonth): TileSummary {
    return {
      value: formatTotal(expenses.filter((expense) => expense.date === today)),
      suffix: 'today',
      caption: usage
        ? `${formatPercent(usage.usedPercent)} of budget used`
        : `${formatTotal(expenses)} this month`,
      captionColor: usage?.isOverBudget ? 'error' : undefined,
    };
  }

  return (
    <Tile
      tracker="expenses"
      onPress={() => navigation.navigate('Expenses')}
      summary={month && formatSummary(month)}
      chart={month?.usage && <BudgetBar usage={month.usage} />}
      action={{
        label: 'Add',
        accessibilityLabel: 'Add expense',
        onPress: () => navigation.navigate('AddExpense'),
      }}
    />
  );
}
