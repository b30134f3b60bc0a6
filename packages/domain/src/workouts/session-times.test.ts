import { expect, it } from 'vitest';
import { isWorkoutInProgress, moveSessionStart } from './session-times';

it.each([
  { session: { startedAt: '2027-01-13T23:30:00Z' }, expected: true },
  { session: { startedAt: '2027-01-13T18:00:00Z' }, expected: false },
  {
    session: { startedAt: '2027-01-13T23:30:00Z', finishedAt: '2027-01-14T00:05:00Z' },
    expected: false,
  },
  { session: {}, expected: false },
])('isWorkoutInProgress returns $expected at 00:10 for $session', ({ session, expected }) => {
  expect(isWorkoutInProgress(session, new Date('2027-01-14T00:10:00Z'))).toBe(expected);
});

it('keeps the duration when the start moves', () => {
  const session = { startedAt: '2027-01-14T18:00:00.000Z', finishedAt: '2027-01-14T18:50:00.000Z' };

  expect(moveSessionStart(session, new Date('2027-01-12T07:00:00Z')).finishedAt).toBe(
    '2027-01-12T07:50:00.000Z',
  );
});
