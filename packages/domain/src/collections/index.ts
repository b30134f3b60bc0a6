import type { InferType } from 'yup';
import type { Timestamp } from '../dates';
import type { CollectionDefinition } from '../validation';
import { assignmentCollections } from '../assignments/schemas';
import { attendanceCollections } from '../attendance/schemas';
import { expenseCollections } from '../expenses/schemas';
import { goalCollections } from '../goals/schemas';
import { habitCollections } from '../habits/schemas';
import { moodCollections } from '../mood/schemas';
import { profileCollections } from '../profile/schemas';
import { reminderCollections } from '../reminders/schemas';
import { stepCollections } from '../steps/schemas';
import { waterCollections } from '../water/schemas';
import { workoutCollections } from '../workouts/schemas';

/** Incremented when a release adds a collection, a field or an enum value. */
export const SCHEMA_VERSION = 1;

const COLLECTIONS = {
  ...assignmentCollections,
  ...attendanceCollections,
  ...expenseCollections,
  ...goalCollections,
  ...habitCollections,
  ...moodCollections,
  ...profileCollections,
  ...reminderCollections,
  ...stepCollections,
  ...waterCollections,
  ...workoutCollections,
};

export type CollectionName = keyof typeof COLLECTIONS;

export type RecordData<Name extends CollectionName> = InferType<
  (typeof COLLECTIONS)[Name]['schema']
>;

export type RecordMetadata = {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type StoredRecord<Name extends CollectionName> = RecordData<Name> & RecordMetadata;

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTIONS, name);
}

export const COLLECTION_NAMES: readonly CollectionName[] =
  Object.keys(COLLECTIONS).filter(isCollectionName);

export function getCollectionDefinition(name: CollectionName): CollectionDefinition {
  return COLLECTIONS[name];
}
