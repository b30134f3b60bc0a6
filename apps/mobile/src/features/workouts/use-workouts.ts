import type { StoredRecord } from '@all-one/domain/collections';
import { addDays, getWeekRange, type DateRange } from '@all-one/domain/dates';
import {
  isWorkoutDone,
  isWorkoutInProgress,
  joinWorkouts,
  listDailySetCounts,
  listExerciseHistory,
  type Workout,
} from '@all-one/domain/workouts';
import { useMemo } from 'react';
import { useNow, useRecords } from '../../services';
import { useFormatter } from '../../ui';
import { getWorkoutTitle } from './labels';

const EARLIER_SESSION_COUNT = 5;
const EARLIER_EXERCISE_COUNT = 50;

/** Newest first. */
export function useWorkouts(dateRange: DateRange): Workout[] | undefined {
  const sessions = useRecords('workoutSessions', { dateRange, order: 'descending' });
  const exercises = useRecords('exercises', { dateRange });
  return useMemo(
    () => sessions && exercises && joinWorkouts(sessions, exercises),
    [sessions, exercises],
  );
}

export interface WeekOverview {
  doneWorkoutCount: number;
  dailySetCounts: number[];
  activeWorkout: Workout | undefined;
  caption: string;
}

export function useWeekOverview(): WeekOverview | undefined {
  const { today, weekStart, formatRelativeDate } = useFormatter();
  const now = useNow();
  const weekRange = getWeekRange(today, weekStart);
  const workouts = useWorkouts(weekRange);
  // These exclude this week, because a full page is reread from storage whenever one of its records changes.
  const dateRange = { endDate: addDays(weekRange.startDate, -1) };
  const earlierSessions = useRecords('workoutSessions', {
    dateRange,
    order: 'descending',
    limit: EARLIER_SESSION_COUNT,
  });
  const earlierExercises = useRecords('exercises', {
    dateRange,
    order: 'descending',
    limit: EARLIER_EXERCISE_COUNT,
  });
  if (!workouts || !earlierSessions || !earlierExercises) return undefined;

  const recentWorkouts = [...workouts, ...joinWorkouts(earlierSessions, earlierExercises)];
  const activeWorkout = recentWorkouts.find((workout) => isWorkoutInProgress(workout, now));
  const lastWorkout = recentWorkouts.find(isWorkoutDone);
  const lastWorkoutText = lastWorkout
    ? `Last: ${getWorkoutTitle(lastWorkout)} · ${formatRelativeDate(lastWorkout.date)}`
    : 'No workouts yet';
  return {
    doneWorkoutCount: workouts.filter(isWorkoutDone).length,
    dailySetCounts: listDailySetCounts(workouts, weekRange).map(({ setCount }) => setCount),
    activeWorkout,
    caption: activeWorkout ? `In progress: ${getWorkoutTitle(activeWorkout)}` : lastWorkoutText,
  };
}

/** The records of the exercise called `name` whose session exists, newest first. */
export function useExerciseHistory(
  name: string,
  limit?: number,
): StoredRecord<'exercises'>[] | undefined {
  const exercises = useRecords('exercises', { where: { name }, order: 'descending', limit });
  const sessions = useRecords('workoutSessions', {
    ids: exercises?.map(({ sessionId }) => sessionId) ?? [],
  });
  return useMemo(
    () => exercises && sessions && listExerciseHistory(exercises, sessions),
    [exercises, sessions],
  );
}
