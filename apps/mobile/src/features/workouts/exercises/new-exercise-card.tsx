import {
  findMuscleGroup,
  muscleGroupSchema,
  SET_MEASURES,
  type ExerciseDefinition,
} from '@all-one/domain/workouts';
import { useEffect, useState, type ReactNode } from 'react';
import { object, string } from 'yup';
import { buildOptions, Button, Card, ChoiceField, useValidatedForm } from '../../../ui';
import { MUSCLE_GROUP_OPTIONS } from '../labels';

const SCHEMA = object({
  muscleGroup: muscleGroupSchema,
  measure: string().oneOf(SET_MEASURES).required(),
});
const MEASURE_OPTIONS = buildOptions(SET_MEASURES, {
  reps: 'Reps',
  duration: 'Time',
  distance: 'Distance',
});

export function NewExerciseCard({
  name,
  onAdd,
}: {
  name: string;
  onAdd: (definition: ExerciseDefinition) => void;
}): ReactNode {
  const suggestedMuscleGroup = findMuscleGroup(name);
  const form = useValidatedForm(SCHEMA, { muscleGroup: suggestedMuscleGroup, measure: 'reps' });
  const [isMuscleGroupChosen, setIsMuscleGroupChosen] = useState(false);
  useEffect(() => {
    if (!isMuscleGroupChosen) form.setValue('muscleGroup', suggestedMuscleGroup);
  }, [form, isMuscleGroupChosen, suggestedMuscleGroup]);

  return (
    <Card title="New exercise">
      <ChoiceField
        control={form.control}
        name="muscleGroup"
        label="Muscle group"
        options={MUSCLE_GROUP_OPTIONS}
        onSelect={() => setIsMuscleGroupChosen(true)}
      />
      <ChoiceField
        control={form.control}
        name="measure"
        label="Sets are measured in"
        options={MEASURE_OPTIONS}
      />
      <Button
        variant="filled"
        icon="plus"
        label="Add"
        accessibilityLabel={`Add ${name}`}
        onPress={() => onAdd({ name, ...form.getValues() })}
      />
    </Card>
  );
}
