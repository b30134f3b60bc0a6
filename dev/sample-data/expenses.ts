import {
  addDays,
  addMonths,
  getMonthRange,
  getTrailingRange,
  isDateInRange,
} from '@all-one/domain/dates';
import {
  buildBudgetId,
  listOccurrenceDates,
  type Budget,
  type ExpenseCategory,
  type RecurringExpense,
} from '@all-one/domain/expenses';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import type { SampleContext } from './sample-context';

const HOME_CURRENCY = 'USD';
const TRIP_CURRENCY = 'EUR';

interface SamplePurchase {
  note?: string;
  category: ExpenseCategory;
  dailyProbability: number;
  amountRangeMinor: [number, number];
}

const PURCHASES: SamplePurchase[] = [
  { note: 'Coffee', category: 'food', dailyProbability: 0.8, amountRangeMinor: [280, 480] },
  { note: 'Bus', category: 'transport', dailyProbability: 0.75, amountRangeMinor: [250, 250] },
  { note: 'Lunch', category: 'food', dailyProbability: 0.7, amountRangeMinor: [650, 1250] },
  { category: 'food', dailyProbability: 0.5, amountRangeMinor: [120, 400] },
  { note: 'Groceries', category: 'food', dailyProbability: 0.3, amountRangeMinor: [1200, 3800] },
  { note: 'Printing', category: 'education', dailyProbability: 0.2, amountRangeMinor: [80, 400] },
  { note: 'Books', category: 'education', dailyProbability: 0.05, amountRangeMinor: [1400, 4500] },
  { note: 'Taxi', category: 'transport', dailyProbability: 0.07, amountRangeMinor: [900, 2200] },
  { note: 'Clothes', category: 'shopping', dailyProbability: 0.06, amountRangeMinor: [1800, 9000] },
  { note: 'Household', category: 'shopping', dailyProbability: 0.1, amountRangeMinor: [400, 2000] },
  { note: 'Pharmacy', category: 'health', dailyProbability: 0.06, amountRangeMinor: [500, 2400] },
  { note: 'Cinema', category: 'fun', dailyProbability: 0.1, amountRangeMinor: [1100, 1900] },
  { note: 'Night out', category: 'fun', dailyProbability: 0.08, amountRangeMinor: [1800, 5500] },
  { note: 'Laundry', category: 'other', dailyProbability: 0.14, amountRangeMinor: [450, 450] },
];

const RECURRING_EXPENSES: Omit<RecurringExpense, 'currency' | 'startDate'>[] = [
  { note: 'Electricity', category: 'bills', frequency: 'monthly', amountMinor: 7400 },
  { note: 'Phone plan', category: 'bills', frequency: 'monthly', amountMinor: 2999 },
  { note: 'Yoga class', category: 'health', frequency: 'weekly', amountMinor: 1200 },
  { note: 'Home insurance', category: 'bills', frequency: 'yearly', amountMinor: 14_500 },
];

function generatePurchases({ today, dates, random }: SampleContext): Write[] {
  const tripRange = getTrailingRange(addDays(getMonthRange(today).startDate, -10), 3);
  return dates.flatMap((date) =>
    PURCHASES.filter((purchase) => random.nextBoolean(purchase.dailyProbability)).map(
      ({ note, category, amountRangeMinor }) =>
        buildSetWrite('expenses', random.nextUuid(), {
          date,
          note,
          category,
          amountMinor: Math.round(random.nextInteger(...amountRangeMinor) / 5) * 5,
          currency: isDateInRange(date, tripRange) ? TRIP_CURRENCY : HOME_CURRENCY,
        }),
    ),
  );
}

function generateRecurringExpenses({ today, dates, random }: SampleContext): Write[] {
  return RECURRING_EXPENSES.flatMap((fields, index) => {
    const startDate = addDays(addMonths(getMonthRange(dates[0] ?? today).startDate, 1), index * 2);
    const recurringExpenseId = random.nextUuid();
    const { frequency, ...details } = { ...fields, currency: HOME_CURRENCY };
    const recurringExpense = { ...details, frequency, startDate };
    return [
      buildSetWrite('recurringExpenses', recurringExpenseId, recurringExpense),
      ...listOccurrenceDates(recurringExpense, { startDate, endDate: today }).map((date) =>
        buildSetWrite('expenses', `${recurringExpenseId}_${date}`, {
          ...details,
          date,
          recurringExpenseId,
        }),
      ),
    ];
  });
}

function generateBudgets({ today, dates }: SampleContext): Write[] {
  const startDate = getMonthRange(addMonths(today, -3)).startDate;
  const budgets: Omit<Budget, 'currency'>[] = [
    { startDate: getMonthRange(dates[0] ?? today).startDate, amountMinor: 115_000 },
    { startDate, amountMinor: 130_000 },
    { startDate, amountMinor: 60_000, category: 'food' },
    { startDate, amountMinor: 12_000, category: 'fun' },
  ];
  return budgets
    .map((fields) => ({ ...fields, currency: HOME_CURRENCY }))
    .map((budget) => buildSetWrite('budgets', buildBudgetId(budget), budget));
}

/** About 4 records a day. */
export function generateExpenseHistory(context: SampleContext): Write[] {
  return [
    ...generatePurchases(context),
    ...generateRecurringExpenses(context),
    ...generateBudgets(context),
  ];
}
