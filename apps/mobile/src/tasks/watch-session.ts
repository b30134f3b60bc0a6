import type { Unsubscribe } from '@all-one/sync/store';
import type { DeviceServices } from '../services/device-services';
import type { Session, SessionManager, SessionState } from '../services/session-manager';

/** Keeps the planning out of the render that follows a tap, and runs it once for a burst of writes. */
export const REFRESH_DELAY_MS = 500;

function subscribeToChanges(
  { queueState, syncStatus, localSettings }: Session,
  listener: () => void,
): Unsubscribe[] {
  return [
    queueState.subscribe((state, previousState) => {
      if (state.pendingMutationCount > previousState.pendingMutationCount) listener();
    }),
    syncStatus.subscribe((status, previousStatus) => {
      if (status.pulledRecordCount !== previousStatus.pulledRecordCount) listener();
    }),
    localSettings.subscribe(listener),
  ];
}

/** Calls `refreshDevice` after a change of the session, its records, its local settings or the foreground state. */
export function watchSession(
  { isForeground }: DeviceServices,
  sessionManager: SessionManager,
  refreshDevice: () => void,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let sessionUnsubscribers: Unsubscribe[] = [];

  function requestRefresh(): void {
    clearTimeout(timeoutId);
    // Timers do not run in the background.
    if (isForeground.getState()) timeoutId = setTimeout(refreshDevice, REFRESH_DELAY_MS);
    else refreshDevice();
  }

  function handleSessionState(state: SessionState): void {
    for (const unsubscribe of sessionUnsubscribers) unsubscribe();
    sessionUnsubscribers =
      state.status === 'signed_in' ? subscribeToChanges(state.session, requestRefresh) : [];
    if (state.status === 'signed_in') requestRefresh();
    if (state.status === 'signed_out') refreshDevice();
  }

  handleSessionState(sessionManager.state.getState());
  const unsubscribers = [
    sessionManager.state.subscribe(handleSessionState),
    isForeground.subscribe(requestRefresh),
  ];
  return () => {
    clearTimeout(timeoutId);
    for (const unsubscribe of [...unsubscribers, ...sessionUnsubscribers]) unsubscribe();
  };
}
