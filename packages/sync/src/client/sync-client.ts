import { SCHEMA_VERSION } from '@all-one/domain/collections';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../sqlite';
import type { ApiClient } from './api-client';
import { sendSyncRequest, type RequestFailure, type SyncCredentials } from './send-sync-request';

export type SyncFailure = RequestFailure | 'storage_error';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last request failed, or null when it succeeded. */
  failure: SyncFailure | null;
  /** Records received since this client was created. */
  pulledRecordCount: number;
}

export interface SyncClientOptions {
  credentials: SyncCredentials;
  apiClient: ApiClient;
  database: LocalDatabase;
  reportError: (error: unknown) => void;
}

/** Pushes the pending mutations and pulls the server's changes, with one request in flight. */
export class SyncClient {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    pulledRecordCount: 0,
  }));

  private readonly stopController = new AbortController();
  private credentials: SyncCredentials;
  private activeRun: Promise<void> = Promise.resolve();
  private isRequestNeeded = false;

  constructor(private readonly options: SyncClientOptions) {
    this.credentials = options.credentials;
  }

  /** Resolves when nothing is left to push or pull, or a request has failed. Never rejects; see `status`. */
  syncNow(): Promise<void> {
    const { isSyncing, failure } = this.status.getState();
    if (failure === 'unauthorized') return this.activeRun;
    this.isRequestNeeded = true;
    if (!isSyncing) this.activeRun = this.runRequests();
    return this.activeRun;
  }

  /** Resumes a queue that a 401 has paused. */
  replaceToken(token: string): Promise<void> {
    this.credentials = { ...this.credentials, token };
    this.status.setState({ failure: null });
    return this.syncNow();
  }

  /** Aborts the request in flight. The client cannot be used afterwards. */
  stop(): Promise<void> {
    this.stopController.abort();
    return this.activeRun;
  }

  private async runRequests(): Promise<void> {
    this.status.setState({ isSyncing: true });
    try {
      while (this.isRequestNeeded && !this.stopController.signal.aborted) {
        this.isRequestNeeded = false;
        const failure = await this.exchangeBatch();
        this.status.setState({ failure });
        if (failure === 'unauthorized') break;
      }
    } catch (error) {
      this.options.reportError(error);
      this.status.setState({ failure: 'storage_error' });
    }
    this.status.setState({ isSyncing: false });
  }

  private async exchangeBatch(): Promise<RequestFailure | null> {
    const { apiClient, database } = this.options;
    const { signal } = this.stopController;
    const batch = await database.syncStorage.readPendingBatch();
    if (signal.aborted) return 'network_error';

    const request = {
      schemaVersion: SCHEMA_VERSION,
      cursor: batch.cursor,
      mutations: batch.mutations,
    };
    const result = await sendSyncRequest(apiClient, this.credentials, request, signal);
    if (result.status === 'failure') return result.failure;
    if (result.status === 'cursor_invalid') {
      // A null cursor is always valid; another recovery would grow the queue without end.
      if (batch.cursor === null) return 'request_refused';
      await database.syncStorage.beginRecovery();
      this.isRequestNeeded = true;
      return null;
    }

    const { response } = result;
    await database.syncStorage.applyResponse(batch, response);
    this.status.setState((status) => ({
      pulledRecordCount: status.pulledRecordCount + response.records.length,
    }));
    if (response.hasMore || database.queueState.getState().pendingMutationCount > 0)
      this.isRequestNeeded = true;
    return null;
  }
}
