import { addDays, type Period } from '@all-one/domain/dates';
import { filterExercises, type MuscleGroup, type Workout } from '@all-one/domain/workouts';
import { useState } from 'react';
import type { PeriodControl } from '../../ui';
import { useWorkouts } from './use-workouts';

interface PeriodWorkouts {
  period: Period;
  /** This week's list continues into last week, so that those workouts can be repeated from it. */
  listedWorkouts: Workout[];
  /** Within `period`, and with only the exercises of the muscle group. */
  chartedWorkouts: Workout[];
}

/** Returns the previous period until the next has loaded, so that the list keeps its scroll position. */
export function usePeriodWorkouts(
  { period, isCurrent }: PeriodControl,
  muscleGroup: MuscleGroup | null,
): PeriodWorkouts | undefined {
  const startDate =
    isCurrent && period.unit === 'week' ? addDays(period.startDate, -7) : period.startDate;
  const workouts = useWorkouts({ startDate, endDate: period.endDate });
  const [loaded, setLoaded] = useState<{ period: Period; workouts: Workout[] }>();
  if (workouts && workouts !== loaded?.workouts) setLoaded({ period, workouts });
  if (!loaded) return undefined;

  const listedWorkouts = loaded.workouts.filter(
    ({ exercises }) => !muscleGroup || filterExercises(exercises, muscleGroup).length > 0,
  );
  const chartedWorkouts = listedWorkouts
    .filter(({ date }) => date >= loaded.period.startDate)
    .map((workout) => ({ ...workout, exercises: filterExercises(workout.exercises, muscleGroup) }));
  return { period: loaded.period, listedWorkouts, chartedWorkouts };
}
