import {
  listDailyTotals,
  type DailyTotals,
  type TrackerRecords,
} from '@all-one/domain/daily-totals';
import type { DateRange } from '@all-one/domain/dates';
import type { TrackerName } from '@all-one/domain/trackers';
import { useMemo } from 'react';
import { useDisplayUnit } from './profile-provider';
import { useToday } from './today-provider';
import { useDailyGoalHistory } from './use-daily-goal';
import { useRecordSet } from './use-records';

const NO_RECORDS = { ids: [] };

/** The live records of `trackers` in `dateRange`. Every other tracker's collections are empty. */
export function useTrackerRecords(
  dateRange: DateRange,
  trackers: readonly TrackerName[],
): TrackerRecords | undefined {
  const selectAll = (tracker: TrackerName): { ids?: string[] } =>
    trackers.includes(tracker) ? {} : NO_RECORDS;
  const selectRange = (tracker: TrackerName): { ids?: string[]; dateRange?: DateRange } =>
    trackers.includes(tracker) ? { dateRange } : NO_RECORDS;
  return useRecordSet({
    // Indexed by due date, but counted by the date on which they were finished.
    assignments: selectAll('assignments'),
    attendanceMarks: selectRange('attendance'),
    holidays: selectAll('attendance'),
    subjects: selectAll('attendance'),
    expenses: selectRange('expenses'),
    habitChanges: selectAll('habits'),
    habitChecks: selectRange('habits'),
    habits: selectAll('habits'),
    moodEntries: selectRange('mood'),
    stepDays: selectRange('steps'),
    waterEntries: selectRange('water'),
    exercises: selectRange('workouts'),
    workoutSessions: selectRange('workouts'),
  });
}

export function useDailyTotals(
  records: TrackerRecords | undefined,
  { startDate, endDate }: DateRange,
): DailyTotals[] | undefined {
  const today = useToday();
  const unit = useDisplayUnit('volume');
  const goalHistory = useDailyGoalHistory('waterGoalMl');
  return useMemo(
    () =>
      records &&
      goalHistory &&
      listDailyTotals(
        records,
        { startDate, endDate },
        { today, waterSettings: { unit, goalHistory } },
      ),
    [records, goalHistory, startDate, endDate, today, unit],
  );
}
