import { calculateDailyAverage, sumExpenses } from '@all-one/domain/expenses';
import type { CurrencyCode } from '@all-one/domain/money';
import { useState, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import {
  Button,
  Card,
  FilterChips,
  ScrollContent,
  Stat,
  useFormatter,
  type PeriodControl,
} from '../../../ui';
import { BudgetProgress } from '../budget/budget-progress';
import { BudgetSheet } from '../budget/budget-sheet';
import { HeadlineAmount } from '../headline-amount';
import { MonthPicker } from '../month-picker';
import { useCurrencyChoice, useExpenseMonth, type ExpenseMonth } from '../use-expenses';
import { CategoryCard } from './category-card';
import { MonthlyTotalsCard } from './monthly-totals-card';

function MonthSummaryCard({
  month,
  currency,
}: {
  month: ExpenseMonth;
  currency: CurrencyCode;
}): ReactNode {
  const { formatAmount, today } = useFormatter();
  const [isBudgetSheetOpen, setIsBudgetSheetOpen] = useState(false);
  const totalMinor = sumExpenses(month.expenses, currency);
  // A budget's currency has no report of its own until something is spent in it.
  const showsBudget = month.usage?.budget.currency === currency || month.usage?.spentMinor === 0;
  return (
    <Card>
      <HeadlineAmount label="Total spent" value={formatAmount(totalMinor, currency)}>
        <Stat
          align="flex-end"
          value={formatAmount(calculateDailyAverage(totalMinor, month.range, today), currency)}
          label="daily average"
        />
      </HeadlineAmount>
      {month.usage && showsBudget && (
        <>
          <Divider />
          <BudgetProgress usage={month.usage} monthRange={month.range} />
        </>
      )}
      {!month.usage && <Button label="Set a budget" onPress={() => setIsBudgetSheetOpen(true)} />}
      {isBudgetSheetOpen && (
        <BudgetSheet month={month} onClose={() => setIsBudgetSheetOpen(false)} />
      )}
    </Card>
  );
}

export function ReportsTab({ monthControl }: { monthControl: PeriodControl }): ReactNode {
  const { period } = monthControl;
  const month = useExpenseMonth(period.startDate);
  const currencyChoice = useCurrencyChoice(month?.expenses ?? []);
  const currency = currencyChoice.value;
  return (
    <ScrollContent>
      <MonthPicker control={monthControl} />
      {currencyChoice.options.length > 1 && <FilterChips {...currencyChoice} />}
      {month && (
        <>
          <MonthSummaryCard month={month} currency={currency} />
          <CategoryCard expenses={month.expenses} currency={currency} period={period} />
          <MonthlyTotalsCard
            lastMonthDate={period.startDate}
            currency={currency}
            budgets={month.budgets}
          />
        </>
      )}
    </ScrollContent>
  );
}
