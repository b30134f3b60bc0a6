import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceLock } from '../services/device-lock';

/** modules/secure-window, which exists on Android only. */
interface SecureWindowModule {
  setSecureAsync(isSecure: boolean): Promise<void>;
}

export function createDeviceLock(): DeviceLock {
  const secureWindow = requireOptionalNativeModule<SecureWindowModule>('SecureWindow');
  const isInactive = createStore<boolean>(() => false);
  AppState.addEventListener('change', (appState) => isInactive.setState(appState === 'inactive'));

  return {
    isInactive,
    async authenticateUser() {
      // isEnrolledAsync covers biometrics only, and is false on a phone that has just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_screen_lock';
      const { success } = await authenticateAsync({
        promptMessage: 'Confirm it’s you',
        requireConfirmation: false,
      });
      return success ? 'success' : 'failed';
    },
    async setWindowSecure(isSecure) {
      await secureWindow?.setSecureAsync(isSecure);
    },
  };
}
