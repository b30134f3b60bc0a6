import { averagePositiveValues, sumBy } from '../arrays';
import { listDates, type DateRange, type LocalDate } from '../dates';
import { calculateDailyGoalStreak, getDailyGoal, type DailyGoalHistory } from '../profile';
import type { StepDay, StepSource } from './schemas';

export type SourcedStepCount = Omit<StepDay, 'deviceId'>;

export interface StepTotal {
  date: LocalDate;
  stepCount: number;
  /** Undefined on a day without a count. */
  source: StepSource | undefined;
  goalStepCount: number;
  remainingStepCount: number;
  isGoalMet: boolean;
}

export interface StepSummary {
  totalStepCount: number;
  averageStepCount: number;
  goalMetDayCount: number;
}

/** Devices and sources count the same walk, so a day has their largest count and never their sum. */
export function selectLargestStepCounts(
  counts: readonly SourcedStepCount[],
): Map<LocalDate, SourcedStepCount> {
  const largestCounts = new Map<LocalDate, SourcedStepCount>();
  for (const count of counts) {
    if (count.stepCount > (largestCounts.get(count.date)?.stepCount ?? 0))
      largestCounts.set(count.date, count);
  }
  return largestCounts;
}

export function listStepTotals(
  counts: readonly SourcedStepCount[],
  range: DateRange,
  goalHistory: DailyGoalHistory,
): StepTotal[] {
  const largestCounts = selectLargestStepCounts(counts);
  return listDates(range).map((date) => {
    const { stepCount = 0, source } = largestCounts.get(date) ?? {};
    const goalStepCount = getDailyGoal(goalHistory, date);
    return {
      date,
      stepCount,
      source,
      goalStepCount,
      remainingStepCount: Math.max(0, goalStepCount - stepCount),
      isGoalMet: stepCount >= goalStepCount,
    };
  });
}

/** The average excludes days without a count, which are missing data and not zero. */
export function summarizeStepTotals(totals: readonly StepTotal[]): StepSummary {
  return {
    totalStepCount: sumBy(totals, (total) => total.stepCount),
    averageStepCount: averagePositiveValues(totals.map((total) => total.stepCount)) ?? 0,
    goalMetDayCount: totals.filter((total) => total.isGoalMet).length,
  };
}

export function calculateStepStreak(
  counts: readonly SourcedStepCount[],
  today: LocalDate,
  goalHistory: DailyGoalHistory,
): number {
  const largestCounts = selectLargestStepCounts(counts);
  return calculateDailyGoalStreak(
    (date) => (largestCounts.get(date)?.stepCount ?? 0) >= getDailyGoal(goalHistory, date),
    today,
  );
}
