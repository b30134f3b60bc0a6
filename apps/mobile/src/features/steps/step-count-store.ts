import type { LocalDate } from '@all-one/domain/dates';
import {
  buildStepDayId,
  MAX_STEP_COUNT,
  type DailyStepCount,
  type StepSource,
} from '@all-one/domain/steps';
import { buildSetWrite, type DataStore } from '@all-one/sync/store';
import type { DeviceServices } from '../../services';

export const DEVICE_ID_KEY = 'deviceId';

/** This device's `stepDays` records. */
export class StepCountStore {
  private deviceIdPromise: Promise<string> | undefined;

  constructor(
    private readonly services: DeviceServices,
    private readonly dataStore: DataStore,
  ) {}

  async readCounts(
    source: StepSource,
    dates: readonly LocalDate[],
  ): Promise<Map<LocalDate, number>> {
    const deviceId = await this.getDeviceId();
    const ids = dates.map((date) => buildStepDayId({ date, deviceId, source }));
    const stepDays = await this.dataStore.queryRecords('stepDays', { ids });
    return new Map(stepDays.map(({ date, stepCount }) => [date, stepCount]));
  }

  /** A sensor count is never lowered, because the sensor's history can be incomplete. */
  async saveCounts(source: StepSource, counts: readonly DailyStepCount[]): Promise<void> {
    const deviceId = await this.getDeviceId();
    const storedCounts = await this.readCounts(
      source,
      counts.map(({ date }) => date),
    );
    const writes = counts
      .map(({ date, stepCount }) => ({
        date,
        deviceId,
        source,
        stepCount: Math.min(stepCount, MAX_STEP_COUNT),
      }))
      .filter(({ date, stepCount }) => {
        const storedCount = storedCounts.get(date) ?? 0;
        return source === 'sensor' ? stepCount > storedCount : stepCount !== storedCount;
      })
      .map((stepDay) => buildSetWrite('stepDays', buildStepDayId(stepDay), stepDay));
    if (writes.length > 0) await this.dataStore.writeBatch(writes);
  }

  // Concurrent first calls share one promise, so that they create one id. A failed call is retried.
  private getDeviceId(): Promise<string> {
    this.deviceIdPromise ??= this.loadDeviceId().catch((error: unknown) => {
      this.deviceIdPromise = undefined;
      throw error;
    });
    return this.deviceIdPromise;
  }

  // Secure storage is excluded from backups, so a restored phone gets an id of its own.
  private async loadDeviceId(): Promise<string> {
    const { secureStorage, createId } = this.services;
    const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = createId();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }
}
