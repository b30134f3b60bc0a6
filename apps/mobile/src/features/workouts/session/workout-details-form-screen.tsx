import { toInstant, toLocalTime } from '@all-one/domain/dates';
import {
  localDateSchema,
  localTimeSchema,
  noteSchema,
  toOptionalText,
} from '@all-one/domain/validation';
import { moveSessionStart, workoutNameSchema, type WorkoutSession } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import type { RouteProps } from '../../../navigation/stack';
import { useProfile, useServices, useToday } from '../../../services';
import {
  Card,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  TimeField,
  useValidatedForm,
} from '../../../ui';
import { useSessionActions } from './use-session-actions';

const SCHEMA = object({
  name: workoutNameSchema.defined(),
  note: noteSchema.defined(),
  date: localDateSchema.required(),
  time: localTimeSchema.required(),
});

export function WorkoutDetailsFormScreen({ route }: RouteProps<'WorkoutDetailsForm'>): ReactNode {
  const { sessionId, session } = route.params;
  const { clock } = useServices();
  const { dayStartHour } = useProfile();
  const { updateSession } = useSessionActions();
  const today = useToday();
  const [initialValues] = useState(() => ({
    name: session.name ?? '',
    note: session.note ?? '',
    date: session.date,
    time: toLocalTime(new Date(session.startedAt ?? clock.now())),
  }));
  const form = useValidatedForm(SCHEMA, initialValues);

  function toSession({ name, note, date, time }: typeof initialValues): WorkoutSession {
    return {
      name: toOptionalText(name),
      note: toOptionalText(note),
      date,
      ...moveSessionStart(session, toInstant(date, time, dayStartHour)),
    };
  }

  return (
    <FormScreen
      title="Edit workout"
      accent="workouts"
      form={form}
      onSave={(values) =>
        updateSession(sessionId, { before: toSession(initialValues), after: toSession(values) })
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Name (optional)"
          placeholder="Push day"
        />
        <TextField control={form.control} name="note" label="Note (optional)" multiline />
      </Card>
      <RowGroup>
        <DateField control={form.control} name="date" label="Date" maxDate={today} />
        <TimeField control={form.control} name="time" label="Start time" />
      </RowGroup>
    </FormScreen>
  );
}
