import { expect, it } from 'vitest';
import { formatDuration } from './format-duration';

it.each([
  [5, '0:05'],
  [75, '1:15'],
  [3675, '1:01:15'],
])('formats %i s as %s', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});
