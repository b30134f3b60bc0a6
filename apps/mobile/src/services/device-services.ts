import type { Clock } from '@all-one/domain/dates';
import type { RegionalDefaults } from '@all-one/domain/profile';
import type { ApiClient } from '@all-one/sync/client';
import type { SqlConnection } from '@all-one/sync/sqlite';
import type { Unsubscribe } from '@all-one/sync/store';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceLock } from './device-lock';
import type { Files } from './files';
import type { HealthConnect } from './health-connect';
import type { HomeWidget } from './home-widget';
import type { Notifications } from './notifications';
import type { Pedometer } from './pedometer';

export interface DeviceLocale extends RegionalDefaults {
  languageTag: string;
  uses24HourClock: boolean;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface DatabaseFiles {
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** The connection must be closed first. */
  deleteDatabase(fileName: string): Promise<void>;
}

export interface Haptics {
  confirmWrite(): void;
  signalError(): void;
  signalTimerEnd(): void;
}

export interface Toast {
  kind: 'done' | 'error';
  /** iOS shows each of these on one short line. */
  title: string;
  message?: string;
}

export interface Toasts {
  showToast(toast: Toast): void;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
}

/** What an entry point supplies: real adapters on a phone, fakes in the preview and the tests. */
export interface DeviceServices {
  apiClient: ApiClient;
  clock: Clock;
  createId: () => string;
  reportError: (error: unknown) => void;
  databaseFiles: DatabaseFiles;
  secureStorage: SecureStorage;
  deviceLocale: StoreApi<DeviceLocale>;
  isForeground: StoreApi<boolean>;
  isConnected: StoreApi<boolean>;
  files: Files;
  haptics: Haptics;
  toasts: Toasts;
  links: Links;
  notifications: Notifications;
  pedometer: Pedometer;
  /** Null on iOS. */
  healthConnect: HealthConnect | null;
  /** Null on iOS. */
  homeWidget: HomeWidget | null;
  deviceLock: DeviceLock;
}
