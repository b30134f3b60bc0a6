import { toInstant, toLocalTime } from '@all-one/domain/dates';
import { MOODS, type MoodEntry } from '@all-one/domain/mood';
import {
  localDateSchema,
  localTimeSchema,
  noteSchema,
  toOptionalText,
} from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { array, object, string, type InferType } from 'yup';
import type { RouteProps } from '../../navigation/stack';
import { useProfile, useToday } from '../../services';
import {
  Card,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  TimeField,
  useValidatedForm,
} from '../../ui';
import { MoodButtons } from './mood-buttons';
import { TagPicker } from './tag-picker';
import { useMoodActions } from './use-mood';

const formSchema = object({
  mood: string().oneOf(MOODS).required(),
  note: noteSchema.defined(),
  tagIds: array(string().required()).required(),
  date: localDateSchema.required(),
  time: localTimeSchema.required(),
});
type FormValues = InferType<typeof formSchema>;

export function MoodEntryFormScreen({ route }: RouteProps<'MoodEntryForm'>): ReactNode {
  const { entry } = route.params;
  const { dayStartHour } = useProfile();
  const { updateEntry, deleteEntry } = useMoodActions();
  const today = useToday();
  const initialValues: FormValues = {
    mood: entry.mood,
    note: entry.note ?? '',
    tagIds: entry.tagIds ?? [],
    date: entry.date,
    time: toLocalTime(new Date(entry.loggedAt)),
  };
  const form = useValidatedForm(formSchema, initialValues);
  const { control } = form;

  function toEntry({ mood, note, tagIds, date, time }: FormValues): MoodEntry {
    return {
      mood,
      note: toOptionalText(note),
      tagIds,
      date,
      loggedAt: toInstant(date, time, dayStartHour).toISOString(),
    };
  }

  return (
    <FormScreen
      title="Edit mood"
      accent="mood"
      form={form}
      onSave={(values) =>
        updateEntry(entry.id, { before: toEntry(initialValues), after: toEntry(values) })
      }
      onDelete={() => deleteEntry(entry.id)}
    >
      <Card>
        <Controller
          control={control}
          name="mood"
          render={({ field }) => (
            <MoodButtons selectedMood={field.value} onPress={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="tagIds"
          render={({ field }) => <TagPicker selectedIds={field.value} onChange={field.onChange} />}
        />
        <TextField control={control} name="note" label="Note" multiline />
      </Card>
      <RowGroup>
        <DateField control={control} name="date" label="Date" maxDate={today} />
        <TimeField control={control} name="time" label="Time" />
      </RowGroup>
    </FormScreen>
  );
}
