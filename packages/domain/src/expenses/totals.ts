import { groupBy, sumBy } from '../arrays';
import {
  addMonths,
  countDaysInRange,
  getElapsedRange,
  getMonthRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { CurrencyCode } from '../money';
import type { Expense, ExpenseCategory } from './schemas';

export interface CategoryTotal {
  category: ExpenseCategory;
  amountMinor: number;
}

export interface DatedTotal {
  date: LocalDate;
  amountMinor: number;
}

/** Expenses in other currencies are left out, here and in every total below. */
export function sumExpenses(expenses: readonly Expense[], currency: CurrencyCode): number {
  return sumBy(expenses, (expense) => (expense.currency === currency ? expense.amountMinor : 0));
}

/** The currencies of `expenses`: `preferredCurrency` first, then by code. */
export function listSpentCurrencies(
  expenses: readonly Expense[],
  preferredCurrency: CurrencyCode,
): CurrencyCode[] {
  const currencies = [...new Set(expenses.map((expense) => expense.currency))].sort();
  return [
    ...currencies.filter((currency) => currency === preferredCurrency),
    ...currencies.filter((currency) => currency !== preferredCurrency),
  ];
}

/** Divides by the elapsed days of `range`, today included. */
export function calculateDailyAverage(
  totalMinor: number,
  range: DateRange,
  today: LocalDate,
): number {
  return Math.round(totalMinor / Math.max(1, countDaysInRange(getElapsedRange(range, today))));
}

/** The largest first, without the categories that have no expense. */
export function listCategoryTotals(
  expenses: readonly Expense[],
  currency: CurrencyCode,
): CategoryTotal[] {
  const expensesByCategory = groupBy(expenses, (expense) => expense.category);
  return Array.from(expensesByCategory, ([category, items]) => ({
    category,
    amountMinor: sumExpenses(items, currency),
  }))
    .filter((total) => total.amountMinor > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
}

export function listDailySpending(
  expenses: readonly Expense[],
  range: DateRange,
  currency: CurrencyCode,
): DatedTotal[] {
  const expensesByDate = groupBy(expenses, (expense) => expense.date);
  return listDates(range).map((date) => ({
    date,
    amountMinor: sumExpenses(expensesByDate.get(date) ?? [], currency),
  }));
}

/** The `monthCount` whole months that end with the month of `date`. */
export function getTrailingMonthsRange(date: LocalDate, monthCount: number): DateRange {
  const { startDate, endDate } = getMonthRange(date);
  return { startDate: addMonths(startDate, 1 - monthCount), endDate };
}

/** One total per month of `range`, dated on its first day. `range` must start on the first day of a month. */
export function listMonthlyTotals(
  expenses: readonly Expense[],
  range: DateRange,
  currency: CurrencyCode,
): DatedTotal[] {
  const expensesByMonth = groupBy(expenses, (expense) => `${expense.date.slice(0, 7)}-01`);
  const totals: DatedTotal[] = [];
  for (let date = range.startDate; date <= range.endDate; date = addMonths(date, 1)) {
    totals.push({ date, amountMinor: sumExpenses(expensesByMonth.get(date) ?? [], currency) });
  }
  return totals;
}
