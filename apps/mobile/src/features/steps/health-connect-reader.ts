import { getTrailingRange, toLocalDate } from '@all-one/domain/dates';
import type { LocalSetting, LocalSettings } from '@all-one/sync/sqlite';
import type { DeviceServices } from '../../services';
import type { HealthConnect, HealthConnectAccess } from '../../services/health-connect';
import type { StepCountStore } from './step-count-store';

const HISTORY_DAY_COUNT = 30;
const MIN_READ_INTERVAL_MS = 60_000;

/** A local setting, because each device has its own permission. */
export const IS_HEALTH_CONNECT_ENABLED: LocalSetting<boolean> = {
  key: 'isHealthConnectEnabled',
  defaultValue: false,
};

const ACCESS_FAILURE_MESSAGES: Record<Exclude<HealthConnectAccess, 'granted'>, string> = {
  denied: 'Allow Steps in Health Connect',
  update_required: 'Install or update it in Google Play',
  unavailable: 'This phone doesn’t support it',
};

/** Copies Health Connect's daily totals into this device's records. */
export class HealthConnectReader {
  private lastReadTimeMs = -Infinity;

  constructor(
    private readonly services: DeviceServices & { healthConnect: HealthConnect },
    private readonly localSettings: LocalSettings,
    private readonly countStore: StepCountStore,
  ) {}

  async setEnabled(isEnabled: boolean): Promise<void> {
    const { healthConnect, toasts, reportError } = this.services;
    try {
      if (isEnabled && !(await this.confirmAccess(await healthConnect.requestAccess()))) return;
      await this.localSettings.setValue(IS_HEALTH_CONNECT_ENABLED, isEnabled);
    } catch (error) {
      reportError(error);
      toasts.showToast({
        kind: 'error',
        title: 'Sync wasn’t changed',
        message: 'Try again in a moment',
      });
      return;
    }
    this.lastReadTimeMs = -Infinity;
    await this.refreshCounts();
  }

  /** A failed read leaves sync on, because a quota error is indistinguishable from other errors. */
  async refreshCounts(): Promise<void> {
    const { healthConnect, clock, isForeground, reportError } = this.services;
    const now = clock.now();
    if (!this.localSettings.getValue(IS_HEALTH_CONNECT_ENABLED) || !isForeground.getState()) return;
    if (Math.abs(now.getTime() - this.lastReadTimeMs) < MIN_READ_INTERVAL_MS) return;
    this.lastReadTimeMs = now.getTime();
    try {
      if (!(await this.confirmAccess(await healthConnect.getAccess()))) return;
      const counts = await healthConnect.readStepCounts(
        getTrailingRange(toLocalDate(now), HISTORY_DAY_COUNT),
      );
      await this.countStore.saveCounts('healthConnect', counts);
    } catch (error) {
      reportError(error);
    }
  }

  /** Resolves to whether `access` is granted. Otherwise it disables sync and shows a toast. */
  private async confirmAccess(access: HealthConnectAccess): Promise<boolean> {
    if (access === 'granted') return true;
    await this.localSettings.setValue(IS_HEALTH_CONNECT_ENABLED, false);
    this.services.toasts.showToast({
      kind: 'error',
      title: 'Health Connect is off',
      message: ACCESS_FAILURE_MESSAGES[access],
    });
    return false;
  }
}
