import { expect, it } from 'vitest';
import {
  collectPatternResults,
  simulateUser,
} from '../../../../dev/pattern-simulation/simulate-user';
import { getWeekday } from '../dates';
import { findPatterns } from './patterns';

const NOTHING_LOGGED = {
  waterVolume: 0,
  workoutCount: 0,
  doneHabitIds: [],
  totalClassCount: 0,
  expenses: [],
  moodEntries: [],
};

function getResult(days, outcome, condition) {
  return collectPatternResults(days).find(
    ({ question }) => question.outcome === outcome && question.condition === condition,
  );
}

it('finds a 45-point difference in mood on workout days', () => {
  expect(getResult(simulateUser(1, 0.45), 'mood', 'workouts').status).toBe('found');
});

it('shows a pattern to at most 5% of 200 users with no real link', () => {
  const resultsByUser = Array.from({ length: 200 }, (_, index) =>
    collectPatternResults(simulateUser(index + 1, 0)),
  );

  expect(
    resultsByUser.filter((results) => results.some(({ status }) => status === 'found')).length,
  ).toBeLessThanOrEqual(10);
});

it('does not report two trackers that only share the weekend', () => {
  const days = simulateUser(1, 0).map((day) => {
    const isWeekend = [0, 6].includes(getWeekday(day.date));
    return {
      ...day,
      workoutCount: Number(isWeekend),
      moodEntries: [{ date: day.date, mood: isWeekend ? 'great' : 'sad' }],
    };
  });

  expect(getResult(days, 'mood', 'workouts').status).toBe('not_found');
});

it('has insufficient data after four weeks', () => {
  expect(getResult(simulateUser(1, 0.45).slice(0, 28), 'mood', 'workouts').status).toBe(
    'insufficient_data',
  );
});

it('does not count a day with nothing logged as a day without a workout', () => {
  const days = simulateUser(1, 0).map((day, index) => ({
    ...day,
    ...NOTHING_LOGGED,
    dueAssignmentCount: 1,
    workoutCount: index % 2,
  }));

  expect(getResult(days, 'workouts', 'assignments').table).toMatchObject({
    conditionDayCount: 91,
    conditionOutcomeCount: 91,
  });
});

it('does not count a day without water entries as a day with little water', () => {
  const days = simulateUser(1, 0).map((day) => ({ ...day, waterVolume: 0 }));

  expect(getResult(days, 'mood', 'water').table).toMatchObject({
    conditionDayCount: 0,
    otherDayCount: 0,
  });
});

it('yields at least once per 100 of the 5,999 permutations of a finding', () => {
  expect([...findPatterns(simulateUser(1, 0.45))].length).toBeGreaterThanOrEqual(60);
});

it("compares attendance with the previous day's mood", () => {
  const days = simulateUser(1, 0).map((day, index, allDays) => ({
    ...day,
    totalClassCount: 1,
    presentClassCount: Number(allDays[index - 1]?.moodEntries[0]?.mood === 'good'),
  }));

  expect(getResult(days, 'attendance', 'mood')).toMatchObject({
    status: 'found',
    table: { otherOutcomeCount: 0 },
  });
});

it('does not count a recurring expense as a day of spending', () => {
  const days = simulateUser(1, 0).map((day) => ({
    ...day,
    expenses: day.expenses.map((expense) => ({ ...expense, recurringExpenseId: 'rent' })),
  }));

  expect(getResult(days, 'expenses', 'mood').table).toMatchObject({
    conditionDayCount: 0,
    otherDayCount: 0,
  });
});
