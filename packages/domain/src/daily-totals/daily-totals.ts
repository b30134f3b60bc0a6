import { groupBy } from '../arrays';
import { summarizeAttendancePeriod } from '../attendance';
import type { StoredRecord } from '../collections';
import { listDates, type DateRange, type LocalDate } from '../dates';
import type { Expense } from '../expenses';
import { buildHabitHistories, listHabitDays } from '../habits';
import type { MoodEntry } from '../mood';
import { selectLargestStepCounts } from '../steps';
import { listWaterDays, type WaterSettings } from '../water';
import { joinWorkouts, isWorkoutDone } from '../workouts';

type TrackerCollection =
  | 'assignments'
  | 'attendanceMarks'
  | 'exercises'
  | 'expenses'
  | 'habitChanges'
  | 'habitChecks'
  | 'habits'
  | 'holidays'
  | 'moodEntries'
  | 'stepDays'
  | 'subjects'
  | 'waterEntries'
  | 'workoutSessions';

/** The trackers' records of one date range, with the records that they refer to. */
export type TrackerRecords = { [Name in TrackerCollection]: StoredRecord<Name>[] };

/** One day across the trackers, counted by each tracker's own rules. */
export interface DailyTotals {
  date: LocalDate;
  stepCount: number;
  /** In the display unit. */
  waterVolume: number;
  isWaterGoalMet: boolean;
  workoutCount: number;
  doneHabitIds: string[];
  missedHabitCount: number;
  presentClassCount: number;
  totalClassCount: number;
  doneAssignmentCount: number;
  dueAssignmentCount: number;
  expenses: Expense[];
  moodEntries: MoodEntry[];
}

export function listDailyTotals(
  records: TrackerRecords,
  range: DateRange,
  { today, waterSettings }: { today: LocalDate; waterSettings: WaterSettings },
): DailyTotals[] {
  const stepCounts = selectLargestStepCounts(records.stepDays);
  const waterDays = listWaterDays(records.waterEntries, range, waterSettings);
  const attendanceDays = summarizeAttendancePeriod(
    { ...records, marks: records.attendanceMarks },
    range,
  ).days;
  const habits = buildHabitHistories(records.habits, records.habitChanges, records.habitChecks).map(
    (history) => ({ id: history.habit.id, days: listHabitDays(history, range, today) }),
  );
  const doneWorkouts = joinWorkouts(records.workoutSessions, records.exercises).filter(
    isWorkoutDone,
  );
  const workoutsByDate = groupBy(doneWorkouts, (workout) => workout.date);
  const assignmentsByDoneDate = groupBy(records.assignments, (assignment) => assignment.doneDate);
  const assignmentsByDueDate = groupBy(records.assignments, (assignment) => assignment.dueDate);
  const expensesByDate = groupBy(records.expenses, (expense) => expense.date);
  const moodEntriesByDate = groupBy(records.moodEntries, (entry) => entry.date);

  return listDates(range).map((date, dayIndex) => ({
    date,
    stepCount: stepCounts.get(date)?.stepCount ?? 0,
    waterVolume: waterDays[dayIndex]?.volume ?? 0,
    isWaterGoalMet: waterDays[dayIndex]?.isGoalMet ?? false,
    workoutCount: workoutsByDate.get(date)?.length ?? 0,
    doneHabitIds: habits
      .filter(({ days }) => days[dayIndex]?.status === 'done')
      .map(({ id }) => id),
    missedHabitCount: habits.filter(({ days }) => days[dayIndex]?.status === 'missed').length,
    presentClassCount: attendanceDays[dayIndex]?.counts.presentCount ?? 0,
    totalClassCount: attendanceDays[dayIndex]?.counts.totalCount ?? 0,
    doneAssignmentCount: assignmentsByDoneDate.get(date)?.length ?? 0,
    dueAssignmentCount: assignmentsByDueDate.get(date)?.length ?? 0,
    expenses: expensesByDate.get(date) ?? [],
    moodEntries: moodEntriesByDate.get(date) ?? [],
  }));
}
