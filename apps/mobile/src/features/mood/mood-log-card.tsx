import type { LocalDate } from '@all-one/domain/dates';
import type { Mood } from '@all-one/domain/mood';
import { noteSchema, toOptionalText } from '@all-one/domain/validation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { useRecords, useToday } from '../../services';
import {
  Button,
  Card,
  Row,
  Text,
  TextField,
  useDiscardGuard,
  useFormatter,
  useSubmitHandler,
  useValidatedForm,
} from '../../ui';
import { MoodButtons } from './mood-buttons';
import { MOOD_LABELS } from './mood-labels';
import { TagPicker } from './tag-picker';
import { useMoodActions } from './use-mood';

const noteFormSchema = object({ note: noteSchema.defined() });

/** A tap logs a mood, with any unsaved note. Activities and a note can then be added to that entry. */
export function MoodLogCard({ date }: { date: LocalDate }): ReactNode {
  const { formatTimestampTime, formatRelativeDate } = useFormatter();
  const { logMood, updateEntry } = useMoodActions();
  const today = useToday();
  const entries = useRecords('moodEntries', { dateRange: { startDate: date, endDate: date } });
  const [loggedEntryId, setLoggedEntryId] = useState<string | null>(null);
  const loggedEntry = entries?.find(({ id }) => id === loggedEntryId);
  const latestEntry = loggedEntry ?? entries?.at(-1);

  const form = useValidatedForm(noteFormSchema, { note: '' });
  const { isDirty, isValid } = form.formState;
  // Undo removes the entry, which leaves its note in the field only.
  const hasUnsavedNote = isDirty || (!loggedEntry && form.getValues('note') !== '');
  const submitNote = useSubmitHandler({ form, onSave: saveNote }, () => Keyboard.dismiss());
  useDiscardGuard(hasUnsavedNote);

  // The logged entry and its saved note belong to one date. An unsaved note carries over to the next.
  const resetLoggedEntry = useEffectEvent(() => {
    setLoggedEntryId(null);
    if (!isDirty) form.reset({ note: '' });
  });
  useEffect(() => () => resetLoggedEntry(), [date]);

  async function logMoodWithNote(mood: Mood): Promise<void> {
    if (hasUnsavedNote && !isValid) return;
    const note = hasUnsavedNote ? form.getValues('note') : '';
    const entryId = await logMood(mood, { date, note: toOptionalText(note) });
    if (!entryId) return;
    setLoggedEntryId(entryId);
    form.reset({ note });
    Keyboard.dismiss();
  }

  async function saveNote({ note }: { note: string }): Promise<boolean> {
    if (!loggedEntry) return false;
    const isSaved = await updateEntry(loggedEntry.id, {
      before: loggedEntry,
      after: { note: toOptionalText(note) },
    });
    if (isSaved) form.reset({ note });
    return isSaved;
  }

  return (
    <Card>
      <Row wraps justify="space-between">
        <Text variant="heading">
          {date === today ? 'How do you feel?' : `${formatRelativeDate(date)}: how was it?`}
        </Text>
        {latestEntry && (
          <Text variant="caption" color="textSecondary">
            {MOOD_LABELS[latestEntry.mood]} at {formatTimestampTime(latestEntry.loggedAt)}
          </Text>
        )}
      </Row>
      <MoodButtons selectedMood={latestEntry?.mood} onPress={logMoodWithNote} />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        isLabelHidden
        icon="pencil-outline"
        placeholder="Add a note (optional)"
        onSubmitEditing={submitNote}
        action={
          loggedEntry &&
          hasUnsavedNote && (
            <Button
              variant="text"
              label="Save"
              accessibilityLabel="Save note"
              disabled={!isValid}
              onPress={submitNote}
            />
          )
        }
      />
      {!loggedEntry && hasUnsavedNote && (
        <Text variant="caption" color="textSecondary">
          Tap a face to save it with this note.
        </Text>
      )}
      {loggedEntry && (
        <TagPicker
          selectedIds={loggedEntry.tagIds ?? []}
          onChange={(tagIds) =>
            updateEntry(loggedEntry.id, { before: loggedEntry, after: { tagIds } })
          }
        />
      )}
    </Card>
  );
}
