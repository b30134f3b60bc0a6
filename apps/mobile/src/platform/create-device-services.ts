import { createApiClient } from '@all-one/sync/client';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../services/device-services';
import { createForegroundStore } from './app-state';
import { createConnectionStore } from './connectivity';
import { databaseFiles } from './database-files';
import { createDeviceLocaleStore } from './device-locale';
import { createDeviceLock } from './device-lock';
import { files } from './files';
import { haptics } from './haptics';
import { createHealthConnect } from './health-connect';
import { createHomeWidget } from './home-widget';
import { links } from './links';
import { createNotifications } from './notifications';
import { createPedometer } from './pedometer';
import { secureStorage } from './secure-storage';
import { toasts } from './toasts';

export function createDeviceServices(apiUrl: string | undefined): DeviceServices {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');
  const isForeground = createForegroundStore();
  return {
    apiClient: createApiClient(apiUrl, fetch),
    clock: { now: () => new Date() },
    createId: randomUUID,
    reportError: console.error,
    databaseFiles,
    secureStorage,
    deviceLocale: createDeviceLocaleStore(isForeground),
    isForeground,
    isConnected: createConnectionStore(),
    files,
    haptics,
    toasts,
    links,
    notifications: createNotifications(),
    pedometer: createPedometer(),
    healthConnect: createHealthConnect(),
    homeWidget: createHomeWidget(),
    deviceLock: createDeviceLock(),
  };
}
