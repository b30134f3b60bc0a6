import { useState, type ReactNode } from 'react';
import { usePagedRecords } from '../../services';
import {
  buildDateSections,
  EmptyState,
  Screen,
  SectionedList,
  TextInput,
  useFormatter,
} from '../../ui';
import { useDebouncedText } from '../../ui/forms/use-debounced-text';
import { MoodEntryRow } from './mood-entry-row';
import { useMoodTags } from './use-mood';

export function MoodSearchScreen(): ReactNode {
  const formatter = useFormatter();
  const tags = useMoodTags();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedText(inputText.trim());
  const { records: entries, loadNextPage } = usePagedRecords('moodEntries', {
    search: { field: 'note', text: searchText },
    order: 'descending',
  });

  return (
    <Screen title="Notes" accent="mood">
      <SectionedList
        header={
          <TextInput
            label="Search notes"
            isLabelHidden
            icon="magnify"
            fillColor="surface"
            placeholder="Search your notes"
            returnKeyType="search"
            autoFocus
            value={inputText}
            onChangeText={setInputText}
          />
        }
        sections={entries && buildDateSections(entries, formatter)}
        renderItem={(entry) => <MoodEntryRow entry={entry} tags={tags} />}
        onEndReached={loadNextPage}
        emptyState={
          <EmptyState
            icon="magnify"
            title="No notes found"
            message={
              searchText
                ? 'Try another word.'
                : 'Add a note when you log a mood, and it will appear here.'
            }
          />
        }
      />
    </Screen>
  );
}
