import { routineNameSchema } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormSheet, TextField, useValidatedForm } from '../../../ui';

const SCHEMA = object({ name: routineNameSchema });

interface RoutineNameSheetProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function RoutineNameSheet({
  title,
  initialName,
  onSave,
  onClose,
}: RoutineNameSheetProps): ReactNode {
  const form = useValidatedForm(SCHEMA, { name: initialName });
  return (
    <FormSheet title={title} form={form} onSave={({ name }) => onSave(name)} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Routine name"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
