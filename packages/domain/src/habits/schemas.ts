import { array, boolean, number, object, string, type InferType } from 'yup';
import {
  createNameSchema,
  localDateSchema,
  recordIdSchema,
  weekdaySchema,
  type CollectionDefinitions,
  type NumberRange,
} from '../validation';

export const HABIT_AMOUNT_RANGE: NumberRange = { min: 0, max: 10_000_000 };
export const HABIT_AMOUNT_FRACTION_DIGIT_COUNT = 3;
export const TARGET_COMPARISONS = ['atLeast', 'atMost'] as const;

export const habitNameSchema = createNameSchema('Enter a name');
export const habitUnitSchema = string().trim().max(20, 'Keep it to 20 characters');
const amountSchema = number().min(HABIT_AMOUNT_RANGE.min).max(HABIT_AMOUNT_RANGE.max);

/** Due on each of `weekdays`, or on any `timesPerWeek` of them when that is set. */
const scheduleSchema = object({
  weekdays: array(weekdaySchema.required()).min(1).max(7).required(),
  timesPerWeek: number().integer().min(1).max(7),
});
export type HabitSchedule = InferType<typeof scheduleSchema>;

const targetSchema = object({
  comparison: string().oneOf(TARGET_COMPARISONS).required(),
  amount: amountSchema.required(),
  unit: habitUnitSchema,
});
export type HabitTarget = InferType<typeof targetSchema>;

/** The fields that decide the status of a day. A habit holds their current values. */
const rulesSchema = object({
  schedule: scheduleSchema.required(),
  target: targetSchema.optional().default(undefined),
  isArchived: boolean(),
});
export type HabitRules = InferType<typeof rulesSchema>;

const habitSchema = rulesSchema.shape({
  name: habitNameSchema,
  /** The first day that can be missed. An import sets it to the date of the first check. */
  startDate: localDateSchema.required(),
  sortIndex: number().integer().required(),
});
export type Habit = InferType<typeof habitSchema>;

/** A check with neither `amount` nor `isSkipped` counts as done, whatever the target. */
const habitCheckSchema = object({
  habitId: recordIdSchema.required(),
  date: localDateSchema.required(),
  amount: amountSchema,
  isSkipped: boolean(),
});
export type HabitCheck = InferType<typeof habitCheckSchema>;

/** States that the habit had `previousRules` on the days before `date`. */
const habitChangeSchema = object({
  habitId: recordIdSchema.required(),
  date: localDateSchema.required(),
  previousRules: rulesSchema.required(),
});
export type HabitChange = InferType<typeof habitChangeSchema>;

export const habitCollections = {
  habits: { schema: habitSchema },
  habitChecks: { schema: habitCheckSchema, dateField: 'date', parentField: 'habitId' },
  habitChanges: { schema: habitChangeSchema, dateField: 'date', parentField: 'habitId' },
} satisfies CollectionDefinitions;
