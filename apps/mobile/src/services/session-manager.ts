import type { AuthResult, SyncCredentials, SyncStatus } from '@all-one/sync/client';
import type { LocalSettings, QueueState } from '@all-one/sync/sqlite';
import type { DataStore } from '@all-one/sync/store';
import type { StoreApi } from 'zustand/vanilla';

export interface Credentials extends SyncCredentials {
  email: string;
}

/** The signed-in user's open database and running sync. */
export interface Session {
  uid: string;
  email: string;
  dataStore: DataStore;
  localSettings: LocalSettings;
  queueState: StoreApi<QueueState>;
  syncStatus: StoreApi<SyncStatus>;
  syncNow(): Promise<void>;
  acknowledgeRejections(rejectionCount: number): Promise<void>;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signed_out' }
  | { status: 'signed_in'; session: Session };

export interface SignInOptions {
  /** Uploads the previous account's records to the new one. */
  copiesRecords: boolean;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Opens the stored session, once. Resolves to null when signed out or when opening failed. */
  restoreSession(): Promise<Session | null>;
  /** When another uid is signed in, its local records are deleted, so the caller must ask first. */
  signIn(credentials: Credentials, options?: SignInOptions): Promise<void>;
  /** Deletes the local database, pending mutations included. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<AuthResult>;
}
