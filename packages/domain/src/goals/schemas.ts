import { number, object, ref, string, type InferType } from 'yup';
import { MAX_AMOUNT_MINOR } from '../money';
import {
  createNameSchema,
  currencySchema,
  localDateSchema,
  recordIdSchema,
  timestampSchema,
  type CollectionDefinitions,
} from '../validation';

export const GOAL_CATEGORIES = ['career', 'finance', 'fitness', 'health', 'learning'] as const;
export type GoalCategory = (typeof GOAL_CATEGORIES)[number];

export const GOAL_UNITS = ['count', 'money'] as const;
export type GoalUnit = (typeof GOAL_UNITS)[number];

export const GOAL_SOURCES = [
  'workouts',
  'steps',
  'habitChecks',
  'waterGoalDays',
  'assignments',
] as const;
export type GoalSource = (typeof GOAL_SOURCES)[number];

export const goalTitleSchema = createNameSchema('Give the goal a title');

/** A count, or minor units of the goal's currency. */
const goalValueSchema = number().integer().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR).required();

const goalSchema = object({
  title: goalTitleSchema,
  category: string().oneOf(GOAL_CATEGORIES).required(),
  unit: string().oneOf(GOAL_UNITS).required(),
  currency: currencySchema.when('unit', { is: 'money', then: (schema) => schema.required() }),
  startValue: goalValueSchema.min(0),
  // May be negative: two offline devices can each subtract the same correction.
  currentValue: goalValueSchema,
  targetValue: goalValueSchema.moreThan(ref('startValue')),
  startDate: localDateSchema,
  deadline: localDateSchema.required(),
  /** Set on a linked goal, whose progress is derived from another tracker's records. */
  source: string().oneOf(GOAL_SOURCES),
  habitId: recordIdSchema.when('source', {
    is: 'habitChecks',
    then: (schema) => schema.required(),
  }),
});
export type Goal = InferType<typeof goalSchema>;

/** Append-only: a correction is a new entry with a negative `amount`. */
const goalEntrySchema = object({
  goalId: recordIdSchema.required(),
  loggedAt: timestampSchema.required(),
  date: localDateSchema.required(),
  amount: goalValueSchema,
});
export type GoalEntry = InferType<typeof goalEntrySchema>;

export const goalCollections = {
  goals: { schema: goalSchema, dateField: 'deadline' },
  goalEntries: { schema: goalEntrySchema, dateField: 'date', parentField: 'goalId' },
} satisfies CollectionDefinitions;
