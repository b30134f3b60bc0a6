import { noteSchema, toOptionalText } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormSheet, TextField, useValidatedForm } from '../../../ui';

const SCHEMA = object({ note: noteSchema.defined() });

interface ExerciseNoteSheetProps {
  exerciseName: string;
  initialNote: string | undefined;
  onSave: (note: string | undefined) => Promise<boolean>;
  onClose: () => void;
}

export function ExerciseNoteSheet({
  exerciseName,
  initialNote = '',
  onSave,
  onClose,
}: ExerciseNoteSheetProps): ReactNode {
  const form = useValidatedForm(SCHEMA, { note: initialNote });
  return (
    <FormSheet
      title={exerciseName}
      form={form}
      onSave={({ note }) => onSave(toOptionalText(note))}
      onClose={onClose}
    >
      <TextField control={form.control} name="note" label="Note" multiline autoFocus />
    </FormSheet>
  );
}
