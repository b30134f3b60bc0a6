import { calculateAxisTicks } from './axis-ticks';

it.each([
  { maxValue: 0, expected: [0, 1] },
  { maxValue: 2, expected: [0, 1, 2] },
  { maxValue: 2000, expected: [0, 1000, 2000] },
  { maxValue: 11_200, expected: [0, 4000, 8000, 12_000] },
])('returns $expected for maxValue $maxValue', ({ maxValue, expected }) => {
  expect(calculateAxisTicks(maxValue)).toEqual(expected);
});
