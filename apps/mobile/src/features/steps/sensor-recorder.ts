import { toLocalDate, type LocalDate } from '@all-one/domain/dates';
import { planQueryWindows, type DailyStepCount, type QueryWindow } from '@all-one/domain/steps';
import type { LocalSetting, LocalSettings } from '@all-one/sync/sqlite';
import type { Unsubscribe } from '@all-one/sync/store';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../../services';
import type { PedometerPermission } from '../../services/pedometer';
import type { StepCountStore } from './step-count-store';

const SAVE_INTERVAL_MS = 60_000;
const LAST_WINDOW: LocalSetting<QueryWindow | null> = {
  key: 'lastStepQueryWindow',
  defaultValue: null,
};

export interface SensorState {
  /** Undefined until the first `getPermission` resolves. */
  permission?: PedometerPermission;
  /** Whether steps taken while the app is closed are missing. */
  isForegroundOnly: boolean;
  /** The current day's count, including steps that are not stored yet. */
  liveCount?: DailyStepCount;
}

/** Copies the pedometer's history and live steps into this device's records. */
export class SensorRecorder {
  readonly state: StoreApi<SensorState> = createStore<SensorState>(() => ({
    isForegroundOnly: false,
  }));
  private readonly mutex = new Mutex();
  private isStarted = false;
  private unsubscribeFromSensor: Unsubscribe | undefined;
  private unsavedEvent: { count: DailyStepCount; timeMs: number } | undefined;

  constructor(
    private readonly services: DeviceServices,
    private readonly localSettings: LocalSettings,
    private readonly countStore: StepCountStore,
  ) {}

  /** Saves once a minute, and refreshes when the app enters the foreground or the background. */
  start(): Unsubscribe {
    this.isStarted = true;
    const intervalId = setInterval(
      () => void this.runTask(() => this.saveLiveCount()),
      SAVE_INTERVAL_MS,
    );
    const unsubscribe = this.services.isForeground.subscribe(() => void this.refreshCounts());
    return () => {
      this.isStarted = false;
      clearInterval(intervalId);
      unsubscribe();
      this.stopWatching();
    };
  }

  async requestPermission(): Promise<void> {
    await this.services.pedometer.requestPermission().catch(this.services.reportError);
    await this.refreshCounts();
  }

  /** Ends the live subscription. In the foreground, it then queries the history and starts a new one. */
  refreshCounts(): Promise<void> {
    const { pedometer, isForeground, clock, reportError } = this.services;
    return this.runTask(async () => {
      this.stopWatching();
      await this.saveLiveCount();
      if (!isForeground.getState()) return;

      const permission = await pedometer.getPermission();
      this.state.setState({ permission });
      if (permission !== 'granted') return;

      const currentDate = await this.saveHistory().catch(reportError);
      this.state.setState({ isForegroundOnly: !currentDate });
      await this.startWatching(currentDate ?? toLocalDate(clock.now()));
    });
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(task).catch(this.services.reportError);
  }

  /** Resolves to the date that new steps belong to, or to undefined when the system has no history. */
  private async saveHistory(): Promise<LocalDate | undefined> {
    const { pedometer, clock } = this.services;
    if (!(await pedometer.startRecording())) return undefined;

    const windows = planQueryWindows(this.localSettings.getValue(LAST_WINDOW), clock.now());
    const counts = await Promise.all(
      windows
        .filter(({ startTimeMs, endTimeMs }) => startTimeMs < endTimeMs)
        .map(async ({ date, startTimeMs, endTimeMs }) => ({
          date,
          stepCount: await pedometer.queryStepCount(new Date(startTimeMs), new Date(endTimeMs)),
        })),
    );
    await this.countStore.saveCounts('sensor', counts);
    const lastWindow = windows.at(-1) ?? null;
    await this.localSettings.setValue(LAST_WINDOW, lastWindow);
    return lastWindow?.date;
  }

  private async startWatching(date: LocalDate): Promise<void> {
    const { pedometer, clock } = this.services;
    const storedCount = (await this.countStore.readCounts('sensor', [date])).get(date) ?? 0;
    if (!this.isStarted) return;
    this.unsubscribeFromSensor = pedometer.watchStepCount((stepCount) => {
      const count = { date, stepCount: storedCount + stepCount };
      this.unsavedEvent = { count, timeMs: clock.now().getTime() };
      this.state.setState({ liveCount: count });
    });
  }

  private stopWatching(): void {
    this.unsubscribeFromSensor?.();
    this.unsubscribeFromSensor = undefined;
  }

  private async saveLiveCount(): Promise<void> {
    const event = this.unsavedEvent;
    if (!event) return;
    // The window grows to include these steps, so that no query assigns them to another date.
    const lastWindow = this.localSettings.getValue(LAST_WINDOW);
    if (lastWindow?.date === event.count.date)
      await this.localSettings.setValue(LAST_WINDOW, { ...lastWindow, endTimeMs: event.timeMs });
    await this.countStore.saveCounts('sensor', [event.count]);
    if (this.unsavedEvent === event) this.unsavedEvent = undefined;
  }
}
