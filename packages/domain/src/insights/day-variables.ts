import { groupBy, sumBy } from '../arrays';
import type { DailyTotals } from '../daily-totals';
import { calculateDailyMoods, isPositiveMood } from '../mood';
import type { TrackerName } from '../trackers';

/** One value per day. Undefined is a missing value, which is never read as false. */
export type DailySeries = (boolean | undefined)[];

/** Each variable is one yes-or-no fact about a day, from the tracker of the same name. */
export type VariableName = Exclude<TrackerName, 'goals'>;

/** Splits the values into a high and a low group at the median, keeping ties on the side that balances the groups. */
function splitAtMedian(values: readonly (number | undefined)[]): DailySeries {
  const sortedValues = values.filter((value) => value !== undefined).sort((a, b) => a - b);
  const median = sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
  const belowCount = sortedValues.indexOf(median);
  const aboveCount = sortedValues.length - 1 - sortedValues.lastIndexOf(median);
  return values.map((value) => {
    if (value === undefined) return undefined;
    return value === median ? belowCount > aboveCount : value > median;
  });
}

function hasManualEntry(day: DailyTotals): boolean {
  const counts = [
    day.waterVolume,
    day.workoutCount,
    day.doneHabitIds.length,
    day.totalClassCount,
    day.doneAssignmentCount,
    day.moodEntries.length,
  ];
  return (
    counts.some((count) => count > 0) || day.expenses.some((expense) => !expense.recurringExpenseId)
  );
}

/**
 * Nothing records a day without an event. Such a day is false only when it lies between two
 * events, so that the tracker was in use, and something else was logged on it.
 */
function markEvents(
  days: readonly DailyTotals[],
  hasEvent: (day: DailyTotals, index: number) => boolean,
): DailySeries {
  const events = days.map(hasEvent);
  const [firstIndex, lastIndex] = [events.indexOf(true), events.lastIndexOf(true)];
  return days.map((day, index) => {
    if (events[index]) return true;
    return index > firstIndex && index < lastIndex && hasManualEntry(day) ? false : undefined;
  });
}

/** In the most used currency, and without recurring expenses, which are not that day's decision. */
function listNonRecurringSpending(days: readonly DailyTotals[]): (number | undefined)[] {
  const expenses = days
    .flatMap((day) => day.expenses)
    .filter((expense) => !expense.recurringExpenseId);
  const [mainExpenses = []] = [...groupBy(expenses, (expense) => expense.currency).values()].sort(
    (a, b) => b.length - a.length,
  );
  const expensesByDate = groupBy(mainExpenses, (expense) => expense.date);
  return days.map(
    (day) =>
      sumBy(expensesByDate.get(day.date) ?? [], (expense) => expense.amountMinor) || undefined,
  );
}

function getHabitCompletion({ doneHabitIds, missedHabitCount }: DailyTotals): number | undefined {
  return doneHabitIds.length === 0
    ? undefined
    : doneHabitIds.length / (doneHabitIds.length + missedHabitCount);
}

export function buildDayVariables(days: readonly DailyTotals[]): Record<VariableName, DailySeries> {
  const moodByDate = calculateDailyMoods(days.flatMap((day) => day.moodEntries));
  return {
    mood: days.map((day) => moodByDate.get(day.date)).map((mood) => mood && isPositiveMood(mood)),
    steps: splitAtMedian(days.map((day) => day.stepCount || undefined)),
    water: splitAtMedian(days.map((day) => day.waterVolume || undefined)),
    habits: splitAtMedian(days.map(getHabitCompletion)),
    expenses: splitAtMedian(listNonRecurringSpending(days)),
    attendance: days.map((day) =>
      day.totalClassCount === 0 ? undefined : day.presentClassCount === day.totalClassCount,
    ),
    workouts: markEvents(days, (day) => day.workoutCount > 0),
    assignments: markEvents(days, (_, index) =>
      days.slice(index, index + 2).some((day) => day.dueAssignmentCount > 0),
    ),
  };
}
