import type { ExerciseSet, ExerciseTemplate, SetField, SetMeasure } from './schemas';

const REQUIRED_FIELDS: Record<SetMeasure, SetField> = {
  reps: 'repCount',
  duration: 'durationSeconds',
  distance: 'distanceKm',
};

/** The field without which a set cannot be completed. */
export function getRequiredField(measure: SetMeasure = 'reps'): SetField {
  return REQUIRED_FIELDS[measure];
}

export function isCompletedSet(set: ExerciseSet): boolean {
  return !set.isPlanned;
}

/** Only these count toward personal records and sets per muscle group. */
export function isWorkingSet(set: ExerciseSet): boolean {
  return isCompletedSet(set) && set.type !== 'warmUp';
}

export function isCompletableSet(set: ExerciseSet, measure: SetMeasure | undefined): boolean {
  return !isCompletedSet(set) && set[getRequiredField(measure)] !== undefined;
}

export function completeFilledSets({ sets, measure }: ExerciseTemplate): ExerciseSet[] {
  return sets.map((set) =>
    isCompletableSet(set, measure) ? { ...set, isPlanned: undefined } : set,
  );
}

/** The first planned set of the exercise that was last worked on, or of a later one, or else of any. */
export function findNextSet(
  exercises: readonly ExerciseTemplate[],
): { name: string; setNumber: number; set: ExerciseSet } | undefined {
  const currentIndex = Math.max(
    0,
    exercises.findLastIndex(({ sets }) => sets.some(isCompletedSet)),
  );
  return [...exercises.slice(currentIndex), ...exercises.slice(0, currentIndex)]
    .flatMap(({ name, sets }) =>
      sets.map((set, index) => ({ name, setNumber: getSetNumber(sets, index), set })),
    )
    .find(({ set }) => set.isPlanned);
}

/** Counts from 1. Warm-up sets are numbered apart from the others. */
export function getSetNumber(sets: readonly ExerciseSet[], index: number): number {
  return filterSetsLike(sets.slice(0, index + 1), sets[index]).length;
}

/** The set of `previousSets` that has the same number as `sets[index]`. */
export function findPreviousSet(
  sets: readonly ExerciseSet[],
  index: number,
  previousSets: readonly ExerciseSet[],
): ExerciseSet | undefined {
  return filterSetsLike(previousSets, sets[index])[getSetNumber(sets, index) - 1];
}

function filterSetsLike(
  sets: readonly ExerciseSet[],
  referenceSet: ExerciseSet | undefined,
): ExerciseSet[] {
  return sets.filter((set) => (set.type === 'warmUp') === (referenceSet?.type === 'warmUp'));
}
