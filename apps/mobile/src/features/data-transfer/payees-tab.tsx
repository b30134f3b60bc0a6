import type { ExpenseCategory } from '@all-one/domain/expenses';
import { CATEGORY_OPTIONS, groupByPayee, type Payee } from '@all-one/importers/import';
import { useMemo, useState, type ReactNode } from 'react';
import { Checkbox, EmptyState, ListRow, OptionSheet, SectionedList, useFormatter } from '../../ui';
import type { RecordSelection } from './use-record-selection';

export function PayeesTab({ selection }: { selection: RecordSelection }): ReactNode {
  const { formatCount } = useFormatter();
  const [editedPayee, setEditedPayee] = useState<Payee | null>(null);
  const sections = useMemo(
    () => [
      {
        key: 'payees',
        title: 'Tap a payee to set its category',
        items: groupByPayee(selection.expenses),
      },
    ],
    [selection.expenses],
  );

  function findCommonCategory({ records }: Payee): ExpenseCategory | undefined {
    const [category, ...otherCategories] = new Set(records.map(selection.getCategory));
    return otherCategories.length === 0 ? category : undefined;
  }

  function renderPayee(payee: Payee): ReactNode {
    const includedCount = payee.records.filter(selection.isIncluded).length;
    const category = findCommonCategory(payee);
    return (
      <ListRow
        title={payee.name}
        subtitle={includedCount > 0 ? formatCount(includedCount, 'expense') : 'Left out'}
        value={CATEGORY_OPTIONS.find(({ value }) => value === category)?.label ?? 'Mixed'}
        valueColor="accent"
        onPress={() => setEditedPayee(payee)}
        control={
          <Checkbox
            accessibilityLabel={`Import ${payee.name}`}
            isChecked={includedCount > 0}
            onPress={() => selection.setIncluded(payee.records, includedCount === 0)}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionedList
        sections={sections}
        renderItem={renderPayee}
        emptyState={
          <EmptyState icon="wallet" title="No new expenses" message="See Summary for the reason." />
        }
      />
      {editedPayee && (
        <OptionSheet
          title={editedPayee.name}
          options={CATEGORY_OPTIONS}
          value={findCommonCategory(editedPayee)}
          onChange={(category) => category && selection.setCategory(editedPayee.records, category)}
          onClose={() => setEditedPayee(null)}
        />
      )}
    </>
  );
}
