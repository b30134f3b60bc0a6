import { describe, expect, it, vi } from 'vitest';
import { toLocalDate } from '../dates';
import {
  calculateCompletionPercent,
  countAssignments,
  getAssignmentStatus,
  getDueGroup,
  isDoneLate,
} from './assignment-status';

describe('getAssignmentStatus', () => {
  it.each([
    [{ dueDate: '2027-01-14' }, 'pending'],
    [{ dueDate: '2027-01-13' }, 'overdue'],
    [{ dueDate: '2027-01-13', doneAt: '2027-01-14T10:00:00.000Z' }, 'done'],
  ])('maps %o to %s on 2027-01-14', (assignment, expected) => {
    expect(getAssignmentStatus(assignment, '2027-01-14')).toBe(expected);
  });

  it.each([
    ['America/Los_Angeles', '2026-03-08', '2026-03-09T07:00Z'],
    ['America/Los_Angeles', '2026-11-01', '2026-11-02T08:00Z'],
    ['Europe/Amsterdam', '2026-03-29', '2026-03-29T22:00Z'],
    ['Pacific/Auckland', '2026-04-05', '2026-04-05T12:00Z'],
  ])(
    'becomes overdue at local midnight in %s after the daylight-saving change on %s',
    (timeZone, dueDate, midnight) => {
      vi.stubEnv('TZ', timeZone);
      const midnightMs = Date.parse(midnight);

      expect(getAssignmentStatus({ dueDate }, toLocalDate(new Date(midnightMs - 1)))).toBe(
        'pending',
      );
      expect(getAssignmentStatus({ dueDate }, toLocalDate(new Date(midnightMs)))).toBe('overdue');
    },
  );
});

it('derives the done count from totalCount', () => {
  expect(
    countAssignments([{ dueDate: '2027-01-13' }, { dueDate: '2027-01-14' }], '2027-01-14', 5),
  ).toEqual({ pending: 1, overdue: 1, done: 3, total: 5 });
});

it.each([
  [9, 15, 60],
  [999, 1000, 99],
  [0, 0, null],
])('calculates %i done of %i as %s percent', (done, total, expected) => {
  expect(calculateCompletionPercent({ done, total })).toBe(expected);
});

it.each([
  ['2027-01-14', false],
  ['2027-01-15', true],
])('maps doneDate %s to isDoneLate %s for dueDate 2027-01-14', (doneDate, expected) => {
  expect(isDoneLate({ dueDate: '2027-01-14', doneDate })).toBe(expected);
});

it.each([
  ['2027-01-17', 'thisWeek'],
  ['2027-01-18', 'nextWeek'],
  ['2027-01-24', 'nextWeek'],
  ['2027-01-25', 'later'],
])('groups dueDate %s under %s', (dueDate, expected) => {
  expect(getDueGroup(dueDate, { startDate: '2027-01-11', endDate: '2027-01-17' })).toBe(expected);
});
