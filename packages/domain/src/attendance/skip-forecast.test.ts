import { expect, it } from 'vitest';
import { buildMark, buildRecords, buildSlot, buildSubject } from '../../test/attendance-builders';
import { forecastSkippedDay } from './skip-forecast';

const MONDAY = '2027-01-04';

it('returns canSkip when the result equals requiredPercent', () => {
  const records = buildRecords({
    subjects: [buildSubject({ requiredPercent: 75 })],
    slots: [buildSlot()],
    marks: [buildMark({ classCount: 3 })],
  });

  expect(forecastSkippedDay(records, MONDAY).kind).toBe('canSkip');
});

it('sums the classes of one subject on the date', () => {
  const slots = [buildSlot({ classCount: 1 }), buildSlot({ startTime: '14:00', classCount: 2 })];
  const records = buildRecords({ slots, marks: [buildMark({ classCount: 3 })] });

  expect(forecastSkippedDay(records, MONDAY).subjects).toMatchObject([
    { resultingCounts: { presentCount: 3, totalCount: 6 } },
  ]);
});

it('returns cannotSkip when one of two subjects would be below its target', () => {
  const records = buildRecords({
    subjects: [buildSubject({ id: 'physics' }), buildSubject({ id: 'art' })],
    slots: [buildSlot({ subjectId: 'physics' }), buildSlot({ subjectId: 'art' })],
    marks: [
      buildMark({ subjectId: 'physics', classCount: 8 }),
      buildMark({ subjectId: 'art', classCount: 2 }),
    ],
  });

  expect(forecastSkippedDay(records, MONDAY)).toMatchObject({
    kind: 'cannotSkip',
    subjects: [{ canSkip: true }, { canSkip: false }],
  });
});

it('returns noClasses on a weekday without a slot', () => {
  expect(
    forecastSkippedDay(buildRecords({ slots: [buildSlot({ weekday: 2 })] }), MONDAY).kind,
  ).toBe('noClasses');
});
