import {
  planRepeatedExercises,
  planRoutineExercise,
  type ExerciseTemplate,
  type Workout,
  type WorkoutRoutine,
} from '@all-one/domain/workouts';
import type { LocalDate } from '@all-one/domain/dates';
import { buildSetWrite } from '@all-one/sync/store';
import { useAppNavigation } from '../../navigation/stack';
import {
  useCommitWrites,
  useEntryTimeFactory,
  useServices,
  useSession,
  useToday,
} from '../../services';
import { queryLatestSets } from './query-latest-sets';
import { useSingleFlight } from './use-single-flight';

interface WorkoutStarter {
  openWorkout: (workout: Workout) => void;
  startEmptyWorkout: (date?: LocalDate) => void;
  repeatWorkout: (workout: Workout) => Promise<void>;
  startRoutine: (routine: WorkoutRoutine) => Promise<void>;
}

/** Each function opens the session editor. */
export function useStartWorkout(): WorkoutStarter {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();
  const runSingleFlight = useSingleFlight();
  const today = useToday();

  async function startPlannedWorkout(
    name: string | undefined,
    templates: readonly ExerciseTemplate[],
  ): Promise<void> {
    const sessionId = createId();
    const { date, loggedAt } = createEntryTime();
    const isSaved = await commitWrites([
      buildSetWrite('workoutSessions', sessionId, { date, name, startedAt: loggedAt }),
      ...templates.map((template, sortIndex) =>
        buildSetWrite('exercises', createId(), { ...template, sessionId, date, sortIndex }),
      ),
    ]);
    if (isSaved) navigation.navigate('WorkoutSession', { sessionId, date });
  }

  async function prefillExercise(template: ExerciseTemplate): Promise<ExerciseTemplate> {
    return planRoutineExercise(template, await queryLatestSets(dataStore, template.name, today));
  }

  return {
    openWorkout: ({ id, date }) => navigation.navigate('WorkoutSession', { sessionId: id, date }),
    startEmptyWorkout: (date = today) =>
      navigation.navigate('WorkoutSession', { sessionId: createId(), date }),
    repeatWorkout: ({ name, exercises }) =>
      runSingleFlight(() => startPlannedWorkout(name, planRepeatedExercises(exercises))),
    startRoutine: ({ name, exercises }) =>
      runSingleFlight(async () =>
        startPlannedWorkout(name, await Promise.all(exercises.map(prefillExercise))),
      ),
  };
}
