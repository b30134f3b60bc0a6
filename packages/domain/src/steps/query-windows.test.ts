import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { planQueryWindows } from './query-windows';

const HOUR_MS = 3_600_000;

function planInZone(timeZone, lastWindow, time) {
  vi.stubEnv('TZ', timeZone);
  return planQueryWindows(lastWindow, new Date(time));
}

function buildWindow(date, startTime, endTime) {
  return { date, startTimeMs: Date.parse(startTime), endTimeMs: Date.parse(endTime) };
}

it('covers 10 days on the first query', () => {
  const windows = planInZone('UTC', null, '2027-01-14T12:00Z');

  expect(windows).toHaveLength(10);
  expect(windows.at(-1)).toEqual(
    buildWindow('2027-01-14', '2027-01-14T00:00Z', '2027-01-14T12:00Z'),
  );
});

it('covers 10 days when lastWindow is older', () => {
  const lastWindow = buildWindow('2026-06-01', '2026-06-01T00:00Z', '2026-06-01T12:00Z');

  expect(planInZone('UTC', lastWindow, '2027-01-14T12:00Z')).toHaveLength(10);
});

it('ignores a lastWindow that ends in the future', () => {
  const lastWindow = buildWindow('2030-01-01', '2030-01-01T00:00Z', '2030-01-01T12:00Z');

  expect(planInZone('UTC', lastWindow, '2027-01-14T12:00Z').at(-1).date).toBe('2027-01-14');
});

it('gives the day on which daylight saving starts 23 hours', () => {
  const window = planInZone('Europe/Amsterdam', null, '2026-03-30T00:30+02:00').at(-2);

  expect(window).toEqual(
    buildWindow('2026-03-29', '2026-03-29T00:00+01:00', '2026-03-30T00:00+02:00'),
  );
});

it('starts the next day where the last query ended after a flight east', () => {
  const lastWindow = buildWindow('2027-01-14', '2027-01-14T00:00+01:00', '2027-01-14T20:00+01:00');

  expect(planInZone('Asia/Singapore', lastWindow, '2027-01-15T16:00+08:00')).toEqual([
    lastWindow,
    buildWindow('2027-01-15', '2027-01-14T20:00+01:00', '2027-01-15T16:00+08:00'),
  ]);
});

it('extends the later date after a flight west to the previous date', () => {
  const lastWindow = buildWindow('2027-04-12', '2027-04-12T00:00+08:00', '2027-04-12T01:00+08:00');

  expect(planInZone('America/Los_Angeles', lastWindow, '2027-04-11T23:00-07:00')).toEqual([
    buildWindow('2027-04-12', '2027-04-12T00:00+08:00', '2027-04-11T23:00-07:00'),
  ]);
});

it('continues lastWindow without a gap or an overlap across any time-zone change', () => {
  const timeZone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kolkata',
    'Europe/Amsterdam',
    'America/Santiago',
    'Pacific/Pago_Pago',
  );
  const time = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      timeZone,
      timeZone,
      time,
      fc.nat(120),
      (firstZone, secondZone, firstTime, hourCount) => {
        const lastWindow = planInZone(firstZone, null, firstTime).at(-1);
        const secondTimeMs = firstTime.getTime() + hourCount * HOUR_MS;

        const windows = planInZone(secondZone, lastWindow, secondTimeMs);

        const startTimes = windows.map((window) => window.startTimeMs);
        const endTimes = windows.map((window) => window.endTimeMs);
        expect([...startTimes, secondTimeMs]).toEqual([lastWindow.startTimeMs, ...endTimes]);
        expect([lastWindow.endTimeMs, ...endTimes]).toEqual(
          [lastWindow.endTimeMs, ...endTimes].sort((a, b) => a - b),
        );
      },
    ),
  );
});
