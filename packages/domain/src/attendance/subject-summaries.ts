import { groupBy, sumBy } from '../arrays';
import type { StoredRecord } from '../collections';
import { listDates, type DateRange, type LocalDate } from '../dates';
import {
  countMarks,
  getExclusionReason,
  sumCounts,
  type AttendanceCounts,
} from './attendance-counts';
import type { AttendanceRecords } from './attendance-records';
import { calculateTermForecast, type TermForecast } from './bunk-calculator';
import type { AttendanceMark } from './schemas';
import { listUnmarkedClasses } from './timetable';

type MarkRecords = Omit<AttendanceRecords, 'slots'>;

export interface SubjectCounts {
  subject: StoredRecord<'subjects'>;
  counts: AttendanceCounts;
}

export interface AttendancePeriodSummary {
  counts: AttendanceCounts;
  days: { date: LocalDate; counts: AttendanceCounts }[];
  /** Only the subjects that had a class. */
  subjects: SubjectCounts[];
}

/** The present and absent marks of `subjects`, without those on a holiday or within the starting counts. */
function listCountedMarks({ subjects, marks, holidays }: MarkRecords): AttendanceMark[] {
  const subjectById = new Map(subjects.map((subject) => [subject.id, subject]));
  return marks.filter(({ subjectId, date, status }) => {
    const subject = subjectById.get(subjectId);
    return subject && status !== 'cancelled' && !getExclusionReason(date, subject, holidays);
  });
}

/** Includes the starting counts. `records.marks` must hold every mark of `subject`. */
export function countSubjectAttendance(
  subject: StoredRecord<'subjects'>,
  records: MarkRecords,
): AttendanceCounts {
  const markCounts = countMarks(listCountedMarks({ ...records, subjects: [subject] }));
  return subject.startingCounts ? sumCounts([subject.startingCounts, markCounts]) : markCounts;
}

export function listSubjectCounts(records: MarkRecords): SubjectCounts[] {
  return records.subjects.map((subject) => ({
    subject,
    counts: countSubjectAttendance(subject, records),
  }));
}

/** Undefined unless `subject` is active, has a timetable, and its term ends on `today` or later. */
export function forecastSubjectTerm(
  { subject, counts }: SubjectCounts,
  records: AttendanceRecords,
  today: LocalDate,
): TermForecast | undefined {
  const { termEndDate, archivedDate, requiredPercent } = subject;
  const slots = records.slots.filter((slot) => slot.subjectId === subject.id);
  if (!termEndDate || termEndDate < today || archivedDate || slots.length === 0) return undefined;
  const remainingClasses = listUnmarkedClasses(
    { ...records, slots },
    { startDate: today, endDate: termEndDate },
  );
  return calculateTermForecast(
    counts,
    requiredPercent,
    sumBy(remainingClasses, ({ classCount }) => classCount),
  );
}

/** `records.marks` must be those of `range`. Starting counts have no dates, so they are in no period. */
export function summarizeAttendancePeriod(
  records: MarkRecords,
  range: DateRange,
): AttendancePeriodSummary {
  const marks = listCountedMarks(records);
  const marksByDate = groupBy(marks, (mark) => mark.date);
  const marksBySubjectId = groupBy(marks, (mark) => mark.subjectId);
  return {
    counts: countMarks(marks),
    days: listDates(range).map((date) => ({
      date,
      counts: countMarks(marksByDate.get(date) ?? []),
    })),
    subjects: records.subjects.flatMap((subject) => {
      const subjectMarks = marksBySubjectId.get(subject.id);
      return subjectMarks ? [{ subject, counts: countMarks(subjectMarks) }] : [];
    }),
  };
}
