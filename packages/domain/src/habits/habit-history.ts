import { groupBy } from '../arrays';
import type { LocalDate } from '../dates';
import type { Habit, HabitChange, HabitCheck } from './schemas';

/** A habit with all of its changes, and its checks for the dates of interest. Both ascend by date. */
export interface HabitHistory {
  habit: Habit & { id: string };
  changes: readonly HabitChange[];
  checks: readonly HabitCheck[];
}

/** The id of a check or a change, of which a habit has at most one per date. */
export function buildHabitDateId(habitId: string, date: LocalDate): string {
  return `${habitId}_${date}`;
}

export function sortHabits<Item extends Habit>(habits: readonly Item[]): Item[] {
  return [...habits].sort((a, b) => a.sortIndex - b.sortIndex);
}

/** One history per habit, in the user's order. Changes and checks of other habits are dropped. */
export function buildHabitHistories(
  habits: readonly HabitHistory['habit'][],
  changes: readonly HabitChange[],
  checks: readonly HabitCheck[],
): HabitHistory[] {
  const changesByHabitId = groupBy(changes, (change) => change.habitId);
  const checksByHabitId = groupBy(checks, (check) => check.habitId);
  return sortHabits(habits).map((habit) => ({
    habit,
    changes: changesByHabitId.get(habit.id) ?? [],
    checks: checksByHabitId.get(habit.id) ?? [],
  }));
}

/** `startDate`, or the date of the first check when that is earlier. */
export function getFirstDate({ habit, checks: [firstCheck] }: HabitHistory): LocalDate {
  return firstCheck && firstCheck.date < habit.startDate ? firstCheck.date : habit.startDate;
}
