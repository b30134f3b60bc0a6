import { expect, it } from 'vitest';
import { getPeriod } from '../dates';
import { getReviewRanges } from './review';

it.each([
  { today: '2027-03-10', startDate: '2027-02-01', endDate: '2027-02-10' },
  { today: '2027-03-30', startDate: '2027-01-30', endDate: '2027-02-28' },
  { today: '2027-04-01', startDate: '2027-02-01', endDate: '2027-02-28' },
])('compares March with $startDate to $endDate on $today', ({ today, ...expected }) => {
  expect(getReviewRanges(getPeriod('month', '2027-03-01', 1), today).previous).toEqual(expected);
});
