import {
  BUILT_IN_EXERCISES,
  findExerciseByName,
  planExercise,
  type ExerciseSet,
  type ExerciseTemplate,
} from '@all-one/domain/workouts';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import { toTimestamp, type SampleContext } from './sample-context';
import type { SeededRandom } from './seeded-random';

/** Each exercise's weight, seconds or kilometres at the end of the history. */
const PROGRAMS: { name: string; targets: Record<string, number> }[] = [
  {
    name: 'Push',
    targets: {
      'Bench press': 80,
      'Overhead press': 47.5,
      'Incline dumbbell press': 30,
      'Triceps pushdown': 35,
    },
  },
  { name: 'Pull', targets: { Deadlift: 130, 'Pull-up': 0, 'Barbell curl': 35, Running: 5 } },
  { name: 'Legs', targets: { Squat: 105, 'Romanian deadlift': 85, 'Leg curl': 50, Plank: 90 } },
];

const WEIGHT_INCREMENT_KG = 2.5;
const INITIAL_TARGET_FRACTION = 0.65;
const NOTES = ['Felt strong today', 'Short on sleep, kept it steady', 'Busy gym, longer rests'];

function roundWeight(weightKg: number): number | undefined {
  return Math.round(weightKg / WEIGHT_INCREMENT_KG) * WEIGHT_INCREMENT_KG || undefined;
}

function generateExercise(name: string, target: number, random: SeededRandom): ExerciseTemplate {
  const definition = findExerciseByName(BUILT_IN_EXERCISES, name);
  if (!definition) throw new RangeError(`name must be a built-in exercise, received ${name}`);

  if (definition.measure === 'distance') {
    const distanceKm = Math.round(target * 10) / 10;
    return {
      ...definition,
      sets: [{ distanceKm, durationSeconds: Math.round(distanceKm * 6) * 60 }],
    };
  }
  const sets = [0, 1, 2].map((index): ExerciseSet =>
    definition.measure === 'duration'
      ? { durationSeconds: (Math.round(target / 5) - index) * 5 }
      : { weightKg: roundWeight(target), repCount: random.nextInteger(8, 9) - index },
  );
  return { ...definition, sets };
}

function addWarmUp(exercise: ExerciseTemplate): ExerciseTemplate {
  const weightKg = roundWeight((exercise.sets[0]?.weightKg ?? 0) / 2);
  return { ...exercise, sets: [{ type: 'warmUp', weightKg, repCount: 10 }, ...exercise.sets] };
}

function generateExercises(
  targets: Record<string, number>,
  targetFraction: number,
  random: SeededRandom,
): ExerciseTemplate[] {
  return Object.entries(targets)
    .map(([name, target]) => generateExercise(name, target * targetFraction, random))
    .map((exercise, index) => (index === 0 ? addWarmUp(exercise) : exercise));
}

/** About 2.3 records a day: three routines in rotation, with weights that rise over the history. */
export function generateWorkoutHistory({ workoutDates, random }: SampleContext): Write[] {
  return PROGRAMS.flatMap(({ name, targets }, programIndex) => {
    const routineExercises = generateExercises(targets, 1, random).map((exercise) =>
      planExercise(exercise, exercise.sets),
    );
    const workoutWrites = [...workoutDates].flatMap((date, dateIndex) => {
      if (dateIndex % PROGRAMS.length !== programIndex) return [];
      const sessionId = random.nextUuid();
      const startMinute = random.nextInteger(17 * 60, 19 * 60);
      const targetFraction =
        INITIAL_TARGET_FRACTION + ((1 - INITIAL_TARGET_FRACTION) * dateIndex) / workoutDates.size;
      return [
        buildSetWrite('workoutSessions', sessionId, {
          date,
          name,
          note: random.nextBoolean(0.15) ? random.pickItem(NOTES) : undefined,
          startedAt: toTimestamp(date, startMinute),
          finishedAt: toTimestamp(date, startMinute + random.nextInteger(45, 75)),
        }),
        ...generateExercises(targets, targetFraction, random).map((exercise, sortIndex) =>
          buildSetWrite('exercises', random.nextUuid(), {
            ...exercise,
            sessionId,
            date,
            sortIndex,
          }),
        ),
      ];
    });
    return [
      buildSetWrite('workoutRoutines', random.nextUuid(), { name, exercises: routineExercises }),
      ...workoutWrites,
    ];
  });
}
