import type { StoredRecord } from '../collections';

/** The input of the attendance rules. They ignore a slot or mark whose subject is not in `subjects`. */
export interface AttendanceRecords {
  subjects: readonly StoredRecord<'subjects'>[];
  slots: readonly StoredRecord<'timetableSlots'>[];
  marks: readonly StoredRecord<'attendanceMarks'>[];
  holidays: readonly StoredRecord<'holidays'>[];
}
