import type { TrackerRecords } from '@all-one/domain/daily-totals';
import type { Period } from '@all-one/domain/dates';
import { listGoalUpdates, type GoalUpdate } from '@all-one/domain/goals';
import {
  findPatterns,
  getPatternRange,
  getReviewRanges,
  listReviewRows,
  type PatternResult,
  type ReviewRanges,
  type ReviewRow,
} from '@all-one/domain/insights';
import { TRACKER_NAMES, type TrackerName } from '@all-one/domain/trackers';
import { useEffect, useState } from 'react';
import {
  useDailyTotals,
  useProfile,
  useRecords,
  useToday,
  useTrackerRecords,
} from '../../services';

export function useVisibleTrackers(): TrackerName[] {
  const { hiddenTrackers = [] } = useProfile();
  return TRACKER_NAMES.filter((tracker) => !hiddenTrackers.includes(tracker));
}

export interface Review {
  ranges: ReviewRanges;
  rows: ReviewRow[];
  /** These two cover both ranges. */
  records: TrackerRecords;
  goalUpdates: GoalUpdate[];
}

export function useReview(period: Period): Review | undefined {
  const trackers = useVisibleTrackers();
  const ranges = getReviewRanges(period, useToday());
  const dateRange = { startDate: ranges.previous.startDate, endDate: ranges.current.endDate };
  const goals = useRecords('goals');
  const goalEntries = useRecords('goalEntries', { dateRange });
  // Hidden trackers are loaded too, because a goal can be linked to one.
  const records = useTrackerRecords(dateRange, TRACKER_NAMES);
  const days = useDailyTotals(records, dateRange);
  if (!goals || !goalEntries || !records || !days) return undefined;

  const goalUpdates = listGoalUpdates(goals, goalEntries, days);
  const rows = listReviewRows(days, goalUpdates, ranges).filter(({ tracker }) =>
    trackers.includes(tracker),
  );
  return { ranges, rows, records, goalUpdates };
}

export function usePatterns(): PatternResult[] | undefined {
  const range = getPatternRange(useToday());
  const days = useDailyTotals(useTrackerRecords(range, useVisibleTrackers()), range);
  const [results, setResults] = useState<PatternResult[]>();

  useEffect(() => {
    if (!days) return;
    const steps = findPatterns(days);
    // One step per task, so that a tap is handled between two steps.
    let timeoutId = setTimeout(function runStep() {
      const step = steps.next();
      if (step.done) setResults(step.value);
      else timeoutId = setTimeout(runStep);
    });
    return () => clearTimeout(timeoutId);
  }, [days]);

  return results;
}
