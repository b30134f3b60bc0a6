import type { ExerciseDefinition, ExerciseSet, ExerciseTemplate } from './schemas';
import { findPreviousSet, isCompletedSet } from './sets';

/** The completed sets of the latest exercise that has any. `history` is newest first. */
export function getLatestSets(history: readonly ExerciseTemplate[]): ExerciseSet[] {
  return history.find(({ sets }) => sets.some(isCompletedSet))?.sets.filter(isCompletedSet) ?? [];
}

/** The exercise with `sets` as planned sets, or with one empty set when there are none. */
export function planExercise(
  { name, muscleGroup, measure }: ExerciseDefinition,
  sets: readonly ExerciseSet[],
): ExerciseTemplate {
  const plannedSets = sets.map((set) => ({ ...set, isPlanned: true }));
  return {
    name,
    muscleGroup,
    measure,
    sets: sets.length > 0 ? plannedSets : [{ isPlanned: true }],
  };
}

/** Plans the sets that were completed, or every set of a workout in which none was. */
export function planRepeatedExercises(exercises: readonly ExerciseTemplate[]): ExerciseTemplate[] {
  const completedExercises = exercises
    .map((exercise) => ({ ...exercise, sets: exercise.sets.filter(isCompletedSet) }))
    .filter(({ sets }) => sets.length > 0);
  return (completedExercises.length > 0 ? completedExercises : exercises).map((exercise) =>
    planExercise(exercise, exercise.sets),
  );
}

/** The routine decides the number and types of sets, and `latestSets` their values. */
export function planRoutineExercise(
  template: ExerciseTemplate,
  latestSets: readonly ExerciseSet[],
): ExerciseTemplate {
  const sets = template.sets.map((set, index) => ({
    ...(findPreviousSet(template.sets, index, latestSets) ?? set),
    type: set.type,
  }));
  return planExercise(template, sets);
}

/** Appends a normal, planned set with the values of the last one. */
export function appendPlannedSet(sets: readonly ExerciseSet[]): ExerciseSet[] {
  return [...sets, { ...sets.at(-1), type: undefined, isPlanned: true }];
}
