import type { LocalDate } from '@all-one/domain/dates';
import {
  findBudget,
  getTrailingMonthsRange,
  listMonthlyTotals,
  type Budget,
} from '@all-one/domain/expenses';
import { toMajorUnits, type CurrencyCode } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useRecords } from '../../../services';
import { BarChart, Card, useFormatter, type ChartBar } from '../../../ui';

interface MonthlyTotalsCardProps {
  /** The first day of the last month in the chart. */
  lastMonthDate: LocalDate;
  currency: CurrencyCode;
  budgets: readonly Budget[];
}

export function MonthlyTotalsCard({
  lastMonthDate,
  currency,
  budgets,
}: MonthlyTotalsCardProps): ReactNode {
  const { formatAmount, formatDate } = useFormatter();
  const range = getTrailingMonthsRange(lastMonthDate, 12);
  const expenses = useRecords('expenses', { dateRange: range, where: { currency } });
  if (!expenses?.length) return null;

  const bars = listMonthlyTotals(expenses, range, currency).map(
    ({ date, amountMinor }): ChartBar => {
      const budget = findBudget(budgets, date);
      return {
        value: toMajorUnits(amountMinor, currency),
        goalValue:
          budget?.currency === currency ? toMajorUnits(budget.amountMinor, currency) : undefined,
        color: date === lastMonthDate ? 'accent' : 'accentMuted',
        axisLabel: formatDate(date, 'narrowMonth'),
        description: `${formatDate(date, 'monthYear')}: ${formatAmount(amountMinor, currency)}`,
      };
    },
  );
  return (
    <Card
      title="Last 12 months"
      trailingText={`${currency} · to ${formatDate(lastMonthDate, 'monthYear')}`}
    >
      <BarChart accessibilityLabel="Spending per month" bars={bars} />
    </Card>
  );
}
