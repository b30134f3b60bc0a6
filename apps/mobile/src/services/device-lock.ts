import type { LocalSetting } from '@all-one/sync/sqlite';
import type { StoreApi } from 'zustand/vanilla';

export const IS_APP_LOCK_ENABLED: LocalSetting<boolean> = {
  key: 'isAppLockEnabled',
  defaultValue: false,
};

export type AuthenticationResult = 'success' | 'failed' | 'no_screen_lock';

export interface DeviceLock {
  /** Asks for biometrics or the device passcode. */
  authenticateUser(): Promise<AuthenticationResult>;
  /** True on iOS in the app switcher and behind a system dialog. Never true on Android. */
  isInactive: StoreApi<boolean>;
  /** Excludes the window from Android's app switcher and screenshots. Has no effect on iOS. */
  setWindowSecure(isSecure: boolean): Promise<void>;
}

/** Holds the uid in secure storage while the lock is on. On iOS the token survives a reinstall, so the lock must too. */
export const LOCKED_UID_KEY = 'lockedUid';
