import {
  MUSCLE_GROUPS,
  type ExerciseDefinition,
  type MuscleGroup,
  type RecordMetric,
  type SetType,
  type Workout,
} from '@all-one/domain/workouts';
import { buildOptions, type Option } from '../../ui';

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  legs: 'Legs',
  arms: 'Arms',
  shoulders: 'Shoulders',
  core: 'Core',
  other: 'Other',
};
export const MUSCLE_GROUP_OPTIONS: Option<MuscleGroup>[] = buildOptions(
  MUSCLE_GROUPS,
  MUSCLE_GROUP_LABELS,
);

export const SET_TYPE_LABELS: Record<SetType, string> = {
  warmUp: 'Warm-up',
  drop: 'Drop set',
  failure: 'Failure',
};

export const RECORD_LABELS: Record<RecordMetric, string> = {
  distanceKm: 'longest distance',
  weightKg: 'heaviest weight',
  oneRepMaxKg: 'estimated 1-rep max',
  repCount: 'most reps',
  durationSeconds: 'longest time',
};

/** The workout's name, or else the muscle groups that it trains. */
export function getWorkoutTitle({ name, exercises }: Workout): string {
  const muscleGroups = new Set(
    exercises
      .filter(({ muscleGroup }) => muscleGroup !== 'other')
      .map(({ muscleGroup }) => MUSCLE_GROUP_LABELS[muscleGroup]),
  );
  return name ?? ([...muscleGroups].join(', ') || 'Workout');
}

export function joinExerciseNames(exercises: readonly ExerciseDefinition[]): string {
  return exercises.map(({ name }) => name).join(', ');
}
