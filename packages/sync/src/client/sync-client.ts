import { SCHEMA_VERSION } from '@all-one/domain/collections';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_BATCH_MUTATION_COUNT, type SyncResponse } from '../protocol';
import type { LocalDatabase, PendingBatch } from '../sqlite';
import type { ApiClient } from './api-client';
import {
  sendSyncRequest,
  type RequestFailure,
  type SyncCredentials,
  type SyncRequestResult,
} from './send-sync-request';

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

interface SentBatch {
  batch: PendingBatch;
  resultPromise: Promise<SyncRequestResult>;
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
  private prefetchedPage: SentBatch | null = null;
  /**
   * Halved after a timeout and doubled after a success. A response holds every mutated record, so
   * 500 small updates can return 8 MiB, which would time out on each retry over a slow link.
   */
  private maxMutationCount = MAX_BATCH_MUTATION_COUNT;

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
        const sentBatch =
          this.prefetchedPage ??
          this.sendBatch(
            await this.options.database.syncStorage.readPendingBatch(this.maxMutationCount),
          );
        this.prefetchedPage = null;
        const failure = await this.receiveResponse(sentBatch);
        this.status.setState({ failure });
        if (failure === 'unauthorized') break;
      }
    } catch (error) {
      this.options.reportError(error);
      this.status.setState({ failure: 'storage_error' });
    }
    this.status.setState({ isSyncing: false });
  }

  private sendBatch(batch: PendingBatch): SentBatch {
    const request = {
      schemaVersion: SCHEMA_VERSION,
      cursor: batch.cursor,
      mutations: batch.mutations,
    };
    return {
      batch,
      resultPromise: sendSyncRequest(
        this.options.apiClient,
        this.credentials,
        request,
        this.stopController.signal,
      ),
    };
  }

  private async receiveResponse({
    batch,
    resultPromise,
  }: SentBatch): Promise<RequestFailure | null> {
    const result = await resultPromise;
    if (result.status === 'failure') return result.failure;
    if (result.status === 'timeout') {
      this.maxMutationCount = Math.max(1, Math.floor(batch.mutations.length / 2));
      return 'network_error';
    }
    if (result.status === 'cursor_invalid') {
      // A null cursor is always valid; another recovery would grow the queue without end.
      if (batch.cursor === null) return 'request_refused';
      await this.options.database.syncStorage.beginRecovery();
      this.isRequestNeeded = true;
      return null;
    }

    this.maxMutationCount = Math.min(MAX_BATCH_MUTATION_COUNT, this.maxMutationCount * 2);
    await this.storeResponse(batch, result.response);
    return null;
  }

  private async storeResponse(batch: PendingBatch, response: SyncResponse): Promise<void> {
    const { syncStorage, queueState } = this.options.database;
    // With nothing left to push, the next page downloads while this one is stored.
    const isQueueSent = queueState.getState().pendingMutationCount === batch.mutations.length;
    const nextPage =
      response.hasMore && isQueueSent
        ? this.sendBatch({ cursor: response.cursor, mutations: [], lastSequenceNumber: 0 })
        : null;
    try {
      await syncStorage.applyResponse(batch, response);
    } catch (error) {
      // The next page is discarded, but a retry must not start while it is in flight.
      await nextPage?.resultPromise;
      throw error;
    }
    this.prefetchedPage = nextPage;

    this.status.setState((status) => ({
      pulledRecordCount: status.pulledRecordCount + response.records.length,
    }));
    if (response.hasMore || queueState.getState().pendingMutationCount > 0)
      this.isRequestNeeded = true;
  }
}
