import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui';
import { requestSignInCode } from './auth-requests';

/** An address gets five codes an hour, which repeated taps would exhaust. */
const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState<'ready' | 'sending' | 'sent'>('ready');

  useEffect(() => {
    if (status !== 'sent') return;
    const timeoutId = setTimeout(() => setStatus('ready'), RESEND_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  async function resendCode(): Promise<void> {
    setStatus('sending');
    const isSent = await requestSignInCode(services, email, () => void resendCode());
    setStatus(isSent ? 'sent' : 'ready');
  }

  return (
    <Button
      label={status === 'sent' ? 'New code sent' : 'Send a new code'}
      disabled={status !== 'ready'}
      onPress={resendCode}
    />
  );
}
