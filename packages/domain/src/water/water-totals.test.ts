import { expect, it } from 'vitest';
import { getDisplayUnit, toStoredValue } from '../units';
import {
  calculateWaterDay,
  calculateWaterStreak,
  listCumulativeVolumes,
  listWaterDays,
  summarizeWaterDays,
} from './water-totals';

const MILLILITRES = getDisplayUnit('volume', 'metric');

function buildEntry(date, volumeMl, time = '12:00') {
  return { date, volumeMl, loggedAt: `${date}T${time}:00.000Z` };
}

function buildSettings(goalMl, changes = []) {
  return { unit: MILLILITRES, goalHistory: { currentValue: goalMl, changes } };
}

it('meets a goal of 64 fl oz with 4 × 16 fl oz', () => {
  const unit = getDisplayUnit('volume', 'imperial');
  const entries = Array(4).fill(buildEntry('2027-01-14', toStoredValue(16, unit)));

  const day = calculateWaterDay('2027-01-14', entries, {
    ...buildSettings(toStoredValue(64, unit)),
    unit,
  });

  expect(day).toMatchObject({ volume: 64, goalVolume: 64, isGoalMet: true });
});

it('excludes days without an entry from the average', () => {
  const entries = [buildEntry('2027-01-11', 1000), buildEntry('2027-01-13', 2000)];

  const days = listWaterDays(
    entries,
    { startDate: '2027-01-11', endDate: '2027-01-17' },
    buildSettings(2000),
  );

  expect(summarizeWaterDays(days).averageVolume).toBe(1500);
});

it('ends the streak at a day below the goal', () => {
  const entries = [
    buildEntry('2027-01-11', 2000),
    buildEntry('2027-01-12', 1999),
    buildEntry('2027-01-13', 2000),
  ];

  expect(calculateWaterStreak(entries, '2027-01-14', buildSettings(2000))).toBe(1);
});

it.each([
  { date: '2027-01-09', expected: 1500 },
  { date: '2027-01-10', expected: 2000 },
  { date: '2027-01-12', expected: 3000 },
])('uses the goal of $expected ml that applied on $date', ({ date, expected }) => {
  const changes = [
    { date: '2027-01-10', previousValue: 1500 },
    { date: '2027-01-12', previousValue: 2000 },
  ];

  expect(calculateWaterDay(date, [], buildSettings(3000, changes)).goalVolume).toBe(expected);
});

it('orders a drink at 00:30 last when the day starts at 3:00', () => {
  const entries = [buildEntry('2027-01-14', 100, '00:30'), buildEntry('2027-01-14', 500, '09:00')];

  expect(listCumulativeVolumes(entries, MILLILITRES, 3).map(({ volume }) => volume)).toEqual([
    500, 600,
  ]);
});
