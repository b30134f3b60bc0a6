import { expect, it } from 'vitest';
import { calculateAttendancePercent } from './attendance-counts';

it.each([
  [149, 199, 74],
  [29, 50, 58],
  [0, 0, null],
])('calculates %i of %i as %s percent', (presentCount, totalCount, expected) => {
  expect(calculateAttendancePercent({ presentCount, totalCount })).toBe(expected);
});
