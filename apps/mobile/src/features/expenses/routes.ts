import type { StoredRecord } from '@all-one/domain/collections';
import type { LocalDate, Period } from '@all-one/domain/dates';
import type { ExpenseCategory } from '@all-one/domain/expenses';
import type { CurrencyCode } from '@all-one/domain/money';

export type ExpenseRoutes = {
  Expenses: undefined;
  AddExpense: { date?: LocalDate; isRecurring?: boolean } | undefined;
  EditExpense: { expense: StoredRecord<'expenses'> };
  CategoryExpenses: { category: ExpenseCategory; currency: CurrencyCode; period: Period };
  SearchExpenses: undefined;
  RecurringExpenses: undefined;
  EditRecurringExpense: { recurringExpense: StoredRecord<'recurringExpenses'> };
};
