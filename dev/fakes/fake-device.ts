import type { Clock } from '@all-one/domain/dates';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLocale, DeviceServices } from '../../apps/mobile/src/services/device-services';
import { FakeApiClient } from './fake-api-client';
import { FakeDatabaseFiles } from './fake-database-files';
import { FakeDeviceLock } from './fake-device-lock';
import { FakeFiles } from './fake-files';
import { FakeHaptics } from './fake-haptics';
import { FakeHealthConnect } from './fake-health-connect';
import { FakeHomeWidget } from './fake-home-widget';
import { FakeLinks } from './fake-links';
import { FakeNotifications } from './fake-notifications';
import { FakePedometer } from './fake-pedometer';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeToasts } from './fake-toasts';
import { createIdSequence } from './id-sequence';

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  currency: 'USD',
  weekStart: 1,
  uses24HourClock: true,
};

/** One phone, for screen tests. Its state outlives a restart of the app. */
export class FakeDevice implements DeviceServices {
  readonly reportedErrors: unknown[] = [];

  readonly apiClient = new FakeApiClient();
  /** Follows the test runner's fake timers, so that the time and the timers advance together. */
  readonly clock: Clock = { now: () => new Date() };
  readonly createId = createIdSequence();
  readonly reportError = (error: unknown): void => void this.reportedErrors.push(error);
  readonly databaseFiles = new FakeDatabaseFiles();
  readonly secureStorage = new FakeSecureStorage();
  readonly deviceLocale: StoreApi<DeviceLocale> = createStore(() => DEFAULT_LOCALE);
  readonly isForeground: StoreApi<boolean> = createStore<boolean>(() => true);
  readonly isConnected: StoreApi<boolean> = createStore<boolean>(() => true);
  readonly files = new FakeFiles();
  readonly haptics = new FakeHaptics();
  readonly toasts = new FakeToasts();
  readonly links = new FakeLinks();
  readonly notifications = new FakeNotifications();
  readonly pedometer = new FakePedometer();
  readonly healthConnect = new FakeHealthConnect();
  readonly homeWidget = new FakeHomeWidget();
  readonly deviceLock = new FakeDeviceLock();

  setOnline(isOnline: boolean): void {
    this.apiClient.forcedResponse = isOnline
      ? null
      : { kind: 'network_error', cause: new TypeError('Network request failed') };
    this.isConnected.setState(isOnline);
  }
}
