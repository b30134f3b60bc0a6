import type { Clock } from '@all-one/domain/dates';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LocalDataStore, SubscriptionRegistry, type DataStore } from '../store';
import { loadLocalSettings, type LocalSettings } from './local-settings';
import { applyMigrations } from './migrations';
import { reindexRecords } from './reindex-records';
import type { SqlConnection } from './sql-connection';
import { SqliteRecordStorage } from './sqlite-record-storage';
import { readQueueState, SyncStorage, type QueueState } from './sync-storage';

export interface LocalDatabaseOptions {
  uid: string;
  connection: SqlConnection;
  clock: Clock;
  createId: () => string;
}

export interface LocalDatabase {
  dataStore: DataStore;
  syncStorage: SyncStorage;
  queueState: StoreApi<QueueState>;
  localSettings: LocalSettings;
  /** Waits for the queued reads and writes. */
  close(): Promise<void>;
}

export async function openLocalDatabase(options: LocalDatabaseOptions): Promise<LocalDatabase> {
  const { connection } = options;
  // With synchronous = NORMAL, a power loss can drop a transaction that the screen has shown.
  await connection.executeScript(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  // Up to 32 MiB. With the default of 2 MiB, each whole-history query reads its pages from disk again.
  await connection.executeScript('PRAGMA cache_size = -32768');
  await applyMigrations(connection);
  await reindexRecords(connection);

  const initialQueueState = await readQueueState(connection);
  const queueState = createStore<QueueState>(() => initialQueueState);
  const mutex = new Mutex();
  const sharedOptions = {
    ...options,
    mutex,
    storage: new SqliteRecordStorage(connection),
    subscriptions: new SubscriptionRegistry(mutex),
  };

  return {
    dataStore: new LocalDataStore({
      ...sharedOptions,
      onMutationsQueued: (mutationCount) =>
        queueState.setState((state) => ({
          pendingMutationCount: state.pendingMutationCount + mutationCount,
        })),
    }),
    syncStorage: new SyncStorage({ ...sharedOptions, queueState }),
    queueState,
    localSettings: await loadLocalSettings(connection, mutex),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
