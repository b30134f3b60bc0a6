import { describe, expect, it } from 'vitest';
import { calculateBudgetPace, calculateBudgetUsage, findBudget } from './budgets';

describe('findBudget', () => {
  const budgets = [
    { startDate: '2026-02-01', amountMinor: 100 },
    { startDate: '2026-03-01', amountMinor: 30, category: 'food' },
    { startDate: '2026-04-01', amountMinor: 200 },
    { startDate: '2026-06-01' },
  ];

  it.each([
    { date: '2026-01-31', expected: undefined },
    { date: '2026-03-31', expected: 100 },
    { date: '2026-04-01', expected: 200 },
    { date: '2026-07-01', expected: undefined },
  ])('returns $expected on $date', ({ date, expected }) => {
    expect(findBudget(budgets, date)?.amountMinor).toBe(expected);
  });

  it('keeps a category limit after the overall budget is removed', () => {
    expect(findBudget(budgets, '2026-07-01', 'food').amountMinor).toBe(30);
  });
});

describe('calculateBudgetUsage', () => {
  it.each([
    { spentMinor: 99_999, usedPercent: 99, isOverBudget: false },
    { spentMinor: 100_000, usedPercent: 100, isOverBudget: false },
    { spentMinor: 100_001, usedPercent: 101, isOverBudget: true },
  ])('returns $usedPercent% for $spentMinor of 100000', (expected) => {
    const usage = calculateBudgetUsage({ amountMinor: 100_000, currency: 'USD' }, [
      { amountMinor: expected.spentMinor, currency: 'USD' },
    ]);

    expect(usage).toMatchObject(expected);
  });

  it("counts only a limit's category and currency", () => {
    const expenses = [
      { amountMinor: 1, category: 'food', currency: 'USD' },
      { amountMinor: 2, category: 'food', currency: 'EUR' },
      { amountMinor: 4, category: 'fun', currency: 'USD' },
    ];

    expect(
      calculateBudgetUsage({ amountMinor: 100, category: 'food', currency: 'USD' }, expenses)
        .spentMinor,
    ).toBe(1);
  });
});

describe('calculateBudgetPace', () => {
  it('divides the remainder over the days left, today included', () => {
    expect(calculateBudgetPace(69_600, '2027-01-14')).toEqual({
      dailyAllowanceMinor: 3866,
      remainingDayCount: 18,
      elapsedFraction: 14 / 31,
    });
  });

  it('allows 0 a day when over budget', () => {
    expect(calculateBudgetPace(-500, '2027-01-14').dailyAllowanceMinor).toBe(0);
  });
});
