import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  NotificationAction,
  NotificationChannel,
  Notifications,
} from '../services/notifications';
import { doActionsOpenApp, setResponseHandler } from './notification-responses';

const ANDROID_12_API_LEVEL = 31;
const IOS_MAX_PENDING_COUNT = 64;
// AlarmManager throws above 500 alarms per app.
const ANDROID_MAX_PENDING_COUNT = 400;

const ANDROID_CHANNELS: Record<NotificationChannel, ExpoNotifications.NotificationChannelInput> = {
  restTimer: {
    name: 'Rest timer',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  reminders: {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS))
    await ExpoNotifications.setNotificationChannelAsync(channelId, channel);
}

// In the foreground, the rest timer ends with a vibration and a toast instead.
function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  const isShown = request.content.data?.channel !== 'restTimer';
  return Promise.resolve({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  const registeredCategoryIds = new Set<string>();
  let areChannelsCreated = false;

  async function registerCategory(actions: readonly NotificationAction[]): Promise<string> {
    // expo-notifications does not support ":" or "-" in a category identifier.
    const categoryId = actions
      .map(({ id, label }) => id + label)
      .join('_')
      .replace(/\W/g, '');
    if (registeredCategoryIds.has(categoryId)) return categoryId;
    await ExpoNotifications.setNotificationCategoryAsync(
      categoryId,
      actions.map(({ id, label }) => ({
        identifier: id,
        buttonTitle: label,
        options: { opensAppToForeground: doActionsOpenApp() },
      })),
    );
    registeredCategoryIds.add(categoryId);
    return categoryId;
  }

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    setResponseHandler,
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
    async requestPermission() {
      await createAndroidChannels();
      return (await ExpoNotifications.requestPermissionsAsync()).status;
    },
    async scheduleNotification({ id, channel, title, body, triggerTime, actions, payload }) {
      if (!areChannelsCreated) await createAndroidChannels();
      areChannelsCreated = true;
      const category = actions && { categoryIdentifier: await registerCategory(actions) };
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: payload === undefined ? { channel } : { channel, payload },
          ...category,
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to seconds, which would deliver it early.
          date: Math.ceil(triggerTime.getTime() / 1000) * 1000,
          channelId: channel,
        },
      });
    },
    async cancelNotification(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },
    async cancelAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    async listNotificationIds() {
      const pendingRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      const shownNotifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return [...pendingRequests, ...shownNotifications.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
      );
    },
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
