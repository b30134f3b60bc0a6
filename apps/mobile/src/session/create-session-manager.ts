import type { AuthResult, AuthService } from '@all-one/sync/client';
import { Mutex } from 'async-mutex';
import { object, string } from 'yup';
import { createStore } from 'zustand/vanilla';
import { LOCKED_UID_KEY } from '../services/device-lock';
import type { DeviceServices } from '../services/device-services';
import type {
  Credentials,
  Session,
  SessionManager,
  SessionState,
  SignInOptions,
} from '../services/session-manager';
import { copyRecords } from './copy-records';
import { getDatabaseFileName, openSession, type OpenSession } from './open-session';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = object({
  uid: string().required(),
  email: string().required(),
  token: string().required(),
}).json();

interface ActiveAccount {
  credentials: Credentials;
  session: OpenSession;
}

export function createSessionManager(
  services: DeviceServices,
  authService: AuthService,
): SessionManager {
  const { secureStorage, databaseFiles, reportError } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let activeAccount: ActiveAccount | null = null;

  function setActiveAccount(account: ActiveAccount | null): void {
    activeAccount = account;
    state.setState(
      account ? { status: 'signed_in', session: account.session } : { status: 'signed_out' },
      true,
    );
  }

  async function deleteLocalData({ credentials, session }: ActiveAccount): Promise<void> {
    await session.close().catch(reportError);
    await databaseFiles.deleteDatabase(getDatabaseFileName(credentials.uid));
    await secureStorage.deleteItem(LOCKED_UID_KEY);
  }

  async function restoreSession(): Promise<Session | null> {
    if (activeAccount) return activeAccount.session;
    try {
      const storedJson = await secureStorage.getItem(CREDENTIALS_KEY);
      const credentials = storedJson === null ? null : credentialsSchema.validateSync(storedJson);
      const account = credentials && {
        credentials,
        session: await openSession(services, credentials),
      };
      setActiveAccount(account);
      return account?.session ?? null;
    } catch (error) {
      // Not a sign-out: the keychain can be unreadable for a while, such as before the first unlock.
      reportError(error);
      state.setState({ status: 'failed' }, true);
      return null;
    }
  }

  async function signIn(credentials: Credentials, options?: SignInOptions): Promise<void> {
    const previousAccount = activeAccount;
    if (previousAccount?.credentials.uid === credentials.uid) {
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      previousAccount.credentials = credentials;
      void previousAccount.session.replaceToken(credentials.token);
      return;
    }

    const session = await openSession(services, credentials);
    try {
      if (previousAccount && options?.copiesRecords)
        await copyRecords(previousAccount.session, session);
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    } catch (error) {
      await session.close();
      throw error;
    }
    setActiveAccount({ credentials, session });
    if (previousAccount) await deleteLocalData(previousAccount).catch(reportError);
  }

  async function signOut(): Promise<void> {
    const account = activeAccount;
    if (!account) return;
    await secureStorage.deleteItem(CREDENTIALS_KEY);
    setActiveAccount(null);
    // Not awaited, so that signing out works offline. A token that is not revoked expires when idle.
    void authService.revokeSession(account.credentials.token);
    await deleteLocalData(account);
  }

  async function deleteAccount(): Promise<AuthResult> {
    if (!activeAccount) return { status: 'unauthorized' };
    const { uid, token } = activeAccount.credentials;
    const result = await authService.deleteAccount(uid, token);
    if (result.status === 'success') await signOut();
    return result;
  }

  return {
    state,
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (credentials, options) => mutex.runExclusive(() => signIn(credentials, options)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
  };
}
