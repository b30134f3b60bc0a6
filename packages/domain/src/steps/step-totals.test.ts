import { describe, expect, it } from 'vitest';
import { calculateStepStreak, listStepTotals, summarizeStepTotals } from './step-totals';

const GOAL_OF_8000 = { currentValue: 8000, changes: [] };
const RANGE = { startDate: '2027-01-13', endDate: '2027-01-14' };

function buildCount(date, stepCount, source = 'sensor') {
  return { date, stepCount, source };
}

describe('listStepTotals', () => {
  it("takes a day's largest count and its source", () => {
    const counts = [
      buildCount('2027-01-13', 3000),
      buildCount('2027-01-13', 5000, 'healthConnect'),
      buildCount('2027-01-13', 200),
    ];

    expect(listStepTotals(counts, RANGE, GOAL_OF_8000)[0]).toMatchObject({
      stepCount: 5000,
      source: 'healthConnect',
      remainingStepCount: 3000,
    });
  });

  it('compares each day with the goal that it had', () => {
    const counts = [buildCount('2027-01-13', 8000), buildCount('2027-01-14', 8000)];
    const goalHistory = {
      currentValue: 12_000,
      changes: [{ date: '2027-01-14', previousValue: 8000 }],
    };

    expect(listStepTotals(counts, RANGE, goalHistory)).toMatchObject([
      { isGoalMet: true },
      { isGoalMet: false },
    ]);
  });
});

describe('summarizeStepTotals', () => {
  it('excludes a day without a count from the average', () => {
    const totals = listStepTotals([buildCount('2027-01-13', 9000)], RANGE, GOAL_OF_8000);

    expect(summarizeStepTotals(totals)).toEqual({
      totalStepCount: 9000,
      averageStepCount: 9000,
      goalMetDayCount: 1,
    });
  });
});

describe('calculateStepStreak', () => {
  it.each([
    { todayCount: 7999, expected: 1 },
    { todayCount: 8000, expected: 2 },
  ])('returns $expected with $todayCount steps today', ({ todayCount, expected }) => {
    const counts = [
      buildCount('2027-01-11', 9000),
      buildCount('2027-01-13', 9000),
      buildCount('2027-01-14', todayCount),
    ];

    expect(calculateStepStreak(counts, '2027-01-14', GOAL_OF_8000)).toBe(expected);
  });
});
