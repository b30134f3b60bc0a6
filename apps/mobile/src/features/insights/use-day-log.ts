import type { LocalDate, Timestamp } from '@all-one/domain/dates';
import type { Habit, HabitCheck } from '@all-one/domain/habits';
import { selectLargestStepCounts } from '@all-one/domain/steps';
import type { TrackerName } from '@all-one/domain/trackers';
import { toDisplayValue } from '@all-one/domain/units';
import { countCompletedSets, isWorkoutDone, joinWorkouts } from '@all-one/domain/workouts';
import { useDisplayUnit } from '../../services';
import { useFormatter } from '../../ui';
import { MARK_STATUS_LABELS } from '../attendance';
import { CATEGORY_LABELS } from '../expenses';
import { formatGoalChange } from '../goals';
import { formatHabitAmount } from '../habits';
import { MOOD_LABELS } from '../mood';
import { getWorkoutTitle } from '../workouts';
import { useVisibleTrackers, type Review } from './use-insights';

interface LogItem {
  title: string;
  detail?: string;
  loggedAt?: Timestamp;
}

/** Every entry of the reviewed day, grouped by tracker. */
export function useDayLog(
  review: Review | undefined,
): (LogItem & { id: string; tracker: TrackerName })[] {
  const formatter = useFormatter();
  const trackers = useVisibleTrackers();
  const volumeUnit = useDisplayUnit('volume');
  if (!review) return [];

  const { records, goalUpdates, ranges } = review;
  const date = ranges.current.startDate;
  const isOfDay = (record: { date: LocalDate }): boolean => record.date === date;

  function describeCheck({ amount, isSkipped }: HabitCheck, { target }: Habit): string {
    if (isSkipped) return 'Skipped';
    return amount === undefined ? 'Done' : formatHabitAmount(amount, target?.unit, formatter);
  }

  const itemsByTracker: Record<TrackerName, LogItem[]> = {
    steps: [...selectLargestStepCounts(records.stepDays.filter(isOfDay)).values()].map(
      ({ stepCount }) => ({ title: formatter.formatCount(stepCount, 'step') }),
    ),
    water: records.waterEntries.filter(isOfDay).map(({ volumeMl, loggedAt }) => ({
      title: formatter.formatQuantity(toDisplayValue(volumeMl, volumeUnit), volumeUnit),
      loggedAt,
    })),
    habits: records.habits.flatMap((habit) =>
      records.habitChecks
        .filter((check) => check.habitId === habit.id && isOfDay(check))
        .map((check) => ({ title: habit.name, detail: describeCheck(check, habit) })),
    ),
    expenses: records.expenses.filter(isOfDay).map(({ amountMinor, currency, note, category }) => ({
      title: formatter.formatAmount(amountMinor, currency),
      detail: note ?? CATEGORY_LABELS[category],
    })),
    goals: goalUpdates.filter(isOfDay).map(({ goal, amount }) => ({
      title: goal.title,
      detail: formatGoalChange(goal, amount, formatter),
    })),
    workouts: joinWorkouts(records.workoutSessions.filter(isOfDay), records.exercises)
      .filter(isWorkoutDone)
      .map((workout) => ({
        title: getWorkoutTitle(workout),
        detail: formatter.formatCount(countCompletedSets(workout.exercises), 'set'),
        loggedAt: workout.startedAt,
      })),
    attendance: records.subjects.flatMap((subject) =>
      records.attendanceMarks
        .filter((mark) => mark.subjectId === subject.id && isOfDay(mark))
        .map(({ status }) => ({ title: subject.name, detail: MARK_STATUS_LABELS[status] })),
    ),
    assignments: records.assignments
      .filter(({ doneDate }) => doneDate === date)
      .map(({ title, doneAt }) => ({ title, detail: 'Finished', loggedAt: doneAt })),
    mood: records.moodEntries
      .filter(isOfDay)
      .map(({ mood, note, loggedAt }) => ({ title: MOOD_LABELS[mood], detail: note, loggedAt })),
  };
  return trackers.flatMap((tracker) =>
    itemsByTracker[tracker].map((item, index) => ({ ...item, tracker, id: `${tracker}-${index}` })),
  );
}
