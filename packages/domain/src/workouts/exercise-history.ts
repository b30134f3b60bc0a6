import type { Exercise } from './schemas';
import type { Workout } from './workout-totals';

/** The exercises whose session exists, newest first by date and then by the session's start. */
export function listExerciseHistory<Item extends Pick<Exercise, 'sessionId'>>(
  exercises: readonly Item[],
  sessions: readonly Pick<Workout, 'id' | 'date' | 'startedAt'>[],
): Item[] {
  const sortKeyBySessionId = new Map(
    sessions.map(({ id, date, startedAt = '' }) => [id, `${date} ${startedAt}`]),
  );
  return exercises
    .flatMap((exercise) => {
      const sortKey = sortKeyBySessionId.get(exercise.sessionId);
      return sortKey === undefined ? [] : [{ exercise, sortKey }];
    })
    .sort((a, b) => Number(a.sortKey < b.sortKey) - Number(a.sortKey > b.sortKey))
    .map(({ exercise }) => exercise);
}
