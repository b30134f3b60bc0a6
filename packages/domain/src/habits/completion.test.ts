import { describe, expect, it } from 'vitest';
import { getWeekRange } from '../dates';
import {
  calculateCompletion,
  calculateWeekdayCompletions,
  isHabitDue,
  summarizeHabitsToday,
} from './completion';
import { WEEKDAYS_SCHEDULE } from './schedules';
import { buildDoneChecks, buildHistory, buildWeeklySchedule } from '../../test/habit-histories';

// 2026-03-02 is a Monday.
function calculateWeek(history, today, weekStart = 1) {
  return calculateCompletion([history], getWeekRange(today, weekStart), { today, weekStart });
}

describe('calculateCompletion', () => {
  it('ignores a check on an unscheduled day', () => {
    const history = buildHistory({
      schedule: WEEKDAYS_SCHEDULE,
      checks: buildDoneChecks('2026-03-06', '2026-03-07'),
    });

    expect(calculateWeek(history, '2026-03-08')).toEqual({ doneCount: 1, requiredCount: 5 });
  });

  it('does not require a skipped day', () => {
    const history = buildHistory({ checks: { '2026-03-02': 'skipped' } });

    expect(calculateWeek(history, '2026-03-03').requiredCount).toBe(6);
  });

  it('does not require the days before startDate', () => {
    expect(
      calculateWeek(buildHistory({ startDate: '2026-03-07' }), '2026-03-07').requiredCount,
    ).toBe(2);
  });

  it('caps doneCount at timesPerWeek', () => {
    const history = buildHistory({
      schedule: buildWeeklySchedule(1),
      checks: buildDoneChecks('2026-03-02', '2026-03-03'),
    });

    expect(calculateWeek(history, '2026-03-03')).toEqual({ doneCount: 1, requiredCount: 1 });
  });
});

describe('isHabitDue on Saturday 2026-03-07', () => {
  it.each([
    ['unchecked', true, {}],
    ['checked', false, { checks: { '2026-03-07': 'done' } }],
    ['skipped', false, { checks: { '2026-03-07': 'skipped' } }],
    ['archived', false, { isArchived: true }],
    ['scheduled on weekdays', false, { schedule: WEEKDAYS_SCHEDULE }],
    [
      'below its minimum',
      true,
      { target: { comparison: 'atLeast', amount: 2 }, checks: { '2026-03-07': 1.5 } },
    ],
    [
      'above its maximum',
      false,
      { target: { comparison: 'atMost', amount: 2 }, checks: { '2026-03-07': 3 } },
    ],
    [
      'short of timesPerWeek',
      true,
      { schedule: buildWeeklySchedule(2), checks: { '2026-03-02': 'done' } },
    ],
    [
      'at timesPerWeek',
      false,
      { schedule: buildWeeklySchedule(1), checks: { '2026-03-02': 'done' } },
    ],
  ])('for a habit that is %s returns %s', (_, expected, fields) => {
    expect(isHabitDue(buildHistory(fields), '2026-03-07', 1)).toBe(expected);
  });
});

it('counts a habit above its maximum as required but not due', () => {
  const history = buildHistory({
    target: { comparison: 'atMost', amount: 2 },
    checks: { '2026-03-02': 3 },
  });

  expect(summarizeHabitsToday([history], { today: '2026-03-02', weekStart: 1 })).toEqual({
    doneCount: 0,
    dueCount: 0,
    requiredCount: 1,
  });
});

it('leaves an open today out of the completion of its weekday', () => {
  const history = buildHistory({ startDate: '2026-03-02', checks: buildDoneChecks('2026-03-09') });

  const [monday] = calculateWeekdayCompletions(history, { today: '2026-03-16', weekStart: 1 });

  expect(monday).toEqual({ weekday: 1, doneCount: 1, requiredCount: 2 });
});
