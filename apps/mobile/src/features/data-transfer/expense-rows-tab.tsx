import type { ExpenseRecord } from '@all-one/importers/import';
import { useMemo, type ReactNode } from 'react';
import { Checkbox, EmptyState, ListRow, SectionedList, useFormatter } from '../../ui';
import type { RecordSelection } from './use-record-selection';

export function ExpenseRowsTab({ selection }: { selection: RecordSelection }): ReactNode {
  const { formatAmount, formatDate } = useFormatter();
  const sections = useMemo(
    () => [
      {
        key: 'expenses',
        title: 'Untick transfers and other rows to leave out',
        items: selection.expenses,
      },
    ],
    [selection.expenses],
  );

  function renderExpense(record: ExpenseRecord): ReactNode {
    const { note = 'No payee', date, amountMinor, currency } = record.data;
    const isIncluded = selection.isIncluded(record);
    const dateText = formatDate(date, 'dayMonthYear');
    return (
      <ListRow
        title={note}
        titleColor={isIncluded ? 'text' : 'textSecondary'}
        subtitle={dateText}
        value={formatAmount(amountMinor, currency)}
        control={
          <Checkbox
            accessibilityLabel={`Import ${note}, ${dateText}`}
            isChecked={isIncluded}
            onPress={() => selection.setIncluded([record], !isIncluded)}
          />
        }
      />
    );
  }

  return (
    <SectionedList
      sections={sections}
      renderItem={renderExpense}
      emptyState={
        <EmptyState icon="wallet" title="No new expenses" message="See Summary for the reason." />
      }
    />
  );
}
