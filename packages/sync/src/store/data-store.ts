import type { CollectionName, RecordData, StoredRecord } from '@all-one/domain/collections';
import type { RecordKey } from '../protocol';
import type { ImportConflict, ImportSummary } from './import-journal';
import type { CountQuery, Query } from './query';
import type { FieldOfType, RecordPatch, Write } from './writes';

export type Unsubscribe = () => void;

export interface Observer<Value> {
  onChange: (value: Value) => void;
  onError: (error: unknown) => void;
}

export interface BatchOptions {
  /** Receives a fraction from 0 to 1 as a large batch is validated and written. */
  onProgress?: (fraction: number) => void;
}

export interface ImportOptions extends BatchOptions {
  fileName: string;
}

export interface BatchResult {
  /** Reverts the writes that had an effect. */
  undoWrites: Write[];
}

/**
 * One user's records. A collection and an id stand for the path `users/{uid}/{collection}/{id}`.
 * A write resolves, and subscribers see it, only after it is on disk.
 */
export interface DataStore {
  /** Calls `observer` with the matching records, and again when they change. Unchanged records keep their identity. */
  subscribe<Name extends CollectionName>(
    collection: Name,
    query: Query<Name>,
    observer: Observer<StoredRecord<Name>[]>,
  ): Unsubscribe;
  subscribeToCount<Name extends CollectionName>(
    collection: Name,
    query: CountQuery<Name>,
    observer: Observer<number>,
  ): Unsubscribe;
  getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoredRecord<Name> | null>;
  queryRecords<Name extends CollectionName>(
    collection: Name,
    query?: Query<Name>,
  ): Promise<StoredRecord<Name>[]>;

  set<Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
  ): Promise<BatchResult>;
  createIfAbsent<Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
  ): Promise<BatchResult>;
  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: RecordPatch<Name>,
  ): Promise<BatchResult>;
  increment<Name extends CollectionName>(
    collection: Name,
    id: string,
    field: FieldOfType<Name, number>,
    amount: number,
  ): Promise<BatchResult>;
  remove(collection: CollectionName, id: string): Promise<BatchResult>;
  /** Commits all of `writes` in one transaction, or rejects and commits none. */
  writeBatch(writes: readonly Write[], options?: BatchOptions): Promise<BatchResult>;

  /** Those of `keys` on which a `create` in `writeImport` has no effect, by `formatRecordKey`. */
  findImportConflicts(keys: readonly RecordKey[]): Promise<Map<string, ImportConflict>>;
  /** A `writeBatch` whose undo is stored in the same transaction. Its `create` also replaces a tombstone that `undoLastImport` left. */
  writeImport(writes: readonly Write[], options: ImportOptions): Promise<void>;
  /** Null when there is nothing to undo. */
  getLastImport(): Promise<ImportSummary | null>;
  undoLastImport(options?: BatchOptions): Promise<void>;
}
