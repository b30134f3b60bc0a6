import { getTrailingRange, getWeekday, listDates, toLocalDate } from '@all-one/domain/dates';
import type { Write } from '@all-one/sync/store';
import { SeededRandom } from './seeded-random';
import { generateAssignmentHistory } from './assignments';
import { generateAttendanceHistory } from './attendance';
import { generateExpenseHistory } from './expenses';
import { generateGoalHistory } from './goals';
import { generateHabitHistory } from './habits';
import { generateMoodHistory } from './mood';
import { generateStepHistory } from './steps';
import { generateWaterHistory } from './water';
import { generateWorkoutHistory } from './workouts';

const GENERATORS = [
  generateAssignmentHistory,
  generateAttendanceHistory,
  generateExpenseHistory,
  generateGoalHistory,
  generateHabitHistory,
  generateMoodHistory,
  generateStepHistory,
  generateWaterHistory,
  generateWorkoutHistory,
];

/** By weekday, from Sunday. */
const WORKOUT_PROBABILITIES = [0.25, 0.7, 0.3, 0.65, 0.3, 0.55, 0.45];

interface HistoryOptions {
  now: Date;
  yearCount: number;
  seed: number;
}

/** A plausible history of about 25 records a day that ends at `now`. The same options give the same writes. */
export function generateHistory({ now, yearCount, seed }: HistoryOptions): Write[] {
  const today = toLocalDate(now);
  const dates = listDates(getTrailingRange(today, Math.round(yearCount * 365)));
  const random = new SeededRandom(seed);
  const workoutDates = new Set(
    dates.filter(
      (date) => date < today && random.nextBoolean(WORKOUT_PROBABILITIES[getWeekday(date)] ?? 0),
    ),
  );
  return GENERATORS.flatMap((generateWrites, index) =>
    generateWrites({
      now,
      today,
      dates,
      workoutDates,
      random: new SeededRandom(seed * 100 + index),
    }),
  );
}
