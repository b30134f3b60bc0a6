import type { JsonObject, Mutation, RecordKey } from '../protocol';
import type { UntypedQuery, UntypedRecord } from './query';

export interface RecordRow extends RecordKey {
  /** Null for a tombstone. */
  data: JsonObject | null;
}

/** What `LocalDataStore` needs from a database. The store makes one call at a time. */
export interface RecordStorage {
  /** Omits the keys that were never written. */
  readRows(keys: readonly RecordKey[]): Promise<RecordRow[]>;
  queryRecords(collection: string, query: UntypedQuery): Promise<UntypedRecord[]>;
  countRecords(collection: string, query: UntypedQuery): Promise<number>;
  writeRows(rows: readonly RecordRow[]): Promise<void>;
  appendMutations(mutations: readonly Mutation[]): Promise<void>;
  /** A document is a JSON value that stays on this phone and, unlike a local setting, is read on demand. */
  readDocument<Value>(key: string): Promise<Value | null>;
  writeDocument(key: string, value: unknown): Promise<void>;
  runTransaction<Result>(callback: () => Promise<Result>): Promise<Result>;
}
