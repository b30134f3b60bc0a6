import { useState } from 'react';
import { useServices, type Credentials, type Session, type SignInOptions } from '../../services';
import { showAuthFailure } from './auth-requests';
import { clearPendingEmail } from './pending-sign-in';

type VerificationState =
  | { status: 'idle' | 'verifying' | 'invalid_code' }
  | { status: 'account_differs'; credentials: Credentials; previousSession: Session };

interface CodeVerification {
  state: VerificationState;
  verifyCode: (code: string) => Promise<void>;
  completeSignIn: (credentials: Credentials, options?: SignInOptions) => Promise<void>;
  resetState: () => void;
}

/** `onSessionResumed` is called when the same account signs in again, which leaves the navigator mounted. */
export function useCodeVerification(email: string, onSessionResumed: () => void): CodeVerification {
  const services = useServices();
  const { authService, sessionManager, snackbar, reportError } = services;
  const [state, setState] = useState<VerificationState>({ status: 'idle' });

  function getCurrentSession(): Session | null {
    const sessionState = sessionManager.state.getState();
    return sessionState.status === 'signed_in' ? sessionState.session : null;
  }

  async function completeSignIn(credentials: Credentials, options?: SignInOptions): Promise<void> {
    const isSameAccount = getCurrentSession()?.uid === credentials.uid;
    setState({ status: 'verifying' });
    try {
      await sessionManager.signIn(credentials, options);
      if (isSameAccount) onSessionResumed();
    } catch (error) {
      reportError(error);
      setState({ status: 'idle' });
      const action = { label: 'Retry', onPress: () => completeSignIn(credentials, options) };
      snackbar.showMessage({
        text: 'Couldn’t finish signing in. Check your connection and free storage.',
        action,
      });
    }
  }

  async function verifyCode(code: string): Promise<void> {
    setState({ status: 'verifying' });
    const result = await authService.verifyCode(email, code);
    if (result.status === 'invalid_code') return setState({ status: 'invalid_code' });
    if (result.status !== 'success') {
      setState({ status: 'idle' });
      return showAuthFailure(services, result, () => void verifyCode(code));
    }

    await clearPendingEmail(services);
    const credentials = { uid: result.uid, token: result.token, email };
    const previousSession = getCurrentSession();
    if (previousSession && previousSession.uid !== credentials.uid)
      setState({ status: 'account_differs', credentials, previousSession });
    else await completeSignIn(credentials);
  }

  return { state, verifyCode, completeSignIn, resetState: () => setState({ status: 'idle' }) };
}
