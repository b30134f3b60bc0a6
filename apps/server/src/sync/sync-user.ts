import { formatRecordPath, type MutationResult } from '@all-one/sync/protocol';
import { createUnauthorizedError } from '../auth/authenticate-request';
import { consumeQuota } from '../rate-limits/rate-limits';
import type { ServerContext } from '../server-context';
import { applyBatch } from './apply-batch';
import { formatCursor, parseCursorVersion } from './cursor';
import { isMutationId, parseOwnRecordKey, type UncheckedMutation } from './parse-mutation';
import {
  lockUser,
  saveBatch,
  selectDataByPath,
  selectMutationResults,
  selectRecordPage,
} from './sync-queries';

export interface SyncInput {
  uid: string;
  cursor: string | null;
  mutations: UncheckedMutation[];
}

export interface SyncOutput {
  results: MutationResult[];
  /** The JSON array of `{ path, data }`. */
  recordsJson: string;
  cursor: string;
  hasMore: boolean;
}

/** Pushes and pulls in one transaction, under a lock on the user's row. */
export function syncUser(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { uid, cursor, mutations }: SyncInput,
): Promise<SyncOutput> {
  const mutationIds = mutations.map(({ id }) => id).filter(isMutationId);
  const mutatedPaths = new Set(
    mutations.map(({ path }) => path).filter((path) => typeof path === 'string'),
  );
  const ownKeys = [...mutatedPaths].flatMap((path) => parseOwnRecordKey(path, uid) ?? []);

  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, uid);
    if (!user) throw createUnauthorizedError();
    const afterVersion = parseCursorVersion(cursor, user);
    await consumeQuota(
      transaction,
      [
        { name: 'sync_requests_per_user', subject: uid, count: 1 },
        { name: 'mutations_per_user', subject: uid, count: mutations.length },
      ],
      clock.now(),
    );

    const storedResults = await selectMutationResults(transaction, uid, mutationIds);
    const dataByPath = await selectDataByPath(transaction, uid, ownKeys);
    const batch = applyBatch(
      { uid, version: user.version, recordCount: user.recordCount, storedResults, dataByPath },
      mutations,
    );

    // Read before the batch is saved: the record that holds user.version then marks the last page.
    const page = await selectRecordPage(transaction, uid, {
      afterVersion,
      maxVersion: user.version,
      excludedPaths: ownKeys.map((key) => formatRecordPath(uid, key)),
    });
    await saveBatch(transaction, batch);

    const pageVersion = page.lastVersion ?? user.version;
    const hasMore = pageVersion < user.version;
    const mutatedRecordsJson = [...mutatedPaths].map((path) =>
      JSON.stringify({ path, data: batch.dataByPath.get(path) ?? null }),
    );
    return {
      results: batch.results,
      recordsJson: `[${[...mutatedRecordsJson, page.recordsJson].filter(Boolean).join()}]`,
      cursor: formatCursor({
        syncEpoch: user.syncEpoch,
        version: hasMore ? pageVersion : batch.version,
      }),
      hasMore,
    };
  });
}
