import { startSyncScheduler, SyncClient } from '@all-one/sync/client';
import { openLocalDatabase, type LocalDatabase } from '@all-one/sync/sqlite';
import { IS_APP_LOCK_ENABLED, LOCKED_UID_KEY } from '../services/device-lock';
import type { DeviceServices } from '../services/device-services';
import type { Credentials, Session } from '../services/session-manager';

export interface OpenSession extends Session {
  replaceToken(token: string): Promise<void>;
  close(): Promise<void>;
}

export function getDatabaseFileName(uid: string): string {
  return `records-${uid}.db`;
}

async function openUserDatabase(
  { clock, createId, databaseFiles, secureStorage }: DeviceServices,
  uid: string,
): Promise<LocalDatabase> {
  const connection = await databaseFiles.openDatabase(getDatabaseFileName(uid));
  try {
    const database = await openLocalDatabase({ uid, connection, clock, createId });
    const { localSettings } = database;
    if (
      !localSettings.getValue(IS_APP_LOCK_ENABLED) &&
      (await secureStorage.getItem(LOCKED_UID_KEY)) === uid
    )
      await localSettings.setValue(IS_APP_LOCK_ENABLED, true);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Opens the user's database and starts syncing it. */
export async function openSession(
  services: DeviceServices,
  credentials: Credentials,
): Promise<OpenSession> {
  const { apiClient, reportError, isConnected, isForeground } = services;
  const { uid, email } = credentials;
  const database = await openUserDatabase(services, uid);
  const syncClient = new SyncClient({ credentials, apiClient, database, reportError });

  function syncIfTrue(value: boolean): void {
    if (value) void syncClient.syncNow();
  }

  const unsubscribers = [
    startSyncScheduler(syncClient, database),
    isConnected.subscribe(syncIfTrue),
    isForeground.subscribe(syncIfTrue),
  ];

  return {
    uid,
    email,
    dataStore: database.dataStore,
    localSettings: database.localSettings,
    queueState: database.queueState,
    syncStatus: syncClient.status,
    syncNow: () => syncClient.syncNow(),
    acknowledgeRejections: (rejectionCount) =>
      database.syncStorage.acknowledgeRejections(rejectionCount),
    replaceToken: (token) => syncClient.replaceToken(token),
    async close() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      await syncClient.stop();
      await database.close();
    },
  };
}
