import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceLock } from '../services/device-lock';

/** modules/secure-window, which exists on Android only. */
interface SecureWindowModule {
  setSecureAsync(isSecure: boolean): Promise<void>;
}

// getEnrolledLevelAsync is not used for this, because on iOS it returns NONE after any error.
const NO_SCREEN_LOCK_ERROR: LocalAuthenticationError =
  Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export function createDeviceLock(): DeviceLock {
  const secureWindow = requireOptionalNativeModule<SecureWindowModule>('SecureWindow');
  const isInactive = createStore<boolean>(() => false);
  AppState.addEventListener('change', (appState) => isInactive.setState(appState === 'inactive'));

  return {
    isInactive,
    async authenticateUser() {
      const result = await authenticateAsync({
        promptMessage: 'Confirm it’s you',
        requireConfirmation: false,
      });
      if (result.success) return 'success';
      return result.error === NO_SCREEN_LOCK_ERROR ? 'no_screen_lock' : 'failed';
    },
    async setWindowSecure(isSecure) {
      await secureWindow?.setSecureAsync(isSecure);
    },
  };
}
