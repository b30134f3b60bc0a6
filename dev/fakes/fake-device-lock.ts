import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthenticationResult, DeviceLock } from '../../apps/mobile/src/services/device-lock';

export class FakeDeviceLock implements DeviceLock {
  promptResult: AuthenticationResult = 'success';
  promptCount = 0;
  isWindowSecure = false;
  readonly isInactive: StoreApi<boolean> = createStore<boolean>(() => false);

  authenticateUser(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    return Promise.resolve(this.promptResult);
  }

  setWindowSecure(isSecure: boolean): Promise<void> {
    this.isWindowSecure = isSecure;
    return Promise.resolve();
  }
}
