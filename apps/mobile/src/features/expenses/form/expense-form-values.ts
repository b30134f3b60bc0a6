import type { LocalDate } from '@all-one/domain/dates';
import {
  expenseCategorySchema,
  FREQUENCIES,
  type ExpenseCategory,
  type ExpenseDetails,
} from '@all-one/domain/expenses';
import { formatAmountInput, parseValidAmount } from '@all-one/domain/money';
import { localDateSchema, noteSchema, toOptionalText } from '@all-one/domain/validation';
import { string, type ObjectSchema } from 'yup';
import { createAmountFormSchema, type AmountFormValues } from './amount-field';

export const REPEAT_VALUES = ['never', ...FREQUENCIES] as const;
export type RepeatValue = (typeof REPEAT_VALUES)[number];

interface DetailFormValues extends AmountFormValues {
  category: ExpenseCategory;
  note: string;
}

export interface ExpenseFormValues extends DetailFormValues {
  date: LocalDate;
  repeat: RepeatValue;
}

/** `maxDate` limits only an expense that does not repeat. */
export function createExpenseFormSchema(
  locale: string,
  maxDate: LocalDate,
): ObjectSchema<ExpenseFormValues> {
  return createAmountFormSchema(locale).shape({
    category: expenseCategorySchema.required(),
    note: noteSchema.defined(),
    repeat: string().oneOf(REPEAT_VALUES).required(),
    date: localDateSchema.required().when('repeat', {
      is: 'never',
      then: (schema) =>
        schema.test(
          'maxDate',
          'Pick today or earlier, or make it repeat',
          (date) => date <= maxDate,
        ),
    }),
  });
}

export function toDetailFormValues(
  { amountMinor, currency, category, note = '' }: ExpenseDetails,
  locale: string,
): DetailFormValues {
  return { amount: formatAmountInput(amountMinor, currency, locale), currency, category, note };
}

export function toExpenseDetails(
  { amount, currency, category, note }: DetailFormValues,
  locale: string,
): ExpenseDetails {
  return {
    amountMinor: parseValidAmount(amount, currency, locale),
    currency,
    category,
    note: toOptionalText(note),
  };
}
