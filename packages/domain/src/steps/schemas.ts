import { number, object, string, type InferType } from 'yup';
import { localDateSchema, recordIdSchema, type CollectionDefinitions } from '../validation';

export const MAX_STEP_COUNT = 1_000_000;

const STEP_SOURCES = ['sensor', 'healthConnect'] as const;
export type StepSource = (typeof STEP_SOURCES)[number];

/** One device's count for one day from one source. */
const stepDaySchema = object({
  date: localDateSchema.required(),
  deviceId: recordIdSchema.required(),
  source: string().oneOf(STEP_SOURCES).required(),
  stepCount: number().integer().min(0).max(MAX_STEP_COUNT).required(),
});
export type StepDay = InferType<typeof stepDaySchema>;
export type DailyStepCount = Pick<StepDay, 'date' | 'stepCount'>;

export function buildStepDayId({ date, deviceId, source }: Omit<StepDay, 'stepCount'>): string {
  return `${date}_${deviceId}_${source}`;
}

export const stepCollections = {
  stepDays: { schema: stepDaySchema, dateField: 'date' },
} satisfies CollectionDefinitions;
