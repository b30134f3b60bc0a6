import { getMonthRange, type DateRange, type LocalDate } from '@all-one/domain/dates';
import {
  calculateBudgetUsage,
  findBudget,
  listSpentCurrencies,
  sumExpenses,
  type Budget,
  type BudgetUsage,
  type Expense,
} from '@all-one/domain/expenses';
import type { CurrencyCode } from '@all-one/domain/money';
import { useState } from 'react';
import { useProfile, useRecords } from '../../services';
import { useFormatter, type SingleChoiceProps } from '../../ui';

export interface ExpenseMonth {
  range: DateRange;
  expenses: Expense[];
  budgets: Budget[];
  /** Of the overall budget, when one applies. */
  usage: BudgetUsage | undefined;
}

export function useExpenseMonth(date: LocalDate): ExpenseMonth | undefined {
  const range = getMonthRange(date);
  const budgets = useRecords('budgets');
  const expenses = useRecords('expenses', { dateRange: range });
  if (!budgets || !expenses) return undefined;
  const budget = findBudget(budgets, date);
  return { range, expenses, budgets, usage: budget && calculateBudgetUsage(budget, expenses) };
}

/** Returns a function that formats one total per currency: "$12.00 + €3.50". */
export function useTotalFormatter(): (expenses: readonly Expense[]) => string {
  const { formatAmount } = useFormatter();
  const profile = useProfile();
  return (expenses) => {
    if (expenses.length === 0) return formatAmount(0, profile.currency);
    return listSpentCurrencies(expenses, profile.currency)
      .map((currency) => formatAmount(sumExpenses(expenses, currency), currency))
      .join(' + ');
  };
}

/** Selects which of the currencies of `expenses` a chart shows. */
export function useCurrencyChoice(expenses: readonly Expense[]): SingleChoiceProps<CurrencyCode> {
  const { formatAmount } = useFormatter();
  const profile = useProfile();
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const currencies = listSpentCurrencies(expenses, profile.currency);
  return {
    options: currencies.map((currency) => ({
      value: currency,
      label: formatAmount(sumExpenses(expenses, currency), currency),
    })),
    value:
      currencies.find((currency) => currency === selectedCurrency) ??
      currencies[0] ??
      profile.currency,
    onChange: setSelectedCurrency,
  };
}
