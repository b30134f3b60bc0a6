import { createApiClient } from '@all-one/sync/client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEVICE_ID_KEY } from '../../apps/mobile/src/features/steps/step-count-store';
import { createForegroundStore } from '../../apps/mobile/src/platform/app-state';
import { databaseFiles } from '../../apps/mobile/src/platform/database-files';
import { createDeviceLocaleStore } from '../../apps/mobile/src/platform/device-locale';
import { toasts } from '../../apps/mobile/src/platform/toasts';
import type { DeviceServices, SecureStorage } from '../../apps/mobile/src/services/device-services';
import { FakeDeviceLock } from '../fakes/fake-device-lock';
import { FakeHaptics } from '../fakes/fake-haptics';
import { FakeHealthConnect } from '../fakes/fake-health-connect';
import { FakeHomeWidget } from '../fakes/fake-home-widget';
import { FakeLinks } from '../fakes/fake-links';
import { FakeNotifications } from '../fakes/fake-notifications';
import { FakePedometer } from '../fakes/fake-pedometer';
import { SAMPLE_DEVICE_ID } from '../sample-data/steps';

export interface BrowserServices extends DeviceServices {
  links: FakeLinks;
  notifications: FakeNotifications;
  pedometer: FakePedometer;
  healthConnect: FakeHealthConnect;
  homeWidget: FakeHomeWidget;
  deviceLock: FakeDeviceLock;
}
import { browserFiles } from './browser-files';

const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

function createConnectionStore(): StoreApi<boolean> {
  const isConnected = createStore<boolean>(() => navigator.onLine);
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, () => isConnected.setState(navigator.onLine));
  return isConnected;
}

/** The real adapters where a browser can run them, and fakes for the phone's hardware. */
export function createBrowserServices(): BrowserServices {
  localStorage.setItem(DEVICE_ID_KEY, SAMPLE_DEVICE_ID);
  // The end-to-end tests and benchmarks set apiUrl, because their server's port is not known at build time.
  const apiUrl =
    localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
  const isForeground = createForegroundStore();
  return {
    apiClient: createApiClient(apiUrl, fetch),
    clock: { now: () => new Date() },
    createId: () => crypto.randomUUID(),
    reportError: console.error,
    databaseFiles,
    secureStorage,
    deviceLocale: createDeviceLocaleStore(isForeground),
    isForeground,
    isConnected: createConnectionStore(),
    files: browserFiles,
    haptics: new FakeHaptics(),
    toasts,
    links: new FakeLinks(),
    notifications: new FakeNotifications(),
    pedometer: new FakePedometer(),
    healthConnect: new FakeHealthConnect(),
    homeWidget: new FakeHomeWidget(),
    deviceLock: new FakeDeviceLock(),
  };
}
