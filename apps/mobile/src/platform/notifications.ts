import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationChannel, Notifications } from '../services/notifications';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_CHANNELS: Record<NotificationChannel, ExpoNotifications.NotificationChannelInput> = {
  restTimer: {
    name: 'Rest timer',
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

  return {
    getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
    async requestPermission() {
      await createAndroidChannels();
      return (await ExpoNotifications.requestPermissionsAsync()).status;
    },
    async scheduleNotification({ id, channel, title, body, triggerTime }) {
      await createAndroidChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { channel } },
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
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
