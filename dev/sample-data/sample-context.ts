import { fromMinuteOfDay, toInstant, type LocalDate, type Timestamp } from '@all-one/domain/dates';
import type { SeededRandom } from './seeded-random';

export interface SampleContext {
  now: Date;
  today: LocalDate;
  /** Every day of the history, oldest first, ending with `today`. */
  dates: readonly LocalDate[];
  /** Shared between generators, so that moods can depend on workouts. */
  workoutDates: ReadonlySet<LocalDate>;
  /** Each generator has its own, so that a change to one leaves the others' output the same. */
  random: SeededRandom;
}

export function toTimestamp(date: LocalDate, minuteOfDay: number): Timestamp {
  return toInstant(date, fromMinuteOfDay(minuteOfDay)).toISOString();
}
