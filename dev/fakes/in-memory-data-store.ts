import type { Clock } from '@all-one/domain/dates';
import { formatRecordKey, type RecordKey } from '@all-one/sync/protocol';
import {
  createRecordComparator,
  LocalDataStore,
  matchesQuery,
  SubscriptionRegistry,
  type RecordRow,
  type RecordStorage,
  type UntypedQuery,
  type UntypedRecord,
} from '@all-one/sync/store';
import { Mutex } from 'async-mutex';
import { FakeClock } from './fake-clock';
import { createIdSequence } from './id-sequence';

class InMemoryRecordStorage implements RecordStorage {
  private rowByKey = new Map<string, RecordRow>();
  private readonly documentByKey = new Map<string, unknown>();

  readRows(keys: readonly RecordKey[]): Promise<RecordRow[]> {
    return Promise.resolve(keys.flatMap((key) => this.rowByKey.get(formatRecordKey(key)) ?? []));
  }

  queryRecords(collection: string, query: UntypedQuery): Promise<UntypedRecord[]> {
    const records = [...this.rowByKey.values()]
      .flatMap((row) =>
        row.collection === collection && row.data ? [{ ...row.data, id: row.id }] : [],
      )
      .filter((record) => matchesQuery(collection, record, query))
      .sort(createRecordComparator(collection, query));
    return Promise.resolve(records.slice(0, query.limit));
  }

  async countRecords(collection: string, query: UntypedQuery): Promise<number> {
    return (await this.queryRecords(collection, query)).length;
  }

  writeRows(rows: readonly RecordRow[]): Promise<void> {
    for (const row of rows) this.rowByKey.set(formatRecordKey(row), row);
    return Promise.resolve();
  }

  /** This store does not sync, so it keeps no queue. */
  appendMutations(): Promise<void> {
    return Promise.resolve();
  }

  readDocument<Value>(key: string): Promise<Value | null> {
    return Promise.resolve((this.documentByKey.get(key) as Value | undefined) ?? null);
  }

  writeDocument(key: string, value: unknown): Promise<void> {
    this.documentByKey.set(key, value);
    return Promise.resolve();
  }

  async runTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    const snapshot = new Map(this.rowByKey);
    try {
      return await callback();
    } catch (error) {
      this.rowByKey = snapshot;
      throw error;
    }
  }
}

/** A `DataStore` on a map keyed by path. */
export class InMemoryDataStore extends LocalDataStore {
  constructor(clock: Clock = new FakeClock()) {
    const mutex = new Mutex();
    super({
      uid: 'in-memory',
      storage: new InMemoryRecordStorage(),
      mutex,
      subscriptions: new SubscriptionRegistry(mutex),
      clock,
      createId: createIdSequence(),
    });
  }
}
