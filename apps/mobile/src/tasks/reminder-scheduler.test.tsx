import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../dev/fakes/fake-device';
import { getButton } from '../../test/interactions';
import {
  buildRemindedHabit,
  renderWithReminders,
  waitForRefresh,
} from '../../test/reminder-fixtures';
import { runAndFlush, TEST_EMAIL } from '../../test/render-app';

const HABIT = buildRemindedHabit('Read', '22:00');

function renderWithDeniedPermission() {
  const device = new FakeDevice();
  device.notifications.promptResult = 'denied';
  return renderWithReminders(HABIT, { device });
}

it('asks for permission and schedules when a reminder arrives from another device', async () => {
  const { device, getSession } = await renderWithReminders([]);
  device.apiClient.applyRemoteWrites(TEST_EMAIL, HABIT);

  await runAndFlush(() => getSession().syncNow());
  await waitForRefresh();

  expect(device.notifications.permission).toBe('granted');
  expect(device.notifications.pendingNotifications.size).toBe(8);
});

it('schedules nothing while permission is denied', async () => {
  const { device } = await renderWithDeniedPermission();

  expect(device.notifications.pendingNotifications.size).toBe(0);
});

it('schedules once permission is granted in the system settings', async () => {
  const { device, resumeAppAt } = await renderWithDeniedPermission();
  device.notifications.permission = 'granted';

  await resumeAppAt('2027-01-14T15:00');
  await waitForRefresh();

  expect(device.notifications.pendingNotifications.size).toBe(8);
});

it('cancels the reminder of a habit that is checked just before the app leaves the foreground', async () => {
  const { user, device, notification } = await renderWithReminders(HABIT);

  await user.press(screen.getByRole('checkbox', { name: 'Read' }));
  await runAndFlush(() => device.isForeground.setState(false));

  expect(device.notifications.pendingNotifications.has(notification.id)).toBe(false);
});

it('keeps a reminder that the system has not delivered on time', async () => {
  const { device, notification, resumeAppAt } = await renderWithReminders(HABIT);

  await resumeAppAt('2027-01-14T22:05');
  await waitForRefresh();

  expect(device.notifications.pendingNotifications.has(notification.id)).toBe(true);
});

it('does not schedule an unchanged reminder again', async () => {
  const { user, device } = await renderWithReminders(HABIT);
  const scheduleNotification = jest.spyOn(device.notifications, 'scheduleNotification');

  await user.press(getButton('Add 250 ml of water'));
  await waitForRefresh();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('removes pending and shown reminders on sign-out', async () => {
  const { device, notification, getServices } = await renderWithReminders(HABIT);
  device.notifications.deliverNotification(notification);

  await runAndFlush(() => getServices().sessionManager.signOut());

  expect(await device.notifications.listNotificationIds()).toEqual([]);
});

it('removes the reminders of the previous account when another signs in', async () => {
  const { device, getServices } = await renderWithReminders(HABIT);

  await runAndFlush(() =>
    getServices().sessionManager.signIn(device.apiClient.createCredentials('other@example.com')),
  );
  await waitForRefresh();

  expect(await device.notifications.listNotificationIds()).toEqual([]);
});
