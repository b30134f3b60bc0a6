import { array, boolean, number, object, string, type InferType, type NumberSchema } from 'yup';
import {
  createNameSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  noteSchema,
  recordIdSchema,
  timestampSchema,
  type CollectionDefinitions,
  type NumberRange,
} from '../validation';

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'legs',
  'arms',
  'shoulders',
  'core',
  'other',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const SET_MEASURES = ['reps', 'duration', 'distance'] as const;
export type SetMeasure = (typeof SET_MEASURES)[number];

export const SET_TYPES = ['warmUp', 'drop', 'failure'] as const;
export type SetType = (typeof SET_TYPES)[number];

export const MAX_SET_COUNT = 50;
const MAX_ROUTINE_EXERCISE_COUNT = 40;

export const SET_FIELD_RANGES = {
  repCount: { min: 1, max: 999 },
  weightKg: { min: 0, max: 1500 },
  durationSeconds: { min: 1, max: 86_400 },
  distanceKm: { min: 0.001, max: 1000 },
} satisfies Record<string, NumberRange>;
export type SetField = keyof typeof SET_FIELD_RANGES;

function createSetFieldSchema(field: SetField): NumberSchema {
  return number().min(SET_FIELD_RANGES[field].min).max(SET_FIELD_RANGES[field].max);
}

export const exerciseNameSchema = createNameSchema('Enter the exercise’s name');
export const routineNameSchema = createNameSchema('Enter a name');
export const workoutNameSchema = string()
  .trim()
  .max(MAX_NAME_LENGTH, `Keep it to ${MAX_NAME_LENGTH} characters`);
export const muscleGroupSchema = string().oneOf(MUSCLE_GROUPS).required();

const setSchema = object({
  repCount: createSetFieldSchema('repCount').integer(),
  weightKg: createSetFieldSchema('weightKg'),
  durationSeconds: createSetFieldSchema('durationSeconds').integer(),
  distanceKm: createSetFieldSchema('distanceKm'),
  /** Absent on a normal set. */
  type: string().oneOf(SET_TYPES),
  /** A planned set counts nowhere until it is completed. */
  isPlanned: boolean(),
}).test('has-result', 'a completed set must have repCount, durationSeconds or distanceKm', (set) =>
  Boolean(set?.isPlanned || set?.repCount || set?.durationSeconds || set?.distanceKm),
);
export type ExerciseSet = InferType<typeof setSchema>;

const exerciseTemplateSchema = object({
  /** Records with the same name are one exercise's history. */
  name: exerciseNameSchema,
  muscleGroup: muscleGroupSchema,
  /** The default is `reps`. */
  measure: string().oneOf(SET_MEASURES),
  sets: array(setSchema.required()).max(MAX_SET_COUNT).required(),
});
export type ExerciseTemplate = InferType<typeof exerciseTemplateSchema>;
export type ExerciseDefinition = Omit<ExerciseTemplate, 'sets'>;

const exerciseSchema = exerciseTemplateSchema.shape({
  sessionId: recordIdSchema.required(),
  /** A copy of the session's date, for queries by date. */
  date: localDateSchema.required(),
  sortIndex: number().integer().min(0).required(),
  note: noteSchema,
});
export type Exercise = InferType<typeof exerciseSchema>;

const workoutSessionSchema = object({
  date: localDateSchema.required(),
  name: workoutNameSchema,
  note: noteSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
});
export type WorkoutSession = InferType<typeof workoutSessionSchema>;

const workoutRoutineSchema = object({
  name: routineNameSchema,
  exercises: array(exerciseTemplateSchema.required())
    .min(1)
    .max(MAX_ROUTINE_EXERCISE_COUNT)
    .required(),
});
export type WorkoutRoutine = InferType<typeof workoutRoutineSchema>;

export const workoutCollections = {
  workoutSessions: { schema: workoutSessionSchema, dateField: 'date' },
  exercises: { schema: exerciseSchema, dateField: 'date', parentField: 'sessionId' },
  workoutRoutines: { schema: workoutRoutineSchema },
} satisfies CollectionDefinitions;
