import { sumBy } from '../arrays';
import { isDateInRange, type LocalDate } from '../dates';
import type { AttendanceMark, Holiday, Subject } from './schemas';

export interface AttendanceCounts {
  presentCount: number;
  totalCount: number;
}

export type ExclusionReason = 'holiday' | 'startingCounts';

export function findHoliday(date: LocalDate, holidays: readonly Holiday[]): Holiday | undefined {
  return holidays.find((holiday) => isDateInRange(date, holiday));
}

/** Why marks on `date` do not count for `subject`, or undefined when they do. */
export function getExclusionReason(
  date: LocalDate,
  subject: Subject,
  holidays: readonly Holiday[],
): ExclusionReason | undefined {
  if (subject.startingCounts && date <= subject.startingCounts.asOfDate) return 'startingCounts';
  return findHoliday(date, holidays) ? 'holiday' : undefined;
}

export function countMarks(marks: readonly AttendanceMark[]): AttendanceCounts {
  return {
    presentCount: sumBy(marks, (mark) => (mark.status === 'present' ? mark.classCount : 0)),
    totalCount: sumBy(marks, (mark) => (mark.status === 'cancelled' ? 0 : mark.classCount)),
  };
}

export function sumCounts(countsList: readonly AttendanceCounts[]): AttendanceCounts {
  return {
    presentCount: sumBy(countsList, (counts) => counts.presentCount),
    totalCount: sumBy(countsList, (counts) => counts.totalCount),
  };
}

/** Rounded down, so that it never reads as a target that is not met. Null when `totalCount` is 0. */
export function calculateAttendancePercent({
  presentCount,
  totalCount,
}: AttendanceCounts): number | null {
  return totalCount === 0 ? null : Math.floor((100 * presentCount) / totalCount);
}
