import type { CollectionName, StoredRecord } from '@all-one/domain/collections';
import { getTrailingRange, type LocalDate } from '@all-one/domain/dates';
import type { DailyGoalField, DailyGoalHistory } from '@all-one/domain/profile';
import { useMemo, useState } from 'react';
import { useProfile } from './profile-provider';
import { useRecords } from './use-records';

const INITIAL_WINDOW_DAY_COUNT = 16;

export function useDailyGoalHistory(field: DailyGoalField): DailyGoalHistory | undefined {
  const currentValue = useProfile()[field];
  const changes = useRecords('dailyGoalChanges', { where: { field } });
  return useMemo(() => changes && { currentValue, changes }, [currentValue, changes]);
}

/** A streak in days that ends at `today`. It loads older records only while the streak fills the loaded range. */
export function useTrailingStreak<Name extends CollectionName>(
  collection: Name,
  today: LocalDate,
  calculateStreak: (records: StoredRecord<Name>[]) => number,
): number | undefined {
  const [windowDayCount, setWindowDayCount] = useState(INITIAL_WINDOW_DAY_COUNT);
  const records = useRecords(collection, { dateRange: getTrailingRange(today, windowDayCount) });
  const streak = records && calculateStreak(records);
  if (streak === undefined || streak < windowDayCount - 1) return streak;
  setWindowDayCount(windowDayCount * 4);
  return undefined;
}
