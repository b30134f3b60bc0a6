import { getWeekRange } from '@all-one/domain/dates';
import {
  calculateCompletion,
  calculateStreaks,
  calculateStrengthPercent,
  calculateWeekdayCompletions,
  getCalendarPageRange,
  listAllHabitIntervals,
  type HabitCalendar,
  type HabitCompletion,
  type HabitHistory,
  type HabitStreaks,
  type WeekdayCompletion,
} from '@all-one/domain/habits';
import { useMemo } from 'react';
import { useRecords } from '../../services';
import { useFormatter } from '../../ui';
import { useHabitHistory } from './use-habits';

export interface HabitStatistics {
  streaks: HabitStreaks;
  strengthPercent: number;
  weekCompletion: HabitCompletion;
  weekdayCompletions: WeekdayCompletion[];
}

interface HabitDetail {
  /** Undefined while it loads, and null once the habit is deleted. */
  history: HabitHistory | null | undefined;
  statistics?: HabitStatistics;
}

function calculateStatistics(history: HabitHistory, calendar: HabitCalendar): HabitStatistics {
  const intervals = listAllHabitIntervals(history, calendar);
  return {
    streaks: calculateStreaks(intervals),
    strengthPercent: calculateStrengthPercent(intervals),
    weekCompletion: calculateCompletion(
      [history],
      getWeekRange(calendar.today, calendar.weekStart),
      calendar,
    ),
    weekdayCompletions: calculateWeekdayCompletions(history, calendar),
  };
}

/** Returns the checks of the first calendar page, then the whole history with its statistics. */
export function useHabitDetail(habitId: string): HabitDetail {
  const { today, weekStart } = useFormatter();
  const recentHistory = useHabitHistory(habitId, getCalendarPageRange(0, { today, weekStart }));
  const checks = useRecords('habitChecks', { parentIds: recentHistory ? [habitId] : [] });
  return useMemo(() => {
    if (!recentHistory || !checks) return { history: recentHistory };
    const history = { ...recentHistory, checks };
    return { history, statistics: calculateStatistics(history, { today, weekStart }) };
  }, [recentHistory, checks, today, weekStart]);
}
