import type { AnyObjectSchema } from 'yup';

export interface CollectionDefinition {
  /** The record's own fields, without `id`, `createdAt` and `updatedAt`. */
  schema: AnyObjectSchema;
  /** The `LocalDate` field that queries filter and order by. */
  dateField?: string;
  /** The field that holds the id of the parent record. */
  parentField?: string;
}

export type CollectionDefinitions = Record<string, CollectionDefinition>;
