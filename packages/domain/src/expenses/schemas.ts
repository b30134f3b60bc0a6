import { object, string, type InferType } from 'yup';
import {
  amountMinorSchema,
  currencySchema,
  localDateSchema,
  noteSchema,
  recordIdSchema,
  type CollectionDefinitions,
} from '../validation';

export const EXPENSE_CATEGORIES = [
  'food',
  'transport',
  'shopping',
  'bills',
  'health',
  'education',
  'fun',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const expenseCategorySchema = string().oneOf(EXPENSE_CATEGORIES);

/** The fields that a recurring expense copies to each occurrence. */
const expenseDetailsSchema = object({
  amountMinor: amountMinorSchema.required(),
  currency: currencySchema.required(),
  category: expenseCategorySchema.required(),
  note: noteSchema,
});
export type ExpenseDetails = InferType<typeof expenseDetailsSchema>;

const expenseSchema = expenseDetailsSchema.shape({
  date: localDateSchema.required(),
  recurringExpenseId: recordIdSchema,
});
export type Expense = InferType<typeof expenseSchema>;

const recurringExpenseSchema = expenseDetailsSchema.shape({
  frequency: string().oneOf(FREQUENCIES).required(),
  /** The first occurrence of the current schedule. */
  startDate: localDateSchema.required(),
});
export type RecurringExpense = InferType<typeof recurringExpenseSchema>;

/** Applies to every month from `startDate` until a later budget with the same `category` replaces it. */
const budgetSchema = object({
  /** The first day of a month. */
  startDate: localDateSchema.required(),
  /** Absent for the overall budget. */
  category: expenseCategorySchema,
  /** Absent when the user removed the budget from this month on. */
  amountMinor: amountMinorSchema,
  currency: currencySchema.required(),
});
export type Budget = InferType<typeof budgetSchema>;

export const expenseCollections = {
  expenses: { schema: expenseSchema, dateField: 'date', parentField: 'recurringExpenseId' },
  recurringExpenses: { schema: recurringExpenseSchema },
  budgets: { schema: budgetSchema, dateField: 'startDate' },
} satisfies CollectionDefinitions;
