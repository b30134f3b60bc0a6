import type { TrackerName } from '@all-one/domain/trackers';
import type { Unsubscribe } from '@all-one/sync/store';
import type { StoreApi } from 'zustand/vanilla';

export interface BackgroundTasks {
  /** The tracker of a tapped notification, until its screen has been opened. */
  tappedTracker: StoreApi<TrackerName | null>;
  /** Keeps the reminders and the widget up to date while the app is mounted. */
  watchSession(): Unsubscribe;
}
