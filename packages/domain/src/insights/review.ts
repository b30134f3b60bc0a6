import { averagePositiveValues, sumBy } from '../arrays';
import { calculateAttendancePercent } from '../attendance';
import type { DailyTotals } from '../daily-totals';
import {
  addDays,
  countDaysInRange,
  getElapsedRange,
  getTrailingRange,
  isDateInRange,
  shiftPeriod,
  type DateRange,
  type LocalDate,
  type Period,
} from '../dates';
import { calculatePercentGain, type GoalUpdate } from '../goals';
import type { CurrencyCode } from '../money';
import { calculateMoodDistribution } from '../mood';
import { TRACKER_NAMES, type TrackerName } from '../trackers';

export interface ReviewRanges {
  current: DateRange;
  previous: DateRange;
}

/** A value is null when it is an average or a percent of nothing. */
export interface ReviewRow {
  tracker: TrackerName;
  /** Set on the rows of `expenses`, of which there is one per currency. */
  currency?: CurrencyCode;
  value: number | null;
  previousValue: number | null;
}

/** An unfinished period is compared with the same number of days. */
export function getReviewRanges(period: Period, today: LocalDate): ReviewRanges {
  const current = getElapsedRange(period, today);
  const { startDate, endDate } = shiftPeriod(period, -1);
  if (period.endDate < today) return { current, previous: { startDate, endDate } };

  const dayCount = countDaysInRange(current);
  const matchingDate = addDays(startDate, dayCount - 1);
  // 30 days of March are compared with the 30 days that end with February.
  return {
    current,
    previous: getTrailingRange(matchingDate < endDate ? matchingDate : endDate, dayCount),
  };
}

function calculateRoundedAverage(values: readonly number[]): number | null {
  const average = averagePositiveValues(values);
  return average === null ? null : Math.round(average);
}

function calculateValue(
  { tracker, currency }: Pick<ReviewRow, 'tracker' | 'currency'>,
  days: readonly DailyTotals[],
  goalUpdates: readonly GoalUpdate[],
): number | null {
  switch (tracker) {
    case 'steps':
      return calculateRoundedAverage(days.map((day) => day.stepCount));
    case 'water':
      return calculateRoundedAverage(days.map((day) => day.waterVolume));
    case 'workouts':
      return sumBy(days, (day) => day.workoutCount);
    case 'habits':
      return sumBy(days, (day) => day.doneHabitIds.length);
    case 'assignments':
      return sumBy(days, (day) => day.doneAssignmentCount);
    case 'goals':
      return Math.round(
        sumBy(goalUpdates, ({ goal, amount }) => calculatePercentGain(goal, amount)),
      );
    case 'expenses': {
      const expenses = days
        .flatMap((day) => day.expenses)
        .filter((expense) => expense.currency === currency);
      return sumBy(expenses, (expense) => expense.amountMinor);
    }
    case 'attendance':
      return calculateAttendancePercent({
        presentCount: sumBy(days, (day) => day.presentClassCount),
        totalCount: sumBy(days, (day) => day.totalClassCount),
      });
    case 'mood': {
      const { entryCount, positiveCount } = calculateMoodDistribution(
        days.flatMap((day) => day.moodEntries),
      );
      return entryCount === 0 ? null : Math.round((positiveCount * 100) / entryCount);
    }
  }
}

/** One row per tracker that has something logged in either range. */
export function listReviewRows(
  days: readonly DailyTotals[],
  goalUpdates: readonly GoalUpdate[],
  ranges: ReviewRanges,
): ReviewRow[] {
  const currencies = [
    ...new Set(days.flatMap((day) => day.expenses.map((expense) => expense.currency))),
  ];
  const rowKeys = TRACKER_NAMES.flatMap((tracker): Pick<ReviewRow, 'tracker' | 'currency'>[] =>
    tracker === 'expenses' ? currencies.map((currency) => ({ tracker, currency })) : [{ tracker }],
  );

  return rowKeys.flatMap((rowKey) => {
    const [value = null, previousValue = null] = [ranges.current, ranges.previous].map((range) => {
      const isInRange = ({ date }: { date: LocalDate }): boolean => isDateInRange(date, range);
      return calculateValue(rowKey, days.filter(isInRange), goalUpdates.filter(isInRange));
    });
    const emptyValue = calculateValue(rowKey, [], []);
    return value === emptyValue && previousValue === emptyValue
      ? []
      : [{ ...rowKey, value, previousValue }];
  });
}
