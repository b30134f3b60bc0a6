import {
  isSameNote,
  listNoteSuggestions,
  type ExpenseCategory,
  type NoteSuggestion,
} from '@all-one/domain/expenses';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRecords } from '../../../services';
import { Button, Row } from '../../../ui';
import { CATEGORY_ICONS, CATEGORY_LABELS, formatExpenseTitle } from '../expense-labels';

const MAX_MATCH_COUNT = 500;
const MAX_SUGGESTION_COUNT = 3;

interface NoteSuggestionsProps {
  text: string;
  onSelect: (suggestion: NoteSuggestion) => void;
  /** Called when `text` is the whole of an earlier note. */
  onExactMatch: (category: ExpenseCategory) => void;
}

/** Earlier notes that contain `text`, each with its category. */
export function NoteSuggestions({ text, onSelect, onExactMatch }: NoteSuggestionsProps): ReactNode {
  const expenses = useRecords('expenses', {
    search: { field: 'note', text },
    order: 'descending',
    limit: MAX_MATCH_COUNT,
  });
  const suggestions = listNoteSuggestions(expenses ?? [], text);
  const matchedCategory = suggestions.find(({ note }) => isSameNote(note, text))?.category;
  const reportExactMatch = useEffectEvent(onExactMatch);
  useEffect(() => {
    if (matchedCategory) reportExactMatch(matchedCategory);
  }, [matchedCategory]);

  if (suggestions.length === 0) return null;
  return (
    <Row wraps gap="sm">
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Button
          key={suggestion.note}
          icon={CATEGORY_ICONS[suggestion.category]}
          label={`${formatExpenseTitle(suggestion)} · ${CATEGORY_LABELS[suggestion.category]}`}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </Row>
  );
}
