import type { StoredRecord } from '@all-one/domain/collections';

export type WaterRoutes = {
  Water: undefined;
  /** A form takes the record as it was when opened, and saves the fields that differ from it. */
  WaterEntryForm: { entry: StoredRecord<'waterEntries'> };
};
