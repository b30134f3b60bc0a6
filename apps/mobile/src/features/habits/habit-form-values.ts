import {
  DAILY_SCHEDULE,
  getScheduleKind,
  HABIT_AMOUNT_FRACTION_DIGIT_COUNT,
  HABIT_AMOUNT_RANGE,
  habitNameSchema,
  habitUnitSchema,
  SCHEDULE_KINDS,
  TARGET_COMPARISONS,
  WEEKDAYS_SCHEDULE,
  type Habit,
  type HabitSchedule,
  type ScheduleKind,
} from '@all-one/domain/habits';
import { formatNumberInput, parseValidNumber } from '@all-one/domain/numbers';
import { createNumberInputSchema, toOptionalText } from '@all-one/domain/validation';
import { array, number, object, string, type ObjectSchema, type StringSchema } from 'yup';

export const TARGET_KINDS = ['none', ...TARGET_COMPARISONS] as const;

const MIN_POSITIVE_AMOUNT = 1 / 10 ** HABIT_AMOUNT_FRACTION_DIGIT_COUNT;

export interface HabitFormValues {
  name: string;
  scheduleKind: ScheduleKind;
  weekdays: number[];
  timesPerWeek: number;
  targetKind: (typeof TARGET_KINDS)[number];
  amount: string;
  unit: string;
}

export function createAmountInputSchema(
  locale: string,
  min: number = HABIT_AMOUNT_RANGE.min,
): StringSchema<string> {
  return createNumberInputSchema({
    ...HABIT_AMOUNT_RANGE,
    min,
    locale,
    fractionDigitCount: HABIT_AMOUNT_FRACTION_DIGIT_COUNT,
  });
}

/** A field is validated only while the form shows it. */
export function createHabitFormSchema(locale: string): ObjectSchema<HabitFormValues> {
  return object({
    name: habitNameSchema,
    scheduleKind: string().oneOf(SCHEDULE_KINDS).required(),
    weekdays: array(number().required())
      .required()
      .when('scheduleKind', {
        is: 'chosenDays',
        then: (schema) => schema.min(1, 'Choose at least one day'),
      }),
    timesPerWeek: number().required(),
    targetKind: string().oneOf(TARGET_KINDS).required(),
    amount: string()
      .defined()
      .when('targetKind', {
        is: 'atLeast',
        then: () => createAmountInputSchema(locale, MIN_POSITIVE_AMOUNT),
      })
      .when('targetKind', { is: 'atMost', then: () => createAmountInputSchema(locale) }),
    unit: string()
      .defined()
      .when('targetKind', { is: 'none', otherwise: () => habitUnitSchema.defined() }),
  });
}

export function toFormValues(habit: Habit | undefined, locale: string): HabitFormValues {
  const schedule = habit?.schedule ?? DAILY_SCHEDULE;
  const scheduleKind = getScheduleKind(schedule);
  return {
    name: habit?.name ?? '',
    scheduleKind,
    weekdays: scheduleKind === 'chosenDays' ? schedule.weekdays : [1, 3, 5],
    timesPerWeek: schedule.timesPerWeek ?? 3,
    targetKind: habit?.target?.comparison ?? 'none',
    amount: formatNumberInput(habit?.target?.amount, locale),
    unit: habit?.target?.unit ?? '',
  };
}

export function toHabitFields(
  { name, scheduleKind, weekdays, timesPerWeek, targetKind, amount, unit }: HabitFormValues,
  locale: string,
): Pick<Habit, 'name' | 'schedule' | 'target'> {
  const schedules: Record<ScheduleKind, HabitSchedule> = {
    daily: DAILY_SCHEDULE,
    weekdays: WEEKDAYS_SCHEDULE,
    chosenDays: { weekdays },
    timesPerWeek: { ...DAILY_SCHEDULE, timesPerWeek },
  };
  const target =
    targetKind === 'none'
      ? undefined
      : {
          comparison: targetKind,
          amount: parseValidNumber(amount, locale),
          unit: toOptionalText(unit),
        };
  return { name, schedule: schedules[scheduleKind], target };
}
