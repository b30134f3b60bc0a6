import type { LocalDate } from '@all-one/domain/dates';
import { getLatestSets, listExerciseHistory, type ExerciseSet } from '@all-one/domain/workouts';
import type { DataStore } from '@all-one/sync/store';

const PREFILL_SEARCH_COUNT = 10;

/** The sets last completed for the exercise called `name`, on or before `endDate`. */
export async function queryLatestSets(
  dataStore: DataStore,
  name: string,
  endDate: LocalDate,
): Promise<ExerciseSet[]> {
  const exercises = await dataStore.queryRecords('exercises', {
    where: { name },
    dateRange: { endDate },
    order: 'descending',
    limit: PREFILL_SEARCH_COUNT,
  });
  const sessions = await dataStore.queryRecords('workoutSessions', {
    ids: exercises.map(({ sessionId }) => sessionId),
  });
  return getLatestSets(listExerciseHistory(exercises, sessions));
}
