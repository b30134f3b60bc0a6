import { expect, it } from 'vitest';
import { getPeriod } from '../dates';
import { getReviewRanges, listReviewRows } from './review';

const EMPTY_DAY = {
  stepCount: 0,
  waterVolume: 0,
  workoutCount: 0,
  doneHabitIds: [],
  presentClassCount: 0,
  totalClassCount: 0,
  doneAssignmentCount: 0,
  expenses: [],
  moodEntries: [],
};

it.each([
  { today: '2027-03-10', startDate: '2027-02-01', endDate: '2027-02-10' },
  { today: '2027-03-30', startDate: '2027-01-30', endDate: '2027-02-28' },
  { today: '2027-04-01', startDate: '2027-02-01', endDate: '2027-02-28' },
])('compares March with $startDate to $endDate on $today', ({ today, ...expected }) => {
  expect(getReviewRanges(getPeriod('month', '2027-03-01', 1), today).previous).toEqual(expected);
});

it.each([
  { tracker: 'steps', totals: { stepCount: 9000 }, value: 9000, previousValue: null },
  { tracker: 'water', totals: { waterVolume: 1500 }, value: 1500, previousValue: null },
  { tracker: 'workouts', totals: { workoutCount: 2 }, value: 2, previousValue: 0 },
  { tracker: 'habits', totals: { doneHabitIds: ['read', 'run'] }, value: 2, previousValue: 0 },
  { tracker: 'assignments', totals: { doneAssignmentCount: 3 }, value: 3, previousValue: 0 },
  {
    tracker: 'attendance',
    totals: { presentClassCount: 3, totalClassCount: 4 },
    value: 75,
    previousValue: null,
  },
  {
    tracker: 'mood',
    totals: { moodEntries: [{ mood: 'great' }, { mood: 'sad' }] },
    value: 50,
    previousValue: null,
  },
])(
  'lists only $tracker, as $value, for one logged day and one empty day',
  ({ totals, ...expected }) => {
    const days = [
      { ...EMPTY_DAY, ...totals, date: '2027-01-11' },
      { ...EMPTY_DAY, date: '2027-01-12' },
    ];
    const ranges = getReviewRanges(getPeriod('week', '2027-01-12', 1), '2027-01-12');

    expect(listReviewRows(days, [], ranges)).toEqual([expected]);
  },
);
