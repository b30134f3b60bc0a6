import { describe, expect, it, vi } from 'vitest';
import { stubHermesDateParser } from '../../test/hermes-date';
import { addMonths, countDaysBetween, getWeekday, isLocalDate, listDates } from './local-date';

describe.each([
  'Pacific/Kiritimati',
  'Europe/Amsterdam',
  'America/Santiago',
  'America/Los_Angeles',
])('in %s', (timeZone) => {
  it('counts 365 days across both daylight-saving changes', () => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysBetween('2026-01-01', '2027-01-01')).toBe(365);
  });

  it('lists each day of a year once', () => {
    vi.stubEnv('TZ', timeZone);

    expect(new Set(listDates({ startDate: '2026-01-01', endDate: '2026-12-31' })).size).toBe(365);
  });

  it('returns Sunday for 2026-03-01', () => {
    vi.stubEnv('TZ', timeZone);

    expect(getWeekday('2026-03-01')).toBe(0);
  });

  it('clamps 01-31 plus one month to 02-28', () => {
    vi.stubEnv('TZ', timeZone);

    expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
  });
});

describe('isLocalDate', () => {
  it('accepts a leap day', () => {
    expect(isLocalDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-1', '0001-01-01', '2027-01-01T00:00:00Z', ''])(
    'rejects "%s"',
    (text) => {
      expect(isLocalDate(text)).toBe(false);
    },
  );

  it.each(['2027-13-01', '2027-00-15', '2027-01-32'])('rejects %s when Date accepts it', (text) => {
    stubHermesDateParser();

    expect(isLocalDate(text)).toBe(false);
  });
});
