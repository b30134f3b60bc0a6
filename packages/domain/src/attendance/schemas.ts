import { number, object, ref, string, type InferType, type NumberSchema } from 'yup';
import {
  createNameSchema,
  localDateSchema,
  localTimeSchema,
  recordIdSchema,
  weekdaySchema,
  type CollectionDefinitions,
  type NumberRange,
} from '../validation';

export const DEFAULT_REQUIRED_PERCENT = 75;
export const REQUIRED_PERCENT_RANGE: NumberRange = { min: 1, max: 100 };
export const CLASS_COUNT_RANGE: NumberRange = { min: 1, max: 8 };
export const STARTING_COUNT_RANGE: NumberRange = { min: 0, max: 9999 };

export const MARK_STATUSES = ['present', 'absent', 'cancelled'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

export const markStatusSchema = string().oneOf(MARK_STATUSES).required();
export const subjectNameSchema = createNameSchema('Enter the subject’s name');
export const holidayNameSchema = createNameSchema('Enter a name');

function createIntegerSchema({ min, max }: NumberRange): NumberSchema<number> {
  return number().integer().min(min).max(max).required();
}

const subjectSchema = object({
  name: subjectNameSchema,
  requiredPercent: createIntegerSchema(REQUIRED_PERCENT_RANGE),
  termEndDate: localDateSchema,
  // One field, so that a merge never combines the counts of two devices.
  startingCounts: object({
    asOfDate: localDateSchema.required(),
    presentCount: createIntegerSchema(STARTING_COUNT_RANGE).max(ref('totalCount')),
    totalCount: createIntegerSchema(STARTING_COUNT_RANGE),
  })
    .optional()
    .default(undefined),
  archivedDate: localDateSchema,
});
export type Subject = InferType<typeof subjectSchema>;

const timetableSlotSchema = object({
  subjectId: recordIdSchema.required(),
  weekday: weekdaySchema.required(),
  startTime: localTimeSchema.required(),
  endTime: localTimeSchema.required(),
  classCount: createIntegerSchema(CLASS_COUNT_RANGE),
  startDate: localDateSchema.required(),
  endDate: localDateSchema,
});
export type TimetableSlot = InferType<typeof timetableSlotSchema>;

const attendanceMarkSchema = object({
  subjectId: recordIdSchema.required(),
  date: localDateSchema.required(),
  status: markStatusSchema,
  // Copied from the slot, so that a timetable change leaves past attendance the same.
  classCount: createIntegerSchema(CLASS_COUNT_RANGE),
  // Set only on the mark of a timetabled class.
  startTime: localTimeSchema,
});
export type AttendanceMark = InferType<typeof attendanceMarkSchema>;

const holidaySchema = object({
  name: holidayNameSchema,
  startDate: localDateSchema.required(),
  endDate: localDateSchema.required(),
});
export type Holiday = InferType<typeof holidaySchema>;

export const attendanceCollections = {
  subjects: { schema: subjectSchema },
  timetableSlots: { schema: timetableSlotSchema, dateField: 'startDate', parentField: 'subjectId' },
  attendanceMarks: { schema: attendanceMarkSchema, dateField: 'date', parentField: 'subjectId' },
  holidays: { schema: holidaySchema, dateField: 'startDate' },
} satisfies CollectionDefinitions;
