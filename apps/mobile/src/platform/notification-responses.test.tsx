import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { notificationCenter, renderAppWithAdapters } from '../../test/native-mocks';
import { buildRemindedHabit, waitForRefresh } from '../../test/reminder-fixtures';
import { runAndFlush } from '../../test/render-app';

async function renderWithRequest() {
  const app = await renderAppWithAdapters({ records: buildRemindedHabit('Read', '22:00') });
  await waitForRefresh();
  const [request] = notificationCenter.pendingRequests.values();
  return { ...app, request };
}

/** In the background, Android runs the task with `dataString`, and iOS calls the listener. */
function deliverAction(request, actionIdentifier) {
  if (Platform.OS === 'ios')
    return notificationCenter.responseListener({ actionIdentifier, notification: { request } });
  const content = { dataString: JSON.stringify(request.content.data) };
  return notificationCenter.registeredTask({
    data: { actionIdentifier, notification: { request: { ...request, content } } },
  });
}

it('registers actions that open the app only on iOS', async () => {
  const { request } = await renderWithRequest();

  expect(notificationCenter.actionsByCategoryId.get(request.content.categoryIdentifier)).toEqual([
    {
      identifier: 'done',
      buttonTitle: 'Done',
      options: { opensAppToForeground: Platform.OS === 'ios' },
    },
  ]);
});

it('writes an action as the platform delivers it', async () => {
  const { request, queryRecords } = await renderWithRequest();

  await runAndFlush(() => deliverAction(request, 'done'));

  expect(await queryRecords('habitChecks')).toHaveLength(1);
});

it('opens the tracker of the notification that started the app', async () => {
  const { request, restartApp } = await renderWithRequest();
  notificationCenter.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { request },
  };

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen();
});

it('opens Workouts from the notification of the rest timer', async () => {
  await renderAppWithAdapters();
  const request = { identifier: 'rest-timer', content: { data: { channel: 'restTimer' } } };

  await runAndFlush(() =>
    notificationCenter.responseListener({
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { request },
    }),
  );

  expect(screen.getByRole('heading', { name: 'Workouts' })).toBeOnTheScreen();
});
