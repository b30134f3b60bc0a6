import { object, string, type Schema } from 'yup';
import type { LocalDate } from '../dates';
import { formatAmountInput, parseValidAmount, type CurrencyCode } from '../money';
import { formatNumberInput, parseValidNumber } from '../numbers';
import {
  createInputSchema,
  currencySchema,
  getAmountInputError,
  getNumberInputError,
  localDateSchema,
} from '../validation';
import {
  GOAL_CATEGORIES,
  GOAL_SOURCES,
  GOAL_UNITS,
  goalTitleSchema,
  type Goal,
  type GoalCategory,
  type GoalSource,
  type GoalUnit,
} from './schemas';

const MAX_COUNT = 1_000_000_000;

/** A value is money when `currency` is set, and a count otherwise. */
export interface GoalValueFormat {
  currency: CurrencyCode | undefined;
  locale: string;
}

export interface GoalFormValues {
  title: string;
  category: GoalCategory;
  unit: GoalUnit;
  currency: CurrencyCode;
  targetText: string;
  startText: string;
  source: GoalSource | 'manual';
  habitId: string;
  startDate: LocalDate;
  deadline: LocalDate;
}

export function getGoalValueError(
  text: string,
  { currency, locale }: GoalValueFormat,
  isOptional: boolean = false,
): string | undefined {
  if (currency)
    return getAmountInputError(text, { currency, locale, isOptional, allowsZero: isOptional });
  return getNumberInputError(text, { min: isOptional ? 0 : 1, max: MAX_COUNT, locale, isOptional });
}

export function parseGoalValue(text: string, { currency, locale }: GoalValueFormat): number {
  if (text.trim() === '') return 0;
  return currency ? parseValidAmount(text, currency, locale) : parseValidNumber(text, locale);
}

export function formatGoalValueInput(value: number, { currency, locale }: GoalValueFormat): string {
  return currency ? formatAmountInput(value, currency, locale) : formatNumberInput(value, locale);
}

export function getFormCurrency({
  unit,
  currency,
}: Pick<GoalFormValues, 'unit' | 'currency'>): CurrencyCode | undefined {
  return unit === 'money' ? currency : undefined;
}

function getFormSource({ unit, source }: GoalFormValues): GoalSource | undefined {
  return unit === 'count' && source !== 'manual' ? source : undefined;
}

function getHabitError(habitId: string, values: GoalFormValues): string | undefined {
  return getFormSource(values) === 'habitChecks' && !habitId
    ? 'Choose the habit to count'
    : undefined;
}

function getStartDateError(startDate: LocalDate, values: GoalFormValues): string | undefined {
  return getFormSource(values) && startDate > values.deadline
    ? 'Choose a date up to the deadline'
    : undefined;
}

export function createGoalFormSchema(locale: string): Schema<GoalFormValues> {
  function getStartError(values: GoalFormValues): string | undefined {
    return getGoalValueError(values.startText, { currency: getFormCurrency(values), locale }, true);
  }

  function getTargetError(values: GoalFormValues): string | undefined {
    const format = { currency: getFormCurrency(values), locale };
    const error = getGoalValueError(values.targetText, format);
    if (error || getStartError(values)) return error;
    const isAboveStart =
      parseGoalValue(values.targetText, format) > parseGoalValue(values.startText, format);
    return isAboveStart ? undefined : `Enter more than the start value, ${values.startText.trim()}`;
  }

  return object({
    title: goalTitleSchema,
    category: string().oneOf(GOAL_CATEGORIES).required(),
    unit: string().oneOf(GOAL_UNITS).required(),
    currency: currencySchema.required(),
    targetText: createInputSchema<GoalFormValues>((_, values) => getTargetError(values)),
    startText: createInputSchema<GoalFormValues>((_, values) => getStartError(values)),
    source: string()
      .oneOf([...GOAL_SOURCES, 'manual'] as const)
      .required(),
    habitId: createInputSchema(getHabitError),
    startDate: createInputSchema(getStartDateError),
    deadline: localDateSchema.required(),
  });
}

export function parseGoalForm(values: GoalFormValues, locale: string): Omit<Goal, 'currentValue'> {
  const { title, category, unit, startDate, deadline } = values;
  const source = getFormSource(values);
  const format = { currency: getFormCurrency(values), locale };
  return {
    title,
    category,
    unit,
    startDate,
    deadline,
    source,
    habitId: source === 'habitChecks' ? values.habitId : undefined,
    currency: format.currency,
    startValue: parseGoalValue(values.startText, format),
    targetValue: parseGoalValue(values.targetText, format),
  };
}
