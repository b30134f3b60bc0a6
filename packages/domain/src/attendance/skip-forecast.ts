import { groupBy, sumBy } from '../arrays';
import type { LocalDate } from '../dates';
import type { AttendanceCounts } from './attendance-counts';
import type { AttendanceRecords } from './attendance-records';
import { isBelowTarget } from './bunk-calculator';
import { countSubjectAttendance, type SubjectCounts } from './subject-summaries';
import { listUnmarkedClasses } from './timetable';

export interface SubjectSkipForecast extends SubjectCounts {
  skippedClassCount: number;
  resultingCounts: AttendanceCounts;
  canSkip: boolean;
}

export interface SkipForecast {
  kind: 'noClasses' | 'canSkip' | 'cannotSkip';
  subjects: SubjectSkipForecast[];
}

/** The effect on the current counts of missing every unmarked class on `date`. */
export function forecastSkippedDay(records: AttendanceRecords, date: LocalDate): SkipForecast {
  const classes = listUnmarkedClasses(records, { startDate: date, endDate: date });
  if (classes.length === 0) return { kind: 'noClasses', subjects: [] };

  const classesBySubjectId = groupBy(classes, ({ subjectId }) => subjectId);
  const subjects = records.subjects.flatMap((subject) => {
    const subjectClasses = classesBySubjectId.get(subject.id);
    if (!subjectClasses) return [];
    const skippedClassCount = sumBy(subjectClasses, ({ classCount }) => classCount);
    const counts = countSubjectAttendance(subject, records);
    const resultingCounts = { ...counts, totalCount: counts.totalCount + skippedClassCount };
    const canSkip = !isBelowTarget(resultingCounts, subject.requiredPercent);
    return [{ subject, counts, skippedClassCount, resultingCounts, canSkip }];
  });
  return { kind: subjects.every(({ canSkip }) => canSkip) ? 'canSkip' : 'cannotSkip', subjects };
}
