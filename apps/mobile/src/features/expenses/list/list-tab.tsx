import type { Period } from '@all-one/domain/dates';
import {
  calculateBudgetPace,
  calculateDailyAverage,
  listDailySpending,
  sumExpenses,
  type BudgetUsage,
  type Expense,
} from '@all-one/domain/expenses';
import { toMajorUnits } from '@all-one/domain/money';
import { formatCompactNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { useRecords } from '../../../services';
import {
  Card,
  DailyBarChart,
  EmptyState,
  FilterChips,
  PeriodSelector,
  Stat,
  StatRow,
  useFormatter,
  type PeriodControl,
} from '../../../ui';
import { HeadlineAmount } from '../headline-amount';
import { CategoryCard } from '../reports/category-card';
import { useCurrencyChoice, useExpenseMonth, useTotalFormatter } from '../use-expenses';
import { ExpenseList } from './expense-list';

function DailyAllowance({
  usage: { budget, remainingMinor, isOverBudget },
}: {
  usage: BudgetUsage;
}): ReactNode {
  const { formatAmount, today } = useFormatter();
  if (isOverBudget)
    return (
      <Stat
        align="flex-end"
        color="error"
        value={formatAmount(-remainingMinor, budget.currency)}
        label="over budget"
      />
    );
  const { dailyAllowanceMinor } = calculateBudgetPace(remainingMinor, today);
  return (
    <Stat
      align="flex-end"
      color="accent"
      value={formatAmount(dailyAllowanceMinor, budget.currency)}
      label="left per day"
    />
  );
}

function TodayCard(): ReactNode {
  const { today } = useFormatter();
  const formatTotal = useTotalFormatter();
  const month = useExpenseMonth(today);
  return (
    <Card>
      <HeadlineAmount
        label="Spent today"
        value={
          month ? formatTotal(month.expenses.filter((expense) => expense.date === today)) : ' '
        }
      >
        {month?.usage && <DailyAllowance usage={month.usage} />}
      </HeadlineAmount>
    </Card>
  );
}

function PeriodChart({
  period,
  expenses,
}: {
  period: Period;
  expenses: readonly Expense[];
}): ReactNode {
  const { formatAmount, locale, today } = useFormatter();
  const currencyChoice = useCurrencyChoice(expenses);
  const currency = currencyChoice.value;
  const totalMinor = sumExpenses(expenses, currency);
  return (
    <>
      {currencyChoice.options.length > 1 && <FilterChips {...currencyChoice} />}
      {period.unit === 'day' ? (
        <CategoryCard expenses={expenses} currency={currency} period={period} />
      ) : (
        <Card>
          <StatRow>
            <Stat value={formatAmount(totalMinor, currency)} label="total" />
            <Stat
              align="flex-end"
              value={formatAmount(calculateDailyAverage(totalMinor, period, today), currency)}
              label="daily average"
            />
          </StatRow>
          <DailyBarChart
            accessibilityLabel="Spending per day"
            days={listDailySpending(expenses, period, currency).map(({ date, amountMinor }) => ({
              date,
              value: amountMinor,
            }))}
            formatValue={(amountMinor) => formatAmount(amountMinor, currency)}
            formatTick={(amountMinor) =>
              formatCompactNumber(toMajorUnits(amountMinor, currency), locale)
            }
          />
        </Card>
      )}
    </>
  );
}

export function ListTab({ periodControl }: { periodControl: PeriodControl }): ReactNode {
  const { period } = periodControl;
  const expenses = useRecords('expenses', { dateRange: period, order: 'descending' });
  return (
    <ExpenseList
      expenses={expenses}
      header={
        <>
          <TodayCard />
          <PeriodSelector control={periodControl} />
          {expenses && expenses.length > 0 && <PeriodChart period={period} expenses={expenses} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={`No expenses ${period.unit === 'day' ? 'on this day' : `this ${period.unit}`}`}
          message="Tap Add expense to record what you spend."
        />
      }
    />
  );
}
