import { getNextOccurrenceDate } from '@all-one/domain/expenses';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/stack';
import { useRecords } from '../../../services';
import { EmptyState, LinkRow, Screen, SectionedList, useFormatter } from '../../../ui';
import { CategoryBadge } from '../category-badge';
import { formatExpenseTitle, REPEAT_LABELS } from '../expense-labels';

export function RecurringExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmount, formatRelativeDate, today } = useFormatter();
  const items = useRecords('recurringExpenses')
    ?.map((recurringExpense) => ({
      id: recurringExpense.id,
      recurringExpense,
      nextDate: getNextOccurrenceDate(recurringExpense, today),
    }))
    .sort((a, b) => a.nextDate.localeCompare(b.nextDate));

  return (
    <Screen
      title="Recurring"
      accent="expenses"
      floatingButton={{
        label: 'Add recurring',
        onPress: () => navigation.navigate('AddExpense', { isRecurring: true }),
      }}
    >
      <SectionedList
        sections={items && [{ key: 'recurring', items }]}
        renderItem={({ recurringExpense, nextDate }) => (
          <LinkRow
            leading={<CategoryBadge category={recurringExpense.category} />}
            title={formatExpenseTitle(recurringExpense)}
            subtitle={`${REPEAT_LABELS[recurringExpense.frequency]} · Next: ${formatRelativeDate(nextDate)}`}
            value={formatAmount(recurringExpense.amountMinor, recurringExpense.currency)}
            valueColor="text"
            onPress={() => navigation.navigate('EditRecurringExpense', { recurringExpense })}
          />
        )}
        emptyState={
          <EmptyState
            icon="repeat"
            title="No recurring expenses"
            message="Add rent or a subscription once, and it is recorded each time it falls due."
          />
        }
      />
    </Screen>
  );
}
