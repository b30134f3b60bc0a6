import type { CollectionName, StoredRecord } from '@all-one/domain/collections';

/** Resolves to all of a collection's records, in ascending order of date. */
export type ReadRecords = <Name extends CollectionName>(
  collection: Name,
) => Promise<StoredRecord<Name>[]>;

export interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}
