import { expect, it, vi } from 'vitest';
import { toLocalDate } from './local-time';
import { getPeriod, getTrailingRange, getWeekRange, shiftPeriod } from './period';

it.each([
  { weekStart: 0, startDate: '2026-03-01', endDate: '2026-03-07' },
  { weekStart: 1, startDate: '2026-03-02', endDate: '2026-03-08' },
  { weekStart: 6, startDate: '2026-02-28', endDate: '2026-03-06' },
])(
  'starts the week of Monday 03-02 on $startDate when weekStart is $weekStart',
  ({ weekStart, ...expected }) => {
    expect(getWeekRange('2026-03-02', weekStart)).toEqual(expected);
  },
);

it('shifts a 31-day month back to the whole of February', () => {
  expect(shiftPeriod(getPeriod('month', '2028-03-31', 1), -1)).toMatchObject({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it('covers 03-24 to 03-30 at 00:30 on the day after the daylight-saving change', () => {
  vi.stubEnv('TZ', 'Europe/Amsterdam');

  expect(getTrailingRange(toLocalDate(new Date('2026-03-30T00:30')), 7)).toEqual({
    startDate: '2026-03-24',
    endDate: '2026-03-30',
  });
});
