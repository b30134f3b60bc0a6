import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsForeground, useServices, useSession } from '../services';

/** Shows a toast for rejected mutations. In the background, it is deferred until the foreground. */
export function RejectionNotifier(): null {
  const { toasts, reportError } = useServices();
  const session = useSession();
  const isForeground = useIsForeground();
  const rejectionCount = useStore(session.queueState, (state) => state.rejectionCount);

  useEffect(() => {
    if (rejectionCount === 0 || !isForeground) return;
    const reasons = {
      record_not_found: 'It was deleted on another device',
      quota_exceeded: 'Your account is full',
      invalid_record: 'It couldn’t be saved to your account',
      permission_denied: 'It couldn’t be saved to your account',
    };
    toasts.showToast({
      kind: 'error',
      title: rejectionCount === 1 ? 'A change was undone' : `${rejectionCount} changes were undone`,
      message: reasons[session.queueState.getState().lastRejectionCode ?? 'invalid_record'],
    });
    session.acknowledgeRejections(rejectionCount).catch(reportError);
  }, [isForeground, rejectionCount, reportError, session, toasts]);

  return null;
}
