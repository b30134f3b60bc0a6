import { expect, it } from 'vitest';
import { calculateGoalPace, listGoalValues } from './goal-pace';

/** The straight line rises by 10 a day. */
const GOAL = {
  startDate: '2027-01-01',
  deadline: '2027-01-28',
  startValue: 0,
  currentValue: 0,
  targetValue: 280,
};

it.each([
  { currentValue: 139, status: 'behind', gapAmount: 1 },
  { currentValue: 140, status: 'on_track', gapAmount: 0 },
  { currentValue: 150, status: 'on_track', gapAmount: 0 },
  { currentValue: 151, status: 'ahead', gapAmount: 1 },
])('is $status at $currentValue on day 15', ({ currentValue, ...expected }) => {
  expect(calculateGoalPace({ ...GOAL, currentValue }, '2027-01-15')).toMatchObject(expected);
});

it('is on track with no progress on the first day', () => {
  expect(calculateGoalPace(GOAL, '2027-01-01').status).toBe('on_track');
});

it('spreads the remaining 180 over the two remaining weeks', () => {
  expect(calculateGoalPace({ ...GOAL, currentValue: 100 }, '2027-01-15').weeklyAmount).toBe(90);
});

it('has no weekly amount in the last six days', () => {
  expect(calculateGoalPace(GOAL, '2027-01-23').weeklyAmount).toBeNull();
});

it('accumulates entries by date from startValue', () => {
  const entries = [
    { date: '2027-01-03', amount: 5 },
    { date: '2027-01-02', amount: 1 },
    { date: '2027-01-03', amount: -2 },
  ];

  expect(listGoalValues({ ...GOAL, startValue: 10 }, entries)).toEqual([
    { date: '2027-01-02', value: 11 },
    { date: '2027-01-03', value: 14 },
  ]);
});
