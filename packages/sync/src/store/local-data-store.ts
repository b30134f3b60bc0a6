import { splitIntoChunks } from '@all-one/domain/arrays';
import type { CollectionName, RecordData, StoredRecord } from '@all-one/domain/collections';
import type { Clock } from '@all-one/domain/dates';
import type { Mutex } from 'async-mutex';
import type { RecordKey } from '../protocol';
import type {
  BatchOptions,
  BatchResult,
  DataStore,
  ImportOptions,
  Observer,
  Unsubscribe,
} from './data-store';
import { ImportJournal, type ImportConflict, type ImportSummary } from './import-journal';
import { createCountQuery, createRecordsQuery } from './live-queries';
import { planWrites, type WritePlan } from './plan-writes';
import type { CountQuery, Query } from './query';
import type { RecordStorage } from './record-storage';
import type { SubscriptionRegistry } from './subscription-registry';
import {
  buildCreateWrite,
  buildIncrementWrite,
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
  type FieldOfType,
  type RecordPatch,
  type Write,
} from './writes';

const WRITES_PER_CHUNK = 500;

export interface LocalDataStoreOptions {
  uid: string;
  storage: RecordStorage;
  /** Serializes all access to the database behind `storage`. */
  mutex: Mutex;
  subscriptions: SubscriptionRegistry;
  clock: Clock;
  createId: () => string;
  onMutationsQueued?: (mutationCount: number) => void;
}

// Records are validated when they are written, by this phone or by the server, and not again when read.
function toStoredRecords<Name extends CollectionName>(records: object[]): StoredRecord<Name>[] {
  return records as StoredRecord<Name>[];
}

function collectUndoWrites(plans: readonly WritePlan[]): Write[] {
  return plans.flatMap((plan) => plan.inverseWrites).reverse();
}

export class LocalDataStore implements DataStore {
  private readonly importJournal: ImportJournal;

  constructor(private readonly options: LocalDataStoreOptions) {
    this.importJournal = new ImportJournal(options.storage);
  }

  subscribe<Name extends CollectionName>(
    collection: Name,
    query: Query<Name>,
    observer: Observer<StoredRecord<Name>[]>,
  ): Unsubscribe {
    const { storage, subscriptions } = this.options;
    return subscriptions.addSubscription(
      collection,
      createRecordsQuery(storage, collection, query),
      {
        onChange: (records) => observer.onChange(toStoredRecords<Name>(records)),
        onError: observer.onError,
      },
    );
  }

  subscribeToCount<Name extends CollectionName>(
    collection: Name,
    query: CountQuery<Name>,
    observer: Observer<number>,
  ): Unsubscribe {
    const { storage, subscriptions } = this.options;
    return subscriptions.addSubscription(
      collection,
      createCountQuery(storage, collection, query),
      observer,
    );
  }

  async getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoredRecord<Name> | null> {
    const [record] = await this.queryRecords(collection, { ids: [id] });
    return record ?? null;
  }

  async queryRecords<Name extends CollectionName>(
    collection: Name,
    query: Query<Name> = {},
  ): Promise<StoredRecord<Name>[]> {
    const { storage, mutex } = this.options;
    return toStoredRecords<Name>(
      await mutex.runExclusive(() => storage.queryRecords(collection, query)),
    );
  }

  set<Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
  ): Promise<BatchResult> {
    return this.writeBatch([buildSetWrite(collection, id, data)]);
  }

  createIfAbsent<Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
  ): Promise<BatchResult> {
    return this.writeBatch([buildCreateWrite(collection, id, data)]);
  }

  update<Name extends CollectionName>(
    collection: Name,
    id: string,
    patch: RecordPatch<Name>,
  ): Promise<BatchResult> {
    return this.writeBatch([buildUpdateWrite(collection, id, patch)]);
  }

  increment<Name extends CollectionName>(
    collection: Name,
    id: string,
    field: FieldOfType<Name, number>,
    amount: number,
  ): Promise<BatchResult> {
    return this.writeBatch([buildIncrementWrite(collection, id, field, amount)]);
  }

  remove(collection: CollectionName, id: string): Promise<BatchResult> {
    return this.writeBatch([buildRemoveWrite(collection, id)]);
  }

  writeBatch(writes: readonly Write[], batchOptions: BatchOptions = {}): Promise<BatchResult> {
    return this.commitTransaction(() => this.writeChunks(writes, batchOptions));
  }

  findImportConflicts(keys: readonly RecordKey[]): Promise<Map<string, ImportConflict>> {
    return this.options.mutex.runExclusive(() => this.importJournal.findConflicts(keys));
  }

  async writeImport(writes: readonly Write[], importOptions: ImportOptions): Promise<void> {
    const summary = {
      fileName: importOptions.fileName,
      importedAt: this.options.clock.now().toISOString(),
    };
    await this.commitTransaction(async () => {
      const plans = await this.writeChunks(
        await this.importJournal.beginImport(writes),
        importOptions,
      );
      await this.importJournal.finishImport(summary, collectUndoWrites(plans));
      return plans;
    });
  }

  getLastImport(): Promise<ImportSummary | null> {
    return this.options.mutex.runExclusive(() => this.importJournal.readSummary());
  }

  async undoLastImport(batchOptions: BatchOptions = {}): Promise<void> {
    await this.commitTransaction(async () =>
      this.writeChunks(await this.importJournal.beginUndo(), batchOptions),
    );
  }

  private commitTransaction(writePlans: () => Promise<WritePlan[]>): Promise<BatchResult> {
    const { storage, mutex, subscriptions, onMutationsQueued } = this.options;
    return mutex.runExclusive(async () => {
      const plans = await storage.runTransaction(writePlans);
      const rows = plans.flatMap((plan) => plan.rows);
      await subscriptions.publishRows(rows);
      if (rows.length > 0) onMutationsQueued?.(rows.length);
      return { undoWrites: collectUndoWrites(plans) };
    });
  }

  private async writeChunks(
    writes: readonly Write[],
    { onProgress }: BatchOptions,
  ): Promise<WritePlan[]> {
    const { uid, storage, clock, createId } = this.options;
    const context = { uid, createId, timestamp: clock.now().toISOString() };
    const chunks = splitIntoChunks(writes, WRITES_PER_CHUNK);
    const plans: WritePlan[] = [];
    for (const chunk of chunks) {
      const plan = planWrites(chunk, await storage.readRows(chunk), context);
      await storage.writeRows(plan.rows);
      await storage.appendMutations(plan.mutations);
      plans.push(plan);
      onProgress?.(plans.length / chunks.length);
    }
    return plans;
  }
}
