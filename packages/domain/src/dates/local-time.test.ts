import { describe, expect, it, vi } from 'vitest';
import { stubHermesDateParser } from '../../test/hermes-date';
import { isTimestamp, toInstant, toLocalDate } from './local-time';

describe('toLocalDate', () => {
  it.each([
    { timeZone: 'Europe/Amsterdam', instant: '2026-06-02T23:37:00Z', expected: '2026-06-03' },
    { timeZone: 'America/Los_Angeles', instant: '2026-06-03T01:37:00Z', expected: '2026-06-02' },
  ])('returns $expected for $instant in $timeZone', ({ timeZone, instant, expected }) => {
    vi.stubEnv('TZ', timeZone);

    expect(toLocalDate(new Date(instant))).toBe(expected);
  });

  it.each([
    { time: '03:59', expected: '2026-03-28' },
    { time: '04:00', expected: '2026-03-29' },
  ])('returns $expected at $time on a 23-hour day when dayStartHour is 4', ({ time, expected }) => {
    vi.stubEnv('TZ', 'Europe/Amsterdam');

    expect(toLocalDate(new Date(`2026-03-29T${time}`), 4)).toBe(expected);
  });
});

describe('toInstant', () => {
  it('assigns a time before dayStartHour to the next calendar day', () => {
    expect(toInstant('2027-01-14', '00:30', 3).toISOString()).toBe('2027-01-15T00:30:00.000Z');
  });
});

describe('isTimestamp', () => {
  it.each([
    '2027-01-14T09:00:00+01:00',
    '2027-02-30T09:00:00Z',
    '2027-01-14T25:00:00Z',
    '2027-01-14',
  ])('rejects %s', (text) => {
    expect(isTimestamp(text)).toBe(false);
  });

  it.each(['2027-13-14T09:00:00Z', '2027-01-14T09:60:00Z', '2027-01-14T09:00:60Z'])(
    'rejects %s when Date accepts it',
    (text) => {
      stubHermesDateParser();

      expect(isTimestamp(text)).toBe(false);
    },
  );
});
