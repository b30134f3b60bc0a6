import type { DailyTotals } from '@all-one/domain/daily-totals';
import { getElapsedRange, type DateRange } from '@all-one/domain/dates';
import { getLinkedRange, GOAL_SOURCE_TRACKERS, resolveLinkedGoal } from '@all-one/domain/goals';
import { useMemo } from 'react';
import { useDailyTotals, useToday, useTrackerRecords } from '../../services';
import type { StoredGoal } from './use-goal-actions';

/** The totals that the linked goals among `goals` count, in `dateRange` or else from their start dates on. */
export function useLinkedDays(
  goals: readonly StoredGoal[] = [],
  dateRange?: DateRange,
): DailyTotals[] | undefined {
  const today = useToday();
  const range = getElapsedRange(
    dateRange ?? getLinkedRange(goals) ?? { startDate: today, endDate: today },
    today,
  );
  const trackers = goals.flatMap(({ source }) => (source ? [GOAL_SOURCE_TRACKERS[source]] : []));
  return useDailyTotals(useTrackerRecords(range, trackers), range);
}

/** `goals`, with the progress of each linked one derived. */
export function useResolvedGoals(
  goals: readonly StoredGoal[] | undefined,
): StoredGoal[] | undefined {
  const days = useLinkedDays(goals);
  return useMemo(() => days && goals?.map((goal) => resolveLinkedGoal(goal, days)), [goals, days]);
}
