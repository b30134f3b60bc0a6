import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@all-one/domain/expenses';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  EmptyState,
  RowGroup,
  ScrollContent,
  SectionHeader,
  useFormatter,
  type PeriodControl,
} from '../../../ui';
import { HeadlineAmount } from '../headline-amount';
import { MonthPicker } from '../month-picker';
import { useExpenseMonth } from '../use-expenses';
import { BudgetProgress } from './budget-progress';
import { BudgetSheet } from './budget-sheet';
import { CategoryLimitRow } from './category-limit-row';

export function BudgetTab({ monthControl }: { monthControl: PeriodControl }): ReactNode {
  const { formatShortAmount } = useFormatter();
  const month = useExpenseMonth(monthControl.period.startDate);
  const [editedBudget, setEditedBudget] = useState<{ category?: ExpenseCategory } | null>(null);
  const editOverallBudget = (): void => setEditedBudget({});

  return (
    <ScrollContent>
      <MonthPicker control={monthControl} />
      {month && (
        <>
          {month.usage ? (
            <Card>
              <HeadlineAmount
                label="Monthly budget"
                value={formatShortAmount(
                  month.usage.budget.amountMinor,
                  month.usage.budget.currency,
                )}
              >
                <Button
                  label="Change"
                  accessibilityLabel="Change budget"
                  onPress={editOverallBudget}
                />
              </HeadlineAmount>
              <BudgetProgress usage={month.usage} monthRange={month.range} />
            </Card>
          ) : (
            <EmptyState
              icon="wallet-outline"
              title="No budget for this month"
              message="Choose a monthly amount to see what is left to spend each day."
              action={{ label: 'Set a budget', onPress: editOverallBudget }}
            />
          )}
          <SectionHeader title="Category limits" trailingText="Optional" />
          <RowGroup>
            {EXPENSE_CATEGORIES.map((category) => (
              <CategoryLimitRow
                key={category}
                category={category}
                month={month}
                onPress={() => setEditedBudget({ category })}
              />
            ))}
          </RowGroup>
          {editedBudget && (
            <BudgetSheet
              month={month}
              category={editedBudget.category}
              onClose={() => setEditedBudget(null)}
            />
          )}
        </>
      )}
    </ScrollContent>
  );
}
