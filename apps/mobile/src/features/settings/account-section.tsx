import type { AuthFailure } from '@all-one/sync/client';
import { useState, type ReactNode } from 'react';
import { useServices, useSession } from '../../services';
import {
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
  useFormatter,
  useRequestConfirmation,
} from '../../ui';

function describeDeletionFailure({ status }: AuthFailure): string {
  if (status === 'network_error') return 'Connect to the internet to delete your account.';
  if (status === 'unauthorized') return 'Sign in again to delete your account.';
  return 'Your account was not deleted. Try again in a few minutes.';
}

export function AccountSection(): ReactNode {
  const { formatCount } = useFormatter();
  const { sessionManager, snackbar, toasts, reportError } = useServices();
  const { email, queueState } = useSession();
  const requestConfirmation = useRequestConfirmation();
  const [isDeleting, setIsDeleting] = useState(false);

  function showSignOutError(error: unknown): void {
    reportError(error);
    toasts.showToast({
      kind: 'error',
      title: 'Couldn’t finish signing out',
      message: 'Restart the app and try again',
    });
  }

  async function signOut(): Promise<void> {
    const { pendingMutationCount } = queueState.getState();
    const isConfirmed = await requestConfirmation(
      pendingMutationCount === 0
        ? {
            title: 'Sign out?',
            message: 'Your entries stay in your account and are removed from this phone.',
            confirmLabel: 'Sign out',
          }
        : {
            title: `${formatCount(pendingMutationCount, 'change')} not synced`,
            message:
              'If you sign out now, what has not synced is lost. Connect to the internet and sync first to keep it.',
            confirmLabel: 'Sign out anyway',
          },
    );
    if (isConfirmed) await sessionManager.signOut().catch(showSignOutError);
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `This permanently deletes ${email} and everything logged in it. It cannot be undone.`,
      confirmLabel: 'Delete everything',
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const result = await sessionManager.deleteAccount().catch(showSignOutError);
    setIsDeleting(false);
    if (result && result.status !== 'success')
      snackbar.showMessage({ text: describeDeletionFailure(result) });
  }

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          leading={<Icon name="logout" size={22} color="textSecondary" />}
          title="Sign out"
          subtitle={email}
          disabled={isDeleting}
          onPress={signOut}
        />
        <ListRow
          leading={<Icon name="trash-can-outline" size={22} color="error" />}
          title={isDeleting ? 'Deleting…' : 'Delete account'}
          titleColor="error"
          disabled={isDeleting}
          onPress={deleteAccount}
        />
      </RowGroup>
    </>
  );
}
