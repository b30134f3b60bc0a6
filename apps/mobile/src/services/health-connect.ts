import type { DateRange } from '@all-one/domain/dates';
import type { DailyStepCount } from '@all-one/domain/steps';

export type HealthConnectAccess = 'granted' | 'denied' | 'update_required' | 'unavailable';

/** Read access to Steps in Android's Health Connect. */
export interface HealthConnect {
  getAccess(): Promise<HealthConnectAccess>;
  /** Opens the system's permission screen, so only a tap may call it. */
  requestAccess(): Promise<HealthConnectAccess>;
  /** Requires that `getAccess` or `requestAccess` resolved to `granted` in this process. */
  readStepCounts(range: DateRange): Promise<DailyStepCount[]>;
}
