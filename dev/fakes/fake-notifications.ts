import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NotificationResponseHandler,
  Notifications,
  ScheduledNotification,
} from '../../apps/mobile/src/services/notifications';
import type { PermissionState } from '../../apps/mobile/src/services/permission-state';

export class FakeNotifications implements Notifications {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PermissionState = 'granted';
  readonly openExactAlarmSettings = null;
  readonly maxPendingCount = 64;
  /** Delivered and not dismissed. */
  readonly shownNotifications = new Map<string, ScheduledNotification>();
  readonly pendingNotifications = new Map<string, ScheduledNotification>();
  /** A log, which cancelling does not change. */
  readonly deliveredNotifications: StoreApi<ScheduledNotification[]> = createStore<
    ScheduledNotification[]
  >(() => []);
  private handleResponse?: NotificationResponseHandler;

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
    this.shownNotifications.delete(id);
    return Promise.resolve();
  }

  cancelAllNotifications(): Promise<void> {
    this.pendingNotifications.clear();
    this.shownNotifications.clear();
    return Promise.resolve();
  }

  listNotificationIds(): Promise<string[]> {
    return Promise.resolve([
      ...this.pendingNotifications.keys(),
      ...this.shownNotifications.keys(),
    ]);
  }

  setResponseHandler(handleResponse: NotificationResponseHandler): Promise<void> {
    this.handleResponse = handleResponse;
    return Promise.resolve();
  }

  /** Earliest first. */
  listPendingNotifications(): ScheduledNotification[] {
    return [...this.pendingNotifications.values()].sort(
      (a, b) => a.triggerTime.getTime() - b.triggerTime.getTime(),
    );
  }

  /** Presses an action as on Android, or the notification itself when `actionId` is null. */
  async emitResponse(
    { id, channel, payload }: ScheduledNotification,
    actionId: string | null,
  ): Promise<void> {
    await this.handleResponse?.({
      notificationId: id,
      channel,
      payload,
      actionId,
      opensApp: actionId === null,
    });
  }

  deliverNotification(notification: ScheduledNotification): void {
    if (this.pendingNotifications.get(notification.id) !== notification) return;
    this.pendingNotifications.delete(notification.id);
    if (this.permission !== 'granted') return;
    this.shownNotifications.set(notification.id, notification);
    this.deliveredNotifications.setState((delivered) => [...delivered, notification], true);
  }
}
