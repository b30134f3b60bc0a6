import { countDaysInRange, getElapsedRange, getMonthRange, type LocalDate } from '../dates';
import { calculateProgressPercent } from '../numbers';
import type { Budget, Expense, ExpenseCategory } from './schemas';
import { sumExpenses } from './totals';

export type ActiveBudget = Budget & { amountMinor: number };

export interface BudgetUsage {
  budget: ActiveBudget;
  spentMinor: number;
  /** Negative when over budget. */
  remainingMinor: number;
  /** 100 only when `spentMinor` equals the budget exactly. */
  usedPercent: number;
  isOverBudget: boolean;
}

export interface BudgetPace {
  /** From 0 to 1: the share of the month that has elapsed, today included. */
  elapsedFraction: number;
  /** Includes today. */
  remainingDayCount: number;
  /** Rounded down, so that spending it every day stays within the budget. */
  dailyAllowanceMinor: number;
}

export function buildBudgetId({ startDate, category }: Budget): string {
  return `${startDate.slice(0, 7)}_${category ?? 'total'}`;
}

/** The overall budget, or that of `category`, for the month of `date`. `budgets` must ascend by `startDate`. */
export function findBudget(
  budgets: readonly Budget[],
  date: LocalDate,
  category?: ExpenseCategory,
): ActiveBudget | undefined {
  const budget = budgets.findLast(
    (candidate) => candidate.category === category && candidate.startDate <= date,
  );
  return budget?.amountMinor === undefined
    ? undefined
    : { ...budget, amountMinor: budget.amountMinor };
}

export function calculateBudgetUsage(
  budget: ActiveBudget,
  expensesOfMonth: readonly Expense[],
): BudgetUsage {
  const { amountMinor, currency, category } = budget;
  const spentMinor = sumExpenses(
    expensesOfMonth.filter((expense) => !category || expense.category === category),
    currency,
  );
  const isOverBudget = spentMinor > amountMinor;
  const usedPercent = isOverBudget
    ? Math.max(101, Math.round((spentMinor * 100) / amountMinor))
    : calculateProgressPercent(spentMinor, amountMinor);
  return {
    budget,
    spentMinor,
    remainingMinor: amountMinor - spentMinor,
    usedPercent,
    isOverBudget,
  };
}

export function calculateBudgetPace(remainingMinor: number, today: LocalDate): BudgetPace {
  const month = getMonthRange(today);
  const remainingDayCount = countDaysInRange({ startDate: today, endDate: month.endDate });
  return {
    elapsedFraction: countDaysInRange(getElapsedRange(month, today)) / countDaysInRange(month),
    remainingDayCount,
    dailyAllowanceMinor: Math.floor(Math.max(0, remainingMinor) / remainingDayCount),
  };
}
