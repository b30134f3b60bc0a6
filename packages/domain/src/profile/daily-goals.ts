import { addDays, type LocalDate } from '../dates';
import type { DailyGoalChange } from './schemas';

export interface DailyGoalHistory {
  currentValue: number;
  /** The changes of one profile field, oldest first. */
  changes: readonly DailyGoalChange[];
}

export function getDailyGoal({ currentValue, changes }: DailyGoalHistory, date: LocalDate): number {
  return changes.find((change) => change.date > date)?.previousValue ?? currentValue;
}

/** Consecutive days at goal, counted back from today, or from yesterday while today is unmet. */
export function calculateDailyGoalStreak(
  isGoalMet: (date: LocalDate) => boolean,
  today: LocalDate,
): number {
  const endDate = isGoalMet(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (isGoalMet(addDays(endDate, -dayCount))) dayCount += 1;
  return dayCount;
}
