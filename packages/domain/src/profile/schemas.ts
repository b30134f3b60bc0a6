import { array, number, object, string, type InferType } from 'yup';
import { TRACKER_NAMES } from '../trackers';
import { UNIT_SYSTEMS } from '../units';
import {
  currencySchema,
  localDateSchema,
  weekdaySchema,
  type CollectionDefinitions,
  type NumberRange,
} from '../validation';

export const PROFILE_ID = 'main';

export const STEP_GOAL_RANGE: NumberRange = { min: 100, max: 100_000 };
export const WATER_GOAL_ML_RANGE: NumberRange = { min: 100, max: 10_000 };
export const HEIGHT_CM_RANGE: NumberRange = { min: 50, max: 275 };
export const BODY_WEIGHT_KG_RANGE: NumberRange = { min: 10, max: 500 };
export const MAX_DAY_START_HOUR = 4;

export const DAILY_GOAL_FIELDS = ['stepGoal', 'waterGoalMl'] as const;
export type DailyGoalField = (typeof DAILY_GOAL_FIELDS)[number];

const profileSchema = object({
  displayName: string().max(64),
  stepGoal: number().integer().min(STEP_GOAL_RANGE.min).max(STEP_GOAL_RANGE.max).required(),
  waterGoalMl: number()
    .integer()
    .min(WATER_GOAL_ML_RANGE.min)
    .max(WATER_GOAL_ML_RANGE.max)
    .required(),
  heightCm: number().min(HEIGHT_CM_RANGE.min).max(HEIGHT_CM_RANGE.max),
  weightKg: number().min(BODY_WEIGHT_KG_RANGE.min).max(BODY_WEIGHT_KG_RANGE.max),
  units: string().oneOf(UNIT_SYSTEMS).required(),
  currency: currencySchema,
  weekStart: weekdaySchema,
  dayStartHour: number().integer().min(0).max(MAX_DAY_START_HOUR),
  hiddenTrackers: array(string().oneOf(TRACKER_NAMES).required()).max(TRACKER_NAMES.length),
});
export type Profile = InferType<typeof profileSchema>;

/** States that the profile's `field` was `previousValue` on the days before `date`. */
const dailyGoalChangeSchema = object({
  field: string().oneOf(DAILY_GOAL_FIELDS).required(),
  date: localDateSchema.required(),
  previousValue: number().integer().positive().required(),
});
export type DailyGoalChange = InferType<typeof dailyGoalChangeSchema>;

export const profileCollections = {
  profile: { schema: profileSchema },
  dailyGoalChanges: { schema: dailyGoalChangeSchema, dateField: 'date' },
} satisfies CollectionDefinitions;
