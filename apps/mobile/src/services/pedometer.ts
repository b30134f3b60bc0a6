import type { Unsubscribe } from '@all-one/sync/store';
import type { PermissionState } from './permission-state';

export type PedometerPermission = PermissionState | 'no_sensor';

export interface Pedometer {
  getPermission(): Promise<PedometerPermission>;
  requestPermission(): Promise<void>;
  /** Resolves to whether the system counts steps while the app is closed. */
  startRecording(): Promise<boolean>;
  /** Requires that `startRecording` resolved to true, and that `startTime` is before `endTime`. */
  queryStepCount(startTime: Date, endTime: Date): Promise<number>;
  /** Reports the total since this call, in the foreground only. */
  watchStepCount(listener: (stepCount: number) => void): Unsubscribe;
}
