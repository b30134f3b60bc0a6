import { describe, expect, it } from 'vitest';
import { buildMark, buildRecords, buildSlot, buildSubject } from '../../test/attendance-builders';
import {
  countSubjectAttendance,
  forecastSubjectTerm,
  summarizeAttendancePeriod,
} from './subject-summaries';

describe('countSubjectAttendance', () => {
  it('weights each mark by classCount', () => {
    const marks = [buildMark({ classCount: 3 }), buildMark({ status: 'absent', classCount: 2 })];

    expect(countSubjectAttendance(buildSubject(), buildRecords({ marks }))).toEqual({
      presentCount: 3,
      totalCount: 5,
    });
  });

  it.each([
    ['a cancelled class', { marks: [buildMark({ status: 'cancelled' })] }],
    ['a mark of another subject', { marks: [buildMark({ subjectId: 'art' })] }],
    [
      'a mark on a holiday',
      {
        marks: [buildMark({ date: '2027-01-04' })],
        holidays: [{ startDate: '2027-01-04', endDate: '2027-01-04' }],
      },
    ],
  ])('ignores %s', (_, fields) => {
    expect(countSubjectAttendance(buildSubject(), buildRecords(fields)).totalCount).toBe(0);
  });

  it('adds only the marks after asOfDate to the starting counts', () => {
    const subject = buildSubject({
      startingCounts: { asOfDate: '2027-01-04', presentCount: 8, totalCount: 10 },
    });
    const marks = [buildMark({ date: '2027-01-04' }), buildMark({ date: '2027-01-05' })];

    expect(countSubjectAttendance(subject, buildRecords({ marks }))).toEqual({
      presentCount: 9,
      totalCount: 11,
    });
  });
});

describe('forecastSubjectTerm', () => {
  function forecastTerm({ termEndDate, today, ...fields }) {
    const subject = buildSubject({ termEndDate });
    const records = buildRecords({ subjects: [subject], slots: [buildSlot()], ...fields });
    return forecastSubjectTerm(
      { subject, counts: { presentCount: 9, totalCount: 10 } },
      records,
      today,
    );
  }

  it.each([
    { marks: [], expected: 2 },
    { marks: [buildMark({ date: '2027-01-04', startTime: '09:00' })], expected: 1 },
  ])('counts $expected remaining classes with $marks.length marks today', ({ marks, expected }) => {
    expect(
      forecastTerm({ today: '2027-01-04', termEndDate: '2027-01-11', marks }).remainingClassCount,
    ).toBe(expected);
  });

  it('returns undefined without a timetable', () => {
    expect(
      forecastTerm({ today: '2027-01-04', termEndDate: '2027-01-11', slots: [] }),
    ).toBeUndefined();
  });
});

describe('summarizeAttendancePeriod', () => {
  it('ignores a mark whose subject is deleted', () => {
    const marks = [
      buildMark({ date: '2027-01-04' }),
      buildMark({ date: '2027-01-04', subjectId: 'deleted' }),
    ];

    expect(
      summarizeAttendancePeriod(buildRecords({ marks }), {
        startDate: '2027-01-04',
        endDate: '2027-01-10',
      }).counts.totalCount,
    ).toBe(1);
  });
});
