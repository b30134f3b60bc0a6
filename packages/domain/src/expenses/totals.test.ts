import { expect, it } from 'vitest';
import { getMonthRange } from '../dates';
import {
  calculateDailyAverage,
  getTrailingMonthsRange,
  listCategoryTotals,
  listMonthlyTotals,
  listSpentCurrencies,
} from './totals';

it.each([
  { today: '2026-02-01', expected: 2800 },
  { today: '2026-02-03', expected: 933 },
  { today: '2026-03-15', expected: 100 },
])('averages 2800 spent in February as $expected on $today', ({ today, expected }) => {
  expect(calculateDailyAverage(2800, getMonthRange('2026-02-01'), today)).toBe(expected);
});

it('totals the categories of one currency, largest first', () => {
  const expenses = [
    { category: 'food', amountMinor: 100, currency: 'USD' },
    { category: 'bills', amountMinor: 200, currency: 'USD' },
    { category: 'food', amountMinor: 900, currency: 'JPY' },
    { category: 'fun', amountMinor: 900, currency: 'JPY' },
  ];

  expect(listCategoryTotals(expenses, 'USD')).toEqual([
    { category: 'bills', amountMinor: 200 },
    { category: 'food', amountMinor: 100 },
  ]);
});

it('lists preferredCurrency before the other spent currencies', () => {
  const expenses = [{ currency: 'JPY' }, { currency: 'USD' }, { currency: 'EUR' }];

  expect(listSpentCurrencies(expenses, 'USD')).toEqual(['USD', 'EUR', 'JPY']);
});

it('totals each month across a year end, empty months included', () => {
  const expenses = [
    { date: '2026-12-31', amountMinor: 100, currency: 'USD' },
    { date: '2027-01-01', amountMinor: 200, currency: 'USD' },
  ];

  expect(listMonthlyTotals(expenses, getTrailingMonthsRange('2027-01-31', 3), 'USD')).toEqual([
    { date: '2026-11-01', amountMinor: 0 },
    { date: '2026-12-01', amountMinor: 100 },
    { date: '2027-01-01', amountMinor: 200 },
  ]);
});
