import { number, object, type InferType } from 'yup';
import {
  localDateSchema,
  timestampSchema,
  type CollectionDefinitions,
  type NumberRange,
} from '../validation';

export const VOLUME_ML_RANGE: NumberRange = { min: 1, max: 3000 };

const waterEntrySchema = object({
  loggedAt: timestampSchema.required(),
  date: localDateSchema.required(),
  volumeMl: number().integer().min(VOLUME_ML_RANGE.min).max(VOLUME_ML_RANGE.max).required(),
});
export type WaterEntry = InferType<typeof waterEntrySchema>;

export const waterCollections = {
  waterEntries: { schema: waterEntrySchema, dateField: 'date' },
} satisfies CollectionDefinitions;
