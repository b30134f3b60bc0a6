import { sumBy } from '../arrays';
import type { StoredRecord } from '../collections';
import type { DailyTotals } from '../daily-totals';
import { countDaysBetween, isDateInRange, type DateRange } from '../dates';
import type { TrackerName } from '../trackers';
import { getGoalRange, type DatedAmount } from './goal-pace';
import type { Goal, GoalSource } from './schemas';

type StoredGoal = StoredRecord<'goals'>;

/** A stored entry, or one derived for a linked goal. */
export interface GoalUpdate extends DatedAmount {
  id: string;
  goal: StoredGoal;
}

export const GOAL_SOURCE_TRACKERS: Record<GoalSource, TrackerName> = {
  workouts: 'workouts',
  steps: 'steps',
  habitChecks: 'habits',
  waterGoalDays: 'water',
  assignments: 'assignments',
};

function getLinkedAmount({ source, habitId }: Goal, day: DailyTotals): number {
  switch (source) {
    case 'workouts':
      return day.workoutCount;
    case 'steps':
      return day.stepCount;
    case 'habitChecks':
      return day.doneHabitIds.filter((id) => id === habitId).length;
    case 'waterGoalDays':
      return day.isWaterGoalMet ? 1 : 0;
    case 'assignments':
      return day.doneAssignmentCount;
    case undefined:
      return 0;
  }
}

/** The days that the linked goals among `goals` count, or null when none is linked. */
export function getLinkedRange(goals: readonly StoredGoal[]): DateRange | null {
  const dates = goals
    .filter((goal) => goal.source)
    .flatMap((goal) => [getGoalRange(goal).startDate, goal.deadline])
    .sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

function listLinkedUpdates(goal: StoredGoal, days: readonly DailyTotals[]): GoalUpdate[] {
  if (!goal.source) return [];
  const range = getGoalRange(goal);
  return days
    .filter((day) => isDateInRange(day.date, range))
    .map((day) => ({
      id: `${goal.id}_${day.date}`,
      goal,
      date: day.date,
      amount: getLinkedAmount(goal, day),
    }))
    .filter(({ amount }) => amount > 0);
}

/** Derives `currentValue` of a linked goal. Any other goal is returned as it is. */
export function resolveLinkedGoal(goal: StoredGoal, days: readonly DailyTotals[]): StoredGoal {
  if (!goal.source) return goal;
  return {
    ...goal,
    currentValue: goal.startValue + sumBy(listLinkedUpdates(goal, days), ({ amount }) => amount),
  };
}

/** Newest first. `entries` must be oldest first; those of other goals are ignored. */
export function listGoalUpdates(
  goals: readonly StoredGoal[],
  entries: readonly StoredRecord<'goalEntries'>[],
  days: readonly DailyTotals[],
): GoalUpdate[] {
  const goalById = new Map(goals.map((goal) => [goal.id, goal]));
  const storedUpdates = entries.flatMap(({ id, goalId, date, amount }) => {
    const goal = goalById.get(goalId);
    return goal ? [{ id, goal, date, amount }] : [];
  });
  const linkedUpdates = goals.flatMap((goal) => listLinkedUpdates(goal, days));
  return [...storedUpdates, ...linkedUpdates]
    .sort((a, b) => countDaysBetween(b.date, a.date))
    .reverse();
}
