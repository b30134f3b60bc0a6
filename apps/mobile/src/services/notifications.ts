import type { PermissionState } from './permission-state';

export type NotificationChannel = 'restTimer';

export interface ScheduledNotification {
  /** Scheduling replaces a pending notification with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Must be in the future. */
  triggerTime: Date;
}

export interface Notifications {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt, unless the permission is granted or the system no longer asks. */
  requestPermission(): Promise<PermissionState>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Null on a system that delivers on time without a separate permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
