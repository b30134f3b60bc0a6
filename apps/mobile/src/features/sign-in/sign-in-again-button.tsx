import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useServices, useSession } from '../../services';
import { Button } from '../../ui';
import { readPendingEmail } from './pending-sign-in';

export function SignInAgainButton(): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const { email } = useSession();

  async function openSignIn(): Promise<void> {
    const pendingEmail = await readPendingEmail(services);
    if (pendingEmail) navigation.navigate('SignInCode', { email: pendingEmail });
    else navigation.navigate('SignInEmail', { email });
  }

  return (
    <Button
      variant="filled"
      size="small"
      label="Sign in"
      accessibilityLabel="Sign in again"
      onPress={openSignIn}
    />
  );
}
