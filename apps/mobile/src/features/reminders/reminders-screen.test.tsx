import { screen } from '@testing-library/react-native';
import { buildHabit } from '../../../test/habit-records';
import { getButton, pickTime } from '../../../test/interactions';
import {
  buildRemindedHabit,
  buildTrackerReminder,
  renderWithReminders,
  waitForRefresh,
} from '../../../test/reminder-fixtures';
import { setSwitch } from '../../../test/switches';

async function openReminders(records = []) {
  const app = await renderWithReminders(records, { initialRoute: 'Settings' });
  await app.user.press(getButton(/^Reminders/));
  return app;
}

async function getFirstTriggerTime({ notifications }) {
  await waitForRefresh();
  return notifications.listPendingNotifications()[0]?.triggerTime;
}

it('does not ask for permission while every reminder is off', async () => {
  const { device } = await openReminders(buildHabit('Read'));

  expect(device.notifications.permission).toBe('undetermined');
});

it('schedules a reminder that is turned on', async () => {
  const { device } = await openReminders();

  await setSwitch('Mood', true);

  expect(await getFirstTriggerTime(device)).toEqual(new Date('2027-01-14T20:00'));
});

it('reschedules water after its interval changes', async () => {
  const { user, device } = await openReminders([buildTrackerReminder('water', { time: '09:00' })]);

  await user.press(getButton('Every, 2 hours'));
  await user.press(screen.getByRole('radio', { name: '4 hours' }));

  expect(await getFirstTriggerTime(device)).toEqual(new Date('2027-01-14T17:00'));
});

it('links to the system settings when permission is denied', async () => {
  const { user, device } = await openReminders();
  device.notifications.promptResult = 'denied';

  await setSwitch('Water', true);
  await user.press(getButton('Open settings'));

  expect(device.links.appSettingsOpenCount).toBe(1);
});

it('sets a time from the screen of a habit', async () => {
  const { user, device } = await renderWithReminders(buildHabit('Read'), {
    initialRoute: 'Habits',
  });
  await user.press(screen.getByText('Read'));
  await user.press(getButton('Reminder, Off'));

  await user.press(getButton('Read, Off'));
  await pickTime('21:30');

  expect(await getFirstTriggerTime(device)).toEqual(new Date('2027-01-14T21:30'));
});

it('cancels the notifications of a habit whose reminder is turned off', async () => {
  const { user, device } = await openReminders(buildRemindedHabit('Read', '22:00'));

  await user.press(getButton('Turn off the reminder for Read'));

  expect(await getFirstTriggerTime(device)).toBeUndefined();
});
