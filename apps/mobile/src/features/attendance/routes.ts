import type { StoredRecord } from '@all-one/domain/collections';

export type AttendanceRoutes = {
  Attendance: undefined;
  AttendanceHistory: undefined;
  AttendanceMarkForm: { subject: StoredRecord<'subjects'>; mark?: StoredRecord<'attendanceMarks'> };
  ArchivedSubjects: undefined;
  HolidayForm: { holiday: StoredRecord<'holidays'> } | undefined;
  Holidays: undefined;
  SkipForecast: undefined;
  Subject: { subjectId: string };
  SubjectForm: { subject: StoredRecord<'subjects'> } | undefined;
  Timetable: undefined;
  TimetableSlotForm: { subjectId: string; slot?: StoredRecord<'timetableSlots'> };
  UnmarkedClasses: undefined;
};
