import {
  completeFilledSets,
  isWorkoutInProgress,
  planExercise,
  type ExerciseDefinition,
  type Workout,
  type WorkoutSession,
} from '@all-one/domain/workouts';
import {
  buildDiffWrite,
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
  type Write,
} from '@all-one/sync/store';
import { useCommitWrites, useEntryTimeFactory, useServices, useSession } from '../../../services';
import { useRequestConfirmation } from '../../../ui';
import type { SessionReference } from '../routes';
import { queryLatestSets } from '../query-latest-sets';

interface SessionActions {
  addExercise: (reference: SessionReference, definition: ExerciseDefinition) => Promise<boolean>;
  updateSession: (
    sessionId: string,
    versions: { before: WorkoutSession; after: WorkoutSession },
  ) => Promise<boolean>;
  finishWorkout: (workout: Workout, options: { completesFilledSets: boolean }) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteWorkout: (workout: Workout) => Promise<boolean>;
}

export function useSessionActions(): SessionActions {
  const { clock, createId } = useServices();
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();
  const requestConfirmation = useRequestConfirmation();

  async function buildMissingSessionWrites({
    sessionId,
    date,
  }: SessionReference): Promise<Write[]> {
    if (await dataStore.getRecord('workoutSessions', sessionId)) return [];
    return [
      buildSetWrite('workoutSessions', sessionId, {
        date,
        startedAt: createEntryTime(date).loggedAt,
      }),
    ];
  }

  return {
    async addExercise({ sessionId, date }, definition) {
      const siblings = await dataStore.queryRecords('exercises', { parentIds: [sessionId] });
      const sortIndex = Math.max(-1, ...siblings.map((exercise) => exercise.sortIndex)) + 1;
      const template = planExercise(
        definition,
        await queryLatestSets(dataStore, definition.name, date),
      );
      return commitWrites([
        ...(await buildMissingSessionWrites({ sessionId, date })),
        buildSetWrite('exercises', createId(), { ...template, sessionId, date, sortIndex }),
      ]);
    },

    async updateSession(sessionId, versions) {
      const { date } = versions.after;
      const movedExercises =
        date === versions.before.date
          ? []
          : await dataStore.queryRecords('exercises', { parentIds: [sessionId] });
      return commitWrites([
        ...(await buildMissingSessionWrites({ sessionId, date })),
        buildDiffWrite('workoutSessions', sessionId, versions),
        ...movedExercises.map(({ id }) => buildUpdateWrite('exercises', id, { date })),
      ]);
    },

    finishWorkout({ id, startedAt, exercises }, { completesFilledSets }) {
      const now = clock.now();
      // A workout that is logged or finished long after its start has no known duration.
      const finishedAt = isWorkoutInProgress({ startedAt }, now) ? now.toISOString() : startedAt;
      const setWrites = exercises.map((exercise) =>
        buildDiffWrite('exercises', exercise.id, {
          before: exercise,
          after: { sets: completeFilledSets(exercise) },
        }),
      );
      return commitWrites([
        buildUpdateWrite('workoutSessions', id, { finishedAt }),
        ...(completesFilledSets ? setWrites : []),
      ]);
    },

    async deleteWorkout({ id, exercises }) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this workout?',
        message: 'Its exercises and sets are deleted with it.',
        confirmLabel: 'Delete',
      });
      return (
        isConfirmed &&
        commitWrites([
          buildRemoveWrite('workoutSessions', id),
          ...exercises.map((exercise) => buildRemoveWrite('exercises', exercise.id)),
        ])
      );
    },
  };
}
