import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@all-one/domain/expenses';
import { useState, type ReactNode } from 'react';
import { usePagedRecords } from '../../../services';
import {
  buildOptions,
  Column,
  EmptyState,
  FilterChips,
  Screen,
  spacing,
  TextInput,
} from '../../../ui';
import { useDebouncedText } from '../../../ui/forms/use-debounced-text';
import { CATEGORY_LABELS } from '../expense-labels';
import { ExpenseList } from './expense-list';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...buildOptions(EXPENSE_CATEGORIES, CATEGORY_LABELS),
];

export function SearchExpensesScreen(): ReactNode {
  const [inputText, setInputText] = useState('');
  const [category, setCategory] = useState<ExpenseCategory>();
  const text = useDebouncedText(inputText.trim());
  const { records, loadNextPage } = usePagedRecords('expenses', {
    search: text ? { field: 'note', text } : undefined,
    where: { category },
    order: 'descending',
  });

  return (
    <Screen title="Search" accent="expenses">
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
        <TextInput
          label="Search notes"
          isLabelHidden
          icon="magnify"
          fillColor="surface"
          placeholder="Search notes"
          returnKeyType="search"
          autoFocus
          autoCorrect={false}
          value={inputText}
          onChangeText={setInputText}
        />
        <FilterChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </Column>
      <ExpenseList
        expenses={records}
        onEndReached={loadNextPage}
        emptyState={
          <EmptyState
            icon="magnify"
            title="No expenses found"
            message="Try another word or category."
          />
        }
      />
    </Screen>
  );
}
