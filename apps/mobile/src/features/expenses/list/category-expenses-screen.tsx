import { sumExpenses } from '@all-one/domain/expenses';
import { pluralizeNoun } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useRecords } from '../../../services';
import { Card, EmptyState, Screen, Stat, useFormatter } from '../../../ui';
import { CATEGORY_ICONS, CATEGORY_LABELS } from '../expense-labels';
import { HeadlineAmount } from '../headline-amount';
import { ExpenseList } from './expense-list';

export function CategoryExpensesScreen({ route }: RouteProps<'CategoryExpenses'>): ReactNode {
  const { category, currency, period } = route.params;
  const { formatAmount, formatNumber, formatPeriod } = useFormatter();
  const expenses = useRecords('expenses', {
    dateRange: period,
    where: { category, currency },
    order: 'descending',
  });
  return (
    <Screen title={CATEGORY_LABELS[category]} accent="expenses">
      <ExpenseList
        expenses={expenses}
        header={
          expenses && (
            <Card>
              <HeadlineAmount
                label={formatPeriod(period)}
                value={formatAmount(sumExpenses(expenses, currency), currency)}
              >
                <Stat
                  align="flex-end"
                  value={formatNumber(expenses.length)}
                  label={pluralizeNoun(expenses.length, 'expense')}
                />
              </HeadlineAmount>
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon={CATEGORY_ICONS[category]}
            title="No expenses left here"
            message="Go back to see the other categories."
          />
        }
      />
    </Screen>
  );
}
