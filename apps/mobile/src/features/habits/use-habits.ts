import type { DateRange } from '@all-one/domain/dates';
import { buildHabitHistories, expandToWholeWeeks, type HabitHistory } from '@all-one/domain/habits';
import { useMemo } from 'react';
import { useProfile, useRecord, useRecords } from '../../services';

/** The habits that are not archived, with the checks of every week that overlaps `range`. */
export function useActiveHabitHistories(range: DateRange): HabitHistory[] | undefined {
  const { weekStart } = useProfile();
  const habits = useRecords('habits');
  const changes = useRecords('habitChanges');
  const checks = useRecords('habitChecks', { dateRange: expandToWholeWeeks(range, weekStart) });
  return useMemo(() => {
    const activeHabits = habits?.filter((habit) => !habit.isArchived);
    return activeHabits && changes && checks && buildHabitHistories(activeHabits, changes, checks);
  }, [habits, changes, checks]);
}

/** One habit with its checks in `dateRange`, by default all. Undefined while it loads, and null once deleted. */
export function useHabitHistory(
  habitId: string,
  dateRange?: DateRange,
): HabitHistory | null | undefined {
  const habit = useRecord('habits', habitId);
  const changes = useRecords('habitChanges', { parentIds: [habitId] });
  const checks = useRecords('habitChecks', { parentIds: [habitId], dateRange });
  return useMemo(
    () => habit && changes && checks && { habit, changes, checks },
    [habit, changes, checks],
  );
}
