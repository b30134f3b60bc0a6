import { Platform } from 'react-native';

/** The system's notifications, as expo-notifications exposes them. */
export const notificationCenter = {
  resetState() {
    this.permission = 'undetermined';
    this.promptResult = 'granted';
    this.channelIds = new Set();
    this.foregroundHandler = null;
    this.pendingRequests = new Map();
    this.shownTitles = [];
    this.actionsByCategoryId = new Map();
    this.lastResponse = null;
    this.responseListener = null;
    this.taskByName = new Map();
    this.registeredTask = null;
  },

  /** The system needs no JavaScript timer, so a test calls this after it moves the clock. Resolves to every title shown so far. */
  async deliverDueNotifications() {
    const dueRequests = [...this.pendingRequests.values()].filter(
      (request) => request.timeMs <= Date.now(),
    );
    for (const request of dueRequests) {
      this.pendingRequests.delete(request.identifier);
      if (await this.isShown(request)) this.shownTitles.push(request.content.title);
    }
    return [...this.shownTitles];
  },

  async isShown(request) {
    if (this.permission !== 'granted') return false;
    if (!this.isForeground.getState()) return true;
    const behavior = await this.foregroundHandler?.handleNotification({ request });
    return behavior?.shouldShowBanner === true;
  },
};

async function getPermissionsAsync() {
  // Android 13 and later report `denied` before the first request.
  const isReportedAsDenied =
    Platform.OS === 'android' && notificationCenter.permission === 'undetermined';
  return { status: isReportedAsDenied ? 'denied' : notificationCenter.permission };
}

export const expoNotificationsMock = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener(listener) {
    notificationCenter.responseListener = listener;
  },
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse() {
    notificationCenter.lastResponse = null;
  },
  async registerTaskAsync(taskName) {
    notificationCenter.registeredTask = notificationCenter.taskByName.get(taskName);
  },
  async setNotificationCategoryAsync(categoryId, actions) {
    notificationCenter.actionsByCategoryId.set(categoryId, actions);
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.pendingRequests.values()],
  getPresentedNotificationsAsync: async () => [],
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (notificationCenter.permission === 'undetermined')
      notificationCenter.permission = notificationCenter.promptResult;
    return getPermissionsAsync();
  },
  setNotificationHandler(handler) {
    notificationCenter.foregroundHandler = handler;
  },
  async setNotificationChannelAsync(channelId) {
    notificationCenter.channelIds.add(channelId);
  },
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    if (Platform.OS === 'android' && !notificationCenter.channelIds.has(trigger.channelId))
      throw new Error(
        `trigger.channelId must name an existing channel, received ${trigger.channelId}`,
      );
    const exactTimeMs = new Date(trigger.date).getTime();
    const timeMs = Platform.OS === 'ios' ? Math.floor(exactTimeMs / 1000) * 1000 : exactTimeMs;
    notificationCenter.pendingRequests.set(identifier, { identifier, content, timeMs });
    return identifier;
  },
  async cancelScheduledNotificationAsync(identifier) {
    notificationCenter.pendingRequests.delete(identifier);
  },
  async cancelAllScheduledNotificationsAsync() {
    notificationCenter.pendingRequests.clear();
  },
  dismissNotificationAsync: async () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
};

export const expoTaskManagerMock = {
  defineTask(taskName, task) {
    notificationCenter.taskByName.set(taskName, task);
  },
};
