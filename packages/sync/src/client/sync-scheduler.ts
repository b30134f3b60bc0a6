import type { LocalDatabase } from '../sqlite';
import type { Unsubscribe } from '../store';
import type { SyncClient } from './sync-client';

const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Syncs now, after each write, every minute, and with backoff after a transient failure. */
export function startSyncScheduler(syncClient: SyncClient, database: LocalDatabase): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const unsubscribeFromStatus = syncClient.status.subscribe(({ isSyncing, failure }) => {
    clearTimeout(timeoutId);
    if (isSyncing) return;
    failureCount =
      failure === 'network_error' || failure === 'server_unavailable' ? failureCount + 1 : 0;
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : calculateRetryDelayMs(failureCount);
    timeoutId = setTimeout(() => void syncClient.syncNow(), delayMs);
  });

  const unsubscribeFromQueue = database.queueState.subscribe((state, previousState) => {
    if (state.pendingMutationCount > previousState.pendingMutationCount) void syncClient.syncNow();
  });

  void syncClient.syncNow();

  return () => {
    unsubscribeFromStatus();
    unsubscribeFromQueue();
    clearTimeout(timeoutId);
  };
}
