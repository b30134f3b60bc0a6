import { countDaysBetween, type DateRange, type LocalDate } from '../dates';
import { calculateProgressPercent } from '../numbers';
import type { Assignment } from './schemas';

export const ASSIGNMENT_STATUSES = ['pending', 'done', 'overdue'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];
export type AssignmentCounts = Record<AssignmentStatus | 'total', number>;
export type DueGroup = 'thisWeek' | 'nextWeek' | 'later';

export function getAssignmentStatus(assignment: Assignment, today: LocalDate): AssignmentStatus {
  if (assignment.doneAt) return 'done';
  return assignment.dueDate < today ? 'overdue' : 'pending';
}

export function isDoneLate({ doneDate, dueDate }: Assignment): boolean {
  return doneDate !== undefined && doneDate > dueDate;
}

/** `assignments` may omit done ones, provided that `totalCount` includes them. */
export function countAssignments(
  assignments: readonly Assignment[],
  today: LocalDate,
  totalCount: number = assignments.length,
): AssignmentCounts {
  const statuses = assignments.map((assignment) => getAssignmentStatus(assignment, today));
  const pending = statuses.filter((status) => status === 'pending').length;
  const overdue = statuses.filter((status) => status === 'overdue').length;
  return { pending, overdue, done: Math.max(0, totalCount - pending - overdue), total: totalCount };
}

/** Null when there are no assignments. */
export function calculateCompletionPercent({ done, total }: AssignmentCounts): number | null {
  return total === 0 ? null : calculateProgressPercent(done, total);
}

export function getDueGroup(dueDate: LocalDate, currentWeek: DateRange): DueGroup {
  if (dueDate <= currentWeek.endDate) return 'thisWeek';
  return countDaysBetween(currentWeek.endDate, dueDate) <= 7 ? 'nextWeek' : 'later';
}
