import { buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { createServices } from '../src/create-services';
import { REFRESH_DELAY_MS } from '../src/tasks/watch-session';
import { buildHabit } from './habit-records';
import { advanceTime, renderApp } from './render-app';

export function buildTrackerReminder(tracker, fields = {}) {
  return buildSetWrite('trackerReminders', tracker, { isEnabled: true, ...fields });
}

export function buildRemindedHabit(name, time, fields = {}) {
  return [...buildHabit(name, fields), buildSetWrite('habitReminders', name, { time })];
}

export function waitForRefresh() {
  return advanceTime(REFRESH_DELAY_MS);
}

/** Renders the app and waits until its reminders are scheduled. `notification` is the earliest. */
export async function renderWithReminders(records, options = {}) {
  const app = await renderApp({ records, ...options });
  await waitForRefresh();
  return { ...app, notification: app.device.notifications.listPendingNotifications()[0] };
}

/** Kills the app, then loads its bundle with no React tree, as Android does for a task. */
export async function restartHeadless({ device, getSession }, overrides = {}) {
  screen.unmount();
  await getSession()?.close();
  device.isForeground.setState(false);
  const services = createServices({ ...device, ...overrides });
  return {
    services,
    queryRecords: async (collection) =>
      (await services.sessionManager.restoreSession()).dataStore.queryRecords(collection),
  };
}
