import { array, object, string, type InferType } from 'yup';
import {
  createNameSchema,
  localDateSchema,
  noteSchema,
  recordIdSchema,
  timestampSchema,
  type CollectionDefinitions,
} from '../validation';

/** In ascending order. */
export const MOODS = ['angry', 'bad', 'sad', 'okay', 'good', 'great'] as const;
export type Mood = (typeof MOODS)[number];

export const MAX_TAGS_PER_ENTRY = 100;

const moodEntrySchema = object({
  loggedAt: timestampSchema.required(),
  date: localDateSchema.required(),
  mood: string().oneOf(MOODS).required(),
  note: noteSchema,
  tagIds: array(recordIdSchema.required()).max(MAX_TAGS_PER_ENTRY),
});
export type MoodEntry = InferType<typeof moodEntrySchema>;

export const moodTagSchema = object({
  name: createNameSchema('Give the activity a name'),
});
export type MoodTag = InferType<typeof moodTagSchema>;

export const moodCollections = {
  moodEntries: { schema: moodEntrySchema, dateField: 'date' },
  moodTags: { schema: moodTagSchema },
} satisfies CollectionDefinitions;
