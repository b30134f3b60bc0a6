import { describe, expect, it, vi } from 'vitest';
import { buildMark, buildRecords, buildSlot, buildSubject } from '../../test/attendance-builders';
import { findCurrentClass, listPastUnmarkedClasses, listTimetabledClasses } from './timetable';

const TWO_MONDAYS = { startDate: '2027-01-04', endDate: '2027-01-11' };
const ONE_MONDAY = { startDate: '2027-01-04', endDate: '2027-01-04' };

function listClassDates(fields, range) {
  return listTimetabledClasses(buildRecords(fields), range).map(({ date }) => date);
}

describe('listTimetabledClasses', () => {
  it('returns the times and a deterministic id', () => {
    const slots = [buildSlot({ startTime: '14:00', endTime: '16:00', classCount: 2 })];

    expect(listTimetabledClasses(buildRecords({ slots }), ONE_MONDAY)).toMatchObject([
      { id: 'physics_2027-01-04_14:00', startTime: '14:00', endTime: '16:00', classCount: 2 },
    ]);
  });

  it.each([
    ['before the slot starts', { slots: [buildSlot({ startDate: '2027-01-05' })] }, ['2027-01-11']],
    ['after the slot ends', { slots: [buildSlot({ endDate: '2027-01-04' })] }, ['2027-01-04']],
    [
      'after the term ends',
      { subjects: [buildSubject({ termEndDate: '2027-01-04' })] },
      ['2027-01-04'],
    ],
    [
      'on a holiday',
      { holidays: [{ startDate: '2026-12-21', endDate: '2027-01-04' }] },
      ['2027-01-11'],
    ],
    [
      'that are cancelled',
      { marks: [buildMark({ date: '2027-01-04', startTime: '09:00', status: 'cancelled' })] },
      ['2027-01-11'],
    ],
    [
      'within the starting counts',
      { subjects: [buildSubject({ startingCounts: { asOfDate: '2027-01-04' } })] },
      ['2027-01-11'],
    ],
    ['of an archived subject', { subjects: [buildSubject({ archivedDate: '2027-01-20' })] }, []],
    ['of a deleted subject', { subjects: [] }, []],
  ])('omits classes %s', (_, fields, expected) => {
    expect(listClassDates({ slots: [buildSlot()], ...fields }, TWO_MONDAYS)).toEqual(expected);
  });

  it('returns one class for duplicate slots', () => {
    expect(listClassDates({ slots: [buildSlot(), buildSlot()] }, ONE_MONDAY)).toHaveLength(1);
  });

  it.each([undefined, '08:00'])(
    'assigns an unmatched mark with startTime %s to one class',
    (startTime) => {
      const mark = buildMark({ date: '2027-01-04', startTime });
      const slots = [buildSlot({ startTime: '14:00' }), buildSlot({ startTime: '09:00' })];

      expect(
        listTimetabledClasses(buildRecords({ slots, marks: [mark] }), ONE_MONDAY),
      ).toMatchObject([
        { startTime: '09:00', mark },
        { startTime: '14:00', mark: undefined },
      ]);
    },
  );

  it.each([
    ['America/Los_Angeles', ['2026-03-01', '2026-03-08', '2026-03-15']],
    ['America/Los_Angeles', ['2026-10-25', '2026-11-01', '2026-11-08']],
    ['Europe/Amsterdam', ['2026-03-22', '2026-03-29', '2026-04-05']],
    ['Pacific/Auckland', ['2026-03-29', '2026-04-05', '2026-04-12']],
  ])('lists every Sunday across a daylight-saving change in %s', (timeZone, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(
      listClassDates(
        { slots: [buildSlot({ weekday: 0 })] },
        { startDate: expected[0], endDate: expected[2] },
      ),
    ).toEqual(expected);
  });
});

describe('listPastUnmarkedClasses', () => {
  it('omits marked classes and those of today', () => {
    const records = buildRecords({
      slots: [buildSlot({ startDate: '2027-01-04' })],
      marks: [buildMark({ date: '2027-01-04', startTime: '09:00' })],
    });

    expect(listPastUnmarkedClasses(records, '2027-01-18')).toMatchObject([{ date: '2027-01-11' }]);
  });
});

describe('findCurrentClass', () => {
  it.each([
    { time: '08:00', firstMark: undefined, expected: '09:00' },
    { time: '10:00', firstMark: { status: 'present' }, expected: '09:00' },
    { time: '15:00', firstMark: undefined, expected: '09:00' },
    { time: '15:00', firstMark: { status: 'present' }, expected: '14:00' },
  ])(
    'returns the $expected class at $time when the first mark is $firstMark',
    ({ time, firstMark, expected }) => {
      const classes = [
        { date: '2027-01-04', startTime: '09:00', mark: firstMark },
        { date: '2027-01-04', startTime: '14:00' },
      ];

      expect(findCurrentClass(classes, new Date(`2027-01-04T${time}`)).startTime).toBe(expected);
    },
  );

  it.each([
    ['America/Los_Angeles', '2026-03-08', '2026-03-08T21:00Z'],
    ['Europe/Amsterdam', '2026-03-29', '2026-03-29T12:00Z'],
  ])('starts a class at its wall-clock time in %s on %s', (timeZone, date, now) => {
    vi.stubEnv('TZ', timeZone);
    const classes = [
      { date, startTime: '09:00', mark: buildMark() },
      { date, startTime: '14:00' },
    ];

    expect(findCurrentClass(classes, new Date(now)).startTime).toBe('14:00');
  });
});
