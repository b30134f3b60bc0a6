import { createApiClient, SyncClient } from '@all-one/sync/client';
import { openTestDatabase } from '../../packages/sync/test/open-test-database';

/** The real DataStore and sync client on SQLite. Each request goes to the server at `getServerUrl()`. */
export async function openPhone(credentials, getServerUrl, fetchFunction = fetch) {
  const database = await openTestDatabase({ uid: credentials.uid });
  const apiClient = createApiClient('', (path, init) => fetchFunction(getServerUrl() + path, init));
  const syncClient = new SyncClient({
    credentials,
    apiClient,
    database,
    reportError: console.error,
  });
  return { ...database, uid: credentials.uid, syncClient, syncNow: () => syncClient.syncNow() };
}
