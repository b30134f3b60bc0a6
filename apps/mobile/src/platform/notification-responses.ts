import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import type { NotificationResponse, NotificationResponseHandler } from '../services/notifications';

const TASK_NAME = 'notification-response';

const dataSchema = object({ channel: string(), payload: string() }).json();

/** iOS runs no task for an action, so there an action must open the app. */
export function doActionsOpenApp(): boolean {
  return Platform.OS === 'ios';
}

function toNotificationResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse {
  const { identifier, content } = notification.request;
  // The task receives `dataString` in place of `data`.
  const { channel, payload } = dataSchema.cast(
    content.data ?? ('dataString' in content ? content.dataString : {}),
  );
  const isTap = actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER;
  return {
    notificationId: identifier,
    channel,
    payload,
    actionId: isTap ? null : actionIdentifier,
    opensApp: isTap || doActionsOpenApp(),
  };
}

export async function setResponseHandler(
  handleResponse: NotificationResponseHandler,
): Promise<void> {
  function consumeResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    void handleResponse(toNotificationResponse(response));
  }

  ExpoNotifications.addNotificationResponseReceivedListener(consumeResponse);
  // The response that started the app was emitted before the listener existed.
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) consumeResponse(launchResponse);
  if (doActionsOpenApp()) return;

  defineTask<ExpoNotifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handleResponse(toNotificationResponse(data));
  });
  await ExpoNotifications.registerTaskAsync(TASK_NAME);
}
