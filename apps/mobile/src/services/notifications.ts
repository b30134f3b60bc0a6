import type { PermissionState } from './permission-state';

export type NotificationChannel = 'restTimer' | 'reminders';

export interface NotificationAction {
  id: string;
  label: string;
}

export interface ScheduledNotification {
  /** Scheduling replaces a pending notification with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Must be in the future. */
  triggerTime: Date;
  actions?: readonly NotificationAction[];
  /** Returned in the response. */
  payload?: string;
}

export interface NotificationResponse {
  notificationId: string;
  channel: string | undefined;
  payload: string | undefined;
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  opensApp: boolean;
}

/** Must not reject. It can receive one response more than once. */
export type NotificationResponseHandler = (response: NotificationResponse) => Promise<void>;

export interface Notifications {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt, unless the permission is granted or the system no longer asks. */
  requestPermission(): Promise<PermissionState>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** The pending notifications, and the delivered ones that are still shown. */
  listNotificationIds(): Promise<string[]>;
  /** Must be called while the bundle loads, because an action can start the app with no React tree. */
  setResponseHandler(handleResponse: NotificationResponseHandler): Promise<void>;
  maxPendingCount: number;
  /** Null on a system that delivers on time without a separate permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
