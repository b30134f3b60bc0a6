import {
  exerciseNameSchema,
  muscleGroupSchema,
  type ExerciseDefinition,
} from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { ChoiceField, FormSheet, TextField, useValidatedForm } from '../../../ui';
import { MUSCLE_GROUP_OPTIONS } from '../labels';
import { useRenameExercise } from './use-rename-exercise';

const SCHEMA = object({ name: exerciseNameSchema, muscleGroup: muscleGroupSchema });

export function EditExerciseSheet({
  exercise: { name, muscleGroup },
  onClose,
}: {
  exercise: ExerciseDefinition;
  onClose: () => void;
}): ReactNode {
  const renameExercise = useRenameExercise();
  const form = useValidatedForm(SCHEMA, { name, muscleGroup });
  return (
    <FormSheet
      title="Edit exercise"
      form={form}
      onSave={(values) => renameExercise(name, values)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" />
      <ChoiceField
        control={form.control}
        name="muscleGroup"
        label="Muscle group"
        options={MUSCLE_GROUP_OPTIONS}
      />
    </FormSheet>
  );
}
