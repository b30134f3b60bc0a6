import { describe, expect, it } from 'vitest';
import { calculateGoalPercent, getGoalStatus, getGoalUnitAmount } from './goal-progress';

describe('getGoalStatus', () => {
  it.each([
    { currentValue: 9, today: '2027-03-02', expected: 'active' },
    { currentValue: 9, today: '2027-03-03', expected: 'expired' },
    { currentValue: 10, today: '2027-03-03', expected: 'achieved' },
  ])(
    'returns $expected at $currentValue of 10 on $today for deadline 03-02',
    ({ currentValue, today, expected }) => {
      expect(getGoalStatus({ currentValue, targetValue: 10, deadline: '2027-03-02' }, today)).toBe(
        expected,
      );
    },
  );
});

describe('calculateGoalPercent', () => {
  it.each([
    { startValue: 20, currentValue: 60, targetValue: 100, expected: 50 },
    { startValue: 20, currentValue: 10, targetValue: 100, expected: 0 },
    { startValue: 0, currentValue: 999, targetValue: 1000, expected: 99 },
    { startValue: 0, currentValue: 15, targetValue: 10, expected: 100 },
  ])(
    'returns $expected at $currentValue from $startValue to $targetValue',
    ({ expected, ...goal }) => {
      expect(calculateGoalPercent(goal)).toBe(expected);
    },
  );
});

describe('getGoalUnitAmount', () => {
  it.each([
    [undefined, 1],
    ['JPY', 1],
    ['USD', 100],
    ['KWD', 1000],
  ])('returns one major unit of %s as %d', (currency, expected) => {
    expect(getGoalUnitAmount({ currency })).toBe(expected);
  });
});
