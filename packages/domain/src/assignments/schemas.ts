import { object, type InferType } from 'yup';
import {
  createNameSchema,
  localDateSchema,
  recordIdSchema,
  timestampSchema,
  type CollectionDefinitions,
} from '../validation';

export const assignmentTitleSchema = createNameSchema('Enter a title');

const assignmentSchema = object({
  title: assignmentTitleSchema,
  // Not a parentField: an assignment outlives its subject.
  subjectId: recordIdSchema,
  dueDate: localDateSchema.required(),
  doneAt: timestampSchema,
  // The local date of doneAt. The two are set and cleared together.
  doneDate: localDateSchema,
});
export type Assignment = InferType<typeof assignmentSchema>;

export const assignmentCollections = {
  assignments: { schema: assignmentSchema, dateField: 'dueDate' },
} satisfies CollectionDefinitions;
