import type { TrackerName } from '@all-one/domain/trackers';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { BackgroundTasks } from '../services/background-tasks';
import type { DeviceServices } from '../services/device-services';
import type { WidgetEvent } from '../services/home-widget';
import type { NotificationResponse } from '../services/notifications';
import type { SessionManager } from '../services/session-manager';
import { getDefaultDrink } from './default-drink';
import { checkHabit, logWater } from './log-entries';
import { answerReminder } from './reminder-actions';
import { parseReminderPayload } from './reminder-notifications';
import { createReminderScheduler } from './reminder-scheduler';
import { loadTaskContext, type TaskContext } from './task-context';
import { updateWidget } from './update-widget';
import { watchSession } from './watch-session';

/** Must run while the bundle loads: a notification action or a widget tap starts the app with no React tree. */
export function registerBackgroundTasks(
  services: DeviceServices,
  sessionManager: SessionManager,
): BackgroundTasks {
  const { notifications, homeWidget, toasts, createId, reportError } = services;
  const tappedTracker = createStore<TrackerName | null>(() => null);
  const scheduleReminders = createReminderScheduler(notifications);
  const refreshMutex = new Mutex();
  const writeMutex = new Mutex();

  async function updateWidgetAndReminders(): Promise<void> {
    const state = sessionManager.state.getState();
    if (state.status === 'loading' || state.status === 'failed') return;
    const context =
      state.status === 'signed_in' ? await loadTaskContext(services, state.session) : null;
    if (homeWidget) await updateWidget(homeWidget, context).catch(reportError);
    await (context ? scheduleReminders(context) : notifications.cancelAllNotifications());
  }

  function refreshDevice(): Promise<void> {
    return refreshMutex.runExclusive(updateWidgetAndReminders).catch(reportError);
  }

  async function runTask(writeEntry: (context: TaskContext) => Promise<void>): Promise<void> {
    const session = await sessionManager.restoreSession();
    try {
      if (session)
        await writeMutex.runExclusive(async () =>
          writeEntry(await loadTaskContext(services, session)),
        );
    } catch (error) {
      reportError(error);
      toasts.showToast({ kind: 'error', title: 'Not saved. Try again in the app.' });
    }
    await refreshDevice();
    // Android can end the process once the task resolves. After a failed sync, the entry stays queued.
    await session?.syncNow();
  }

  async function handleResponse({
    notificationId,
    channel,
    payload,
    actionId,
    opensApp,
  }: NotificationResponse): Promise<void> {
    if (channel === 'restTimer') tappedTracker.setState('workouts');
    if (payload === undefined) return;
    const reminder = parseReminderPayload(payload);
    if (opensApp) tappedTracker.setState(reminder.tracker);
    if (actionId === null) return;
    await runTask(async (context) => {
      await answerReminder(context, reminder, actionId);
      // Android leaves a notification on screen after an action.
      await notifications.cancelNotification(notificationId).catch(reportError);
    });
  }

  function handleWidgetEvent(event: WidgetEvent): Promise<void> {
    return runTask(async (context) => {
      if (context.isAppLockEnabled) return;
      if (event.kind === 'addWater')
        await logWater(context, createId(), getDefaultDrink(context).volumeMl);
      if (event.kind === 'checkHabit') await checkHabit(context, event.habitId, context.today);
    });
  }

  notifications
    .setResponseHandler((response) => handleResponse(response).catch(reportError))
    .catch(reportError);
  homeWidget?.setEventHandler(handleWidgetEvent);
  return {
    tappedTracker,
    watchSession: () => watchSession(services, sessionManager, () => void refreshDevice()),
  };
}
