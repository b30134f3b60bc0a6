import { groupBy, sumBy } from '../arrays';
import {
  countDaysBetween,
  countDaysInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type Timestamp,
} from '../dates';
import type { Goal } from './schemas';

type CreatedGoal = Goal & { createdAt: Timestamp };

export interface GoalPace {
  status: 'ahead' | 'on_track' | 'behind';
  /** The distance from the straight line; 0 when on track. */
  gapAmount: number;
  remainingAmount: number;
  /** Null when less than a week remains. */
  weeklyAmount: number | null;
}

export interface DatedAmount {
  date: LocalDate;
  amount: number;
}

/** From the goal's start to its deadline. The start is never after the deadline. */
export function getGoalRange(goal: CreatedGoal): DateRange {
  const startDate = goal.startDate ?? toLocalDate(new Date(goal.createdAt));
  return {
    startDate: startDate < goal.deadline ? startDate : goal.deadline,
    endDate: goal.deadline,
  };
}

/**
 * Compares an active goal with the straight line from its start to the end of its deadline.
 * Any value that the line passes during today is on track.
 */
export function calculateGoalPace(goal: CreatedGoal, today: LocalDate): GoalPace {
  const { startValue, currentValue, targetValue } = goal;
  const range = getGoalRange(goal);
  const totalDayCount = countDaysInRange(range);
  const elapsedDayCount = Math.max(0, countDaysBetween(range.startDate, today));
  const remainingDayCount = totalDayCount - elapsedDayCount;
  const getLineValue = (dayCount: number): number =>
    startValue + ((targetValue - startValue) * dayCount) / totalDayCount;
  const minValue = Math.floor(getLineValue(elapsedDayCount));
  const maxValue = Math.ceil(getLineValue(elapsedDayCount + 1));

  const remainingAmount = targetValue - currentValue;
  const weeklyAmount =
    remainingDayCount < 7 ? null : Math.ceil((remainingAmount * 7) / remainingDayCount);
  const amounts = { remainingAmount, weeklyAmount };
  if (currentValue < minValue)
    return { status: 'behind', gapAmount: minValue - currentValue, ...amounts };
  if (currentValue > maxValue)
    return { status: 'ahead', gapAmount: currentValue - maxValue, ...amounts };
  return { status: 'on_track', gapAmount: 0, ...amounts };
}

/** The goal's value at the end of each day that has an entry, oldest first. */
export function listGoalValues(
  goal: Goal,
  entries: readonly DatedAmount[],
): { date: LocalDate; value: number }[] {
  let value = goal.startValue;
  return [...groupBy(entries, (entry) => entry.date)]
    .sort(([date], [otherDate]) => (date < otherDate ? -1 : 1))
    .map(([date, entriesOfDate]) => {
      value += sumBy(entriesOfDate, (entry) => entry.amount);
      return { date, value };
    });
}
