import { listUnmarkedClasses, type AttendanceRecords, type TimetabledClass } from '../attendance';
import type { StoredRecord } from '../collections';
import { addDays, toInstant, type LocalDate } from '../dates';
import { isHabitDue, type HabitCalendar, type HabitHistory } from '../habits';

export type UpNextItem = { id: string } & (
  | { tracker: 'attendance'; timetabledClass: TimetabledClass }
  | { tracker: 'assignments'; assignment: StoredRecord<'assignments'> }
  | { tracker: 'habits'; habit: HabitHistory['habit'] }
);

export interface UpNextRecords {
  attendance: AttendanceRecords;
  /** Earliest due date first. */
  unfinishedAssignments: readonly StoredRecord<'assignments'>[];
  habitHistories: readonly HabitHistory[];
}

// Overdue assignments come last, so that an abandoned one does not displace what can still be on time.
function listDueAssignments(
  assignments: UpNextRecords['unfinishedAssignments'],
  today: LocalDate,
): StoredRecord<'assignments'>[] {
  const tomorrow = addDays(today, 1);
  return [
    ...assignments.filter(({ dueDate }) => dueDate === today || dueDate === tomorrow),
    ...assignments.filter(({ dueDate }) => dueDate < today).reverse(),
  ];
}

/** Today's unmarked classes that have started, the assignments due by tomorrow, and today's open habits. */
export function listUpNextItems(
  { attendance, unfinishedAssignments, habitHistories }: UpNextRecords,
  now: Date,
  { today, weekStart }: HabitCalendar,
): UpNextItem[] {
  return [
    ...listUnmarkedClasses(attendance, { startDate: today, endDate: today })
      .filter(({ date, startTime }) => toInstant(date, startTime) <= now)
      .map((timetabledClass): UpNextItem => ({
        id: timetabledClass.id,
        tracker: 'attendance',
        timetabledClass,
      })),
    ...listDueAssignments(unfinishedAssignments, today).map((assignment): UpNextItem => ({
      id: assignment.id,
      tracker: 'assignments',
      assignment,
    })),
    ...habitHistories
      .filter((history) => isHabitDue(history, today, weekStart))
      .map(({ habit }): UpNextItem => ({ id: habit.id, tracker: 'habits', habit })),
  ];
}

/** Selects the first item of each tracker before any second one. `items` are grouped by tracker, and keep their order. */
export function selectUpNextItems(items: readonly UpNextItem[], maxCount: number): UpNextItem[] {
  const firstItems = items.filter((item, index) => item.tracker !== items[index - 1]?.tracker);
  const selectedItems = [...new Set([...firstItems, ...items])].slice(0, maxCount);
  return items.filter((item) => selectedItems.includes(item));
}
