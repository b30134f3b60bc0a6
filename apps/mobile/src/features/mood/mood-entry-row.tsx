import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { DeletableRow, useFormatter } from '../../ui';
import { MoodFace } from './mood-face';
import { MOOD_LABELS } from './mood-labels';
import { useMoodActions, type StoredMoodEntry, type StoredMoodTag } from './use-mood';

interface MoodEntryRowProps {
  entry: StoredMoodEntry;
  tags: readonly StoredMoodTag[];
}

export const MoodEntryRow = memo(function MoodEntryRow({
  entry,
  tags,
}: MoodEntryRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatTimestampTime } = useFormatter();
  const { deleteEntry } = useMoodActions();
  const timeText = formatTimestampTime(entry.loggedAt);
  const tagNames = tags.filter(({ id }) => entry.tagIds?.includes(id)).map(({ name }) => name);

  return (
    <DeletableRow
      leading={<MoodFace mood={entry.mood} size={32} />}
      title={MOOD_LABELS[entry.mood]}
      subtitle={[tagNames.join(' · '), entry.note].filter(Boolean).join('\n')}
      value={timeText}
      onPress={() => navigation.navigate('MoodEntryForm', { entry })}
      deleteLabel={`Delete ${MOOD_LABELS[entry.mood]} at ${timeText}`}
      onDelete={() => deleteEntry(entry.id)}
    />
  );
});
