import { groupBy, sumBy } from '../arrays';
import { listDates, type DateRange, type LocalDate } from '../dates';
import { MUSCLE_GROUPS, type Exercise, type MuscleGroup, type WorkoutSession } from './schemas';
import { isCompletedSet, isWorkingSet } from './sets';

export type WorkoutExercise = Exercise & { id: string };

/** A session with its exercises in order. */
export interface Workout extends WorkoutSession {
  id: string;
  exercises: WorkoutExercise[];
}

export interface MuscleGroupSetCount {
  muscleGroup: MuscleGroup;
  setCount: number;
}

/** Keeps the order of `sessions`, and drops an exercise whose session is missing. */
export function joinWorkouts(
  sessions: readonly Omit<Workout, 'exercises'>[],
  exercises: readonly WorkoutExercise[],
): Workout[] {
  const exercisesBySessionId = groupBy(exercises, (exercise) => exercise.sessionId);
  return sessions.map((session) => ({
    ...session,
    exercises: (exercisesBySessionId.get(session.id) ?? []).sort(
      (a, b) => a.sortIndex - b.sortIndex,
    ),
  }));
}

/** A workout counts once it has a completed set, whether or not the user tapped Finish. */
export function isWorkoutDone({ exercises }: Workout): boolean {
  return exercises.some(({ sets }) => sets.some(isCompletedSet));
}

/** A null `muscleGroup` keeps every exercise. */
export function filterExercises(
  exercises: readonly WorkoutExercise[],
  muscleGroup: MuscleGroup | null,
): WorkoutExercise[] {
  return exercises.filter(
    (exercise) => muscleGroup === null || exercise.muscleGroup === muscleGroup,
  );
}

export function countCompletedSets(exercises: readonly Exercise[]): number {
  return sumBy(exercises, ({ sets }) => sets.filter(isCompletedSet).length);
}

export function calculateVolumeKg(exercises: readonly Exercise[]): number {
  const completedSets = exercises.flatMap(({ sets }) => sets.filter(isCompletedSet));
  return sumBy(completedSets, ({ weightKg = 0, repCount = 0 }) => weightKg * repCount);
}

export function listDailySetCounts(
  workouts: readonly Workout[],
  range: DateRange,
): { date: LocalDate; setCount: number }[] {
  const workoutsByDate = groupBy(workouts, (workout) => workout.date);
  return listDates(range).map((date) => ({
    date,
    setCount: sumBy(workoutsByDate.get(date) ?? [], ({ exercises }) =>
      countCompletedSets(exercises),
    ),
  }));
}

/** Working sets of each trained muscle group, most first. */
export function countSetsByMuscleGroup(exercises: readonly Exercise[]): MuscleGroupSetCount[] {
  const exercisesByGroup = groupBy(exercises, (exercise) => exercise.muscleGroup);
  return MUSCLE_GROUPS.map((muscleGroup) => ({
    muscleGroup,
    setCount: sumBy(
      exercisesByGroup.get(muscleGroup) ?? [],
      ({ sets }) => sets.filter(isWorkingSet).length,
    ),
  }))
    .filter(({ setCount }) => setCount > 0)
    .sort((a, b) => b.setCount - a.setCount);
}
