import { splitIntoChunks } from '@all-one/domain/arrays';
import type { Clock, Timestamp } from '@all-one/domain/dates';
import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import {
  countUtf8Bytes,
  formatRecordPath,
  MAX_BATCH_BYTES,
  parseRecordPath,
  type Mutation,
  type RejectionCode,
  type SyncRecord,
  type SyncResponse,
} from '../protocol';
import type { RecordRow, RecordStorage, SubscriptionRegistry } from '../store';
import { selectSingleRow, type SqlConnection } from './sql-connection';
import { parseRow, type SerializedRow } from './sqlite-record-storage';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 1000;

export interface QueueState {
  pendingMutationCount: number;
  /** Null until the first pull is complete. */
  lastSyncedAt: Timestamp | null;
  /** Rejections that have not been shown to the user. */
  rejectionCount: number;
  lastRejectionCode: RejectionCode | null;
}

export interface PendingBatch {
  cursor: string | null;
  mutations: Mutation[];
  lastSequenceNumber: number;
}

interface SyncStorageOptions {
  uid: string;
  connection: SqlConnection;
  storage: RecordStorage;
  mutex: Mutex;
  subscriptions: SubscriptionRegistry;
  queueState: StoreApi<QueueState>;
  clock: Clock;
  createId: () => string;
}

// The queue shrinks only from its start, so its sequence numbers give its length without a scan.
export function readQueueState(connection: SqlConnection): Promise<QueueState> {
  return selectSingleRow<QueueState>(
    connection,
    `SELECT coalesce((SELECT max(sequence_number) FROM pending_mutations)
                   - (SELECT min(sequence_number) FROM pending_mutations) + 1, 0) AS pendingMutationCount,
            last_synced_at AS lastSyncedAt,
            rejection_count AS rejectionCount, last_rejection_code AS lastRejectionCode
     FROM sync_state`,
  );
}

/** The sync client's access to the local database. */
export class SyncStorage {
  constructor(private readonly options: SyncStorageOptions) {}

  /** The cursor and the oldest pending mutations that fit in one request. */
  readPendingBatch(maxMutationCount: number): Promise<PendingBatch> {
    const { connection, mutex } = this.options;
    return mutex.runExclusive(async () => {
      const { cursor } = await selectSingleRow<{ cursor: string | null }>(
        connection,
        'SELECT cursor FROM sync_state',
      );
      const rows = await connection.selectRows<{ sequence_number: number; mutation: string }>(
        'SELECT sequence_number, mutation FROM pending_mutations ORDER BY sequence_number LIMIT ?',
        [maxMutationCount],
      );
      const batch: PendingBatch = { cursor, mutations: [], lastSequenceNumber: 0 };
      let byteCount = 0;
      for (const row of rows) {
        byteCount += countUtf8Bytes(row.mutation);
        if (byteCount > MAX_BATCH_BYTES) break;
        batch.mutations.push(JSON.parse(row.mutation) as Mutation);
        batch.lastSequenceNumber = row.sequence_number;
      }
      return batch;
    });
  }

  /** `response` must hold a result for every mutation in `batch`. */
  applyResponse(batch: PendingBatch, response: SyncResponse): Promise<void> {
    const { connection, clock } = this.options;
    const rejections = response.results.filter((result) => result.status === 'rejected');
    return this.commitChanges(async () => {
      await connection.runStatement('DELETE FROM pending_mutations WHERE sequence_number <= ?', [
        batch.lastSequenceNumber,
      ]);
      await connection.runStatement(
        `UPDATE sync_state SET cursor = ?, last_synced_at = coalesce(?, last_synced_at),
           rejection_count = rejection_count + ?, last_rejection_code = coalesce(?, last_rejection_code)`,
        [
          response.cursor,
          response.hasMore ? null : clock.now().toISOString(),
          rejections.length,
          rejections.at(-1)?.code ?? null,
        ],
      );
      return this.storeServerRecords(response.records, batch.mutations);
    });
  }

  /** After a server restore: pulls everything again, and offers each local record to the server. */
  beginRecovery(): Promise<void> {
    const { uid, connection, storage, clock, createId } = this.options;
    const timestamp = clock.now().toISOString();
    return this.commitChanges(async () => {
      await connection.executeScript('UPDATE sync_state SET cursor = NULL');
      const rows = await connection.selectRows<SerializedRow>(
        'SELECT collection, id, data FROM records',
        [],
      );
      const mutations = rows.map(parseRow).flatMap(({ data, ...key }): Mutation[] =>
        data
          ? [
              {
                id: createId(),
                path: formatRecordPath(uid, key),
                timestamp,
                operation: 'create',
                data,
              },
            ]
          : [],
      );
      for (const chunk of splitIntoChunks(mutations, ROWS_PER_STATEMENT))
        await storage.appendMutations(chunk);
      return [];
    });
  }

  acknowledgeRejections(rejectionCount: number): Promise<void> {
    return this.commitChanges(async () => {
      await this.options.connection.runStatement(
        'UPDATE sync_state SET rejection_count = max(0, rejection_count - ?)',
        [rejectionCount],
      );
      return [];
    });
  }

  /** Runs `writeChanges` in a transaction, then publishes the rows that it returns. */
  private commitChanges(writeChanges: () => Promise<RecordRow[]>): Promise<void> {
    const { connection, storage, mutex, subscriptions, queueState } = this.options;
    return mutex.runExclusive(async () => {
      await subscriptions.publishRows(await storage.runTransaction(writeChanges));
      queueState.setState(await readQueueState(connection));
    });
  }

  /** Skips a record that has a pending mutation; it arrives again with that mutation's result. */
  private async storeServerRecords(
    records: readonly SyncRecord[],
    sentMutations: readonly Mutation[],
  ): Promise<RecordRow[]> {
    const { uid, storage, queueState } = this.options;
    const hasPendingMutations = queueState.getState().pendingMutationCount > sentMutations.length;
    const pendingPaths = await this.selectPendingPaths(
      hasPendingMutations ? records.map(({ path }) => path) : [],
    );

    // The server returns this phone's own writes too. Subscribers are not called again for those.
    const sentRows = await storage.readRows(
      sentMutations.flatMap(({ path }) => parseRecordPath(path) ?? []),
    );
    const storedJsonByPath = new Map(
      sentRows.map((row) => [formatRecordPath(uid, row), JSON.stringify(row.data)]),
    );

    const rows = records.flatMap(({ path, data }) => {
      const isUnchanged =
        storedJsonByPath.has(path) && storedJsonByPath.get(path) === JSON.stringify(data);
      const key = isUnchanged || pendingPaths.has(path) ? null : parseRecordPath(path);
      return key ? [{ collection: key.collection, id: key.id, data }] : [];
    });
    for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) await storage.writeRows(chunk);
    return rows;
  }

  private async selectPendingPaths(paths: readonly string[]): Promise<Set<string>> {
    const rows = await this.options.connection.selectRows<{ path: string }>(
      'SELECT path FROM pending_mutations WHERE path IN (SELECT value FROM json_each(?))',
      [JSON.stringify(paths)],
    );
    return new Set(rows.map(({ path }) => path));
  }
}
