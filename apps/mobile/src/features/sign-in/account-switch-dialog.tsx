import type { ReactNode } from 'react';
import type { Session, SignInOptions } from '../../services';
import { AccentProvider, Button, Dialog, useFormatter } from '../../ui';

interface AccountSwitchDialogProps {
  previousSession: Session;
  email: string;
  onConfirm: (options: SignInOptions) => void;
  onCancel: () => void;
}

/** Asks what to do with this phone's records when a sign-in returns another uid. */
export function AccountSwitchDialog({
  previousSession,
  email,
  onConfirm,
  onCancel,
}: AccountSwitchDialogProps): ReactNode {
  const { formatCount } = useFormatter();
  const isSameEmail = previousSession.email === email;
  const { pendingMutationCount } = previousSession.queueState.getState();
  const unsentText =
    pendingMutationCount > 0
      ? `, including ${formatCount(pendingMutationCount, 'change')} not yet synced`
      : '';
  const message = isSameEmail
    ? `Your earlier account for ${email} no longer exists, so this phone may hold the only copy of its entries.`
    : `Signing in as ${email} removes the entries of ${previousSession.email} from this phone${unsentText}.`;

  return (
    <Dialog
      title={isSameEmail ? 'Keep your entries?' : 'Switch account?'}
      message={message}
      onDismiss={onCancel}
    >
      {isSameEmail && (
        <Button
          variant="filled"
          label="Upload them to this account"
          onPress={() => onConfirm({ copiesRecords: true })}
        />
      )}
      <AccentProvider accent="error">
        <Button
          label="Delete them from this phone"
          onPress={() => onConfirm({ copiesRecords: false })}
        />
      </AccentProvider>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Dialog>
  );
}
