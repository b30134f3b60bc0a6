import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDays } from '../dates';
import { getNextOccurrenceDate, listOccurrenceDates } from './recurrence';
import { FREQUENCIES } from './schemas';

describe.each(['America/Santiago', 'Europe/Amsterdam', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => vi.stubEnv('TZ', timeZone));
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    { frequency: 'monthly', expected: ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30'] },
    { frequency: 'monthly', expected: ['2026-08-06', '2026-09-06', '2026-10-06', '2026-11-06'] },
    { frequency: 'weekly', expected: ['2026-03-22', '2026-03-29', '2026-04-05', '2026-04-12'] },
    {
      frequency: 'yearly',
      expected: ['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
    },
  ])('repeats $frequency from $expected.0', ({ frequency, expected }) => {
    const [startDate] = expected;

    expect(
      listOccurrenceDates({ frequency, startDate }, { startDate, endDate: expected.at(-1) }),
    ).toEqual(expected);
  });
});

it('lists nothing before startDate', () => {
  expect(
    listOccurrenceDates(
      { frequency: 'weekly', startDate: '2026-05-01' },
      { startDate: '2026-01-01', endDate: '2026-04-30' },
    ),
  ).toEqual([]);
});

it('returns the occurrence after today when one falls on today', () => {
  expect(
    getNextOccurrenceDate({ frequency: 'monthly', startDate: '2016-01-31' }, '2026-02-28'),
  ).toBe('2026-03-31');
});

it('lists the same dates in two runs as in one', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES),
      fc.nat(400),
      fc.nat(1000),
      fc.nat(1000),
      (frequency, startOffset, firstDayCount, secondDayCount) => {
        const startDate = addDays('2024-01-01', startOffset);
        const splitDate = addDays(startDate, firstDayCount);
        const endDate = addDays(splitDate, secondDayCount);
        const listDates = (range) => listOccurrenceDates({ frequency, startDate }, range);

        expect([
          ...listDates({ startDate, endDate: splitDate }),
          ...listDates({ startDate: addDays(splitDate, 1), endDate }),
        ]).toEqual(listDates({ startDate, endDate }));
      },
    ),
  );
});
