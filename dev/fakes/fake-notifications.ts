import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Notifications,
  ScheduledNotification,
} from '../../apps/mobile/src/services/notifications';
import type { PermissionState } from '../../apps/mobile/src/services/permission-state';

export class FakeNotifications implements Notifications {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionState = 'granted';
  readonly openExactAlarmSettings = null;
  readonly pendingNotifications = new Map<string, ScheduledNotification>();
  /** A log, which cancelling does not change. */
  readonly deliveredNotifications: StoreApi<ScheduledNotification[]> = createStore<
    ScheduledNotification[]
  >(() => []);

  getPermission(): Promise<PermissionState> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  scheduleNotification(notification: ScheduledNotification): Promise<void> {
    this.pendingNotifications.set(notification.id, notification);
    setTimeout(
      () => this.deliverNotification(notification),
      notification.triggerTime.getTime() - Date.now(),
    );
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.pendingNotifications.delete(id);
    return Promise.resolve();
  }

  cancelAllNotifications(): Promise<void> {
    this.pendingNotifications.clear();
    return Promise.resolve();
  }

  private deliverNotification(notification: ScheduledNotification): void {
    if (this.pendingNotifications.get(notification.id) !== notification) return;
    this.pendingNotifications.delete(notification.id);
    if (this.permission === 'granted')
      this.deliveredNotifications.setState((delivered) => [...delivered, notification], true);
  }
}
