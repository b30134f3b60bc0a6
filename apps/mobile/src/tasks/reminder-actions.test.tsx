import { screen } from '@testing-library/react-native';
import { getButton } from '../../test/interactions';
import {
  buildRemindedHabit,
  buildTrackerReminder,
  renderWithReminders,
  restartHeadless,
} from '../../test/reminder-fixtures';
import { runAndFlush, TEST_EMAIL } from '../../test/render-app';
import { buildAssignment, buildSlot, buildSubject } from '../../test/student-fixtures';
import { buildHabitCheckWrite } from '../features/habits/habit-writes';

const HABIT = buildRemindedHabit('Read', '22:00');
const MEASURED_HABIT = buildRemindedHabit('Read', '22:00', {
  target: { comparison: 'atLeast', amount: 20 },
});
const WATER = [buildTrackerReminder('water')];
const CLASS = [
  buildTrackerReminder('attendance'),
  buildSubject(),
  buildSlot({ startTime: '14:00', endTime: '15:00' }),
];
const ASSIGNMENT = [buildTrackerReminder('assignments'), buildAssignment()];

function pressAction({ device, notification }, actionId) {
  return runAndFlush(() => device.notifications.emitResponse(notification, actionId));
}

describe('with the app killed', () => {
  it.each([
    ['done', 'habitChecks', HABIT, { date: '2027-01-14' }],
    ['addWater', 'waterEntries', WATER, { volumeMl: 250 }],
    ['present', 'attendanceMarks', CLASS, { status: 'present' }],
    ['absent', 'attendanceMarks', CLASS, { status: 'absent' }],
    ['done', 'assignments', ASSIGNMENT, { doneDate: '2027-01-14' }],
  ])('writes %s to %s', async (actionId, collection, records, expected) => {
    const app = await renderWithReminders(records);
    const { queryRecords } = await restartHeadless(app);

    await pressAction(app, actionId);

    expect(await queryRecords(collection)).toMatchObject([expected]);
  });

  it('queues one mutation for an action that is delivered twice while offline', async () => {
    const app = await renderWithReminders(WATER);
    const { services } = await restartHeadless(app);
    const { device, notification } = app;
    device.setOnline(false);

    await Promise.all([
      device.notifications.emitResponse(notification, 'addWater'),
      device.notifications.emitResponse(notification, 'addWater'),
    ]);

    const session = await services.sessionManager.restoreSession();
    expect(session.queueState.getState().pendingMutationCount).toBe(1);
  });

  it('checks the day of a reminder that is answered the next morning', async () => {
    const app = await renderWithReminders(HABIT, { now: '2027-03-02T21:00' });
    const { queryRecords } = await restartHeadless(app);
    jest.setSystemTime(new Date('2027-03-03T07:00'));

    await pressAction(app, 'done');

    expect(await queryRecords('habitChecks')).toMatchObject([{ date: '2027-03-02' }]);
  });

  it('keeps an amount that another device has logged meanwhile', async () => {
    const app = await renderWithReminders(MEASURED_HABIT);
    const { queryRecords } = await restartHeadless(app);
    app.device.apiClient.applyRemoteWrites(TEST_EMAIL, [
      buildHabitCheckWrite('Read', '2027-01-14', { amount: 35 }),
    ]);
    app.device.setOnline(false);

    await pressAction(app, 'done');
    await runAndFlush(() => app.device.setOnline(true));

    expect(await queryRecords('habitChecks')).toMatchObject([{ amount: 35 }]);
  });

  it('opens no database when no user is signed in', async () => {
    const app = await renderWithReminders(WATER);
    await runAndFlush(() => app.getServices().sessionManager.signOut());
    await restartHeadless(app);

    await pressAction(app, 'addWater');

    expect(app.device.databaseFiles.connectionByFileName.size).toBe(0);
    expect(app.device.reportedErrors).toEqual([]);
  });
});

it('ignores a second delivery after the user has removed the check', async () => {
  const app = await renderWithReminders(HABIT);
  await pressAction(app, 'done');
  await runAndFlush(() => app.getSession().dataStore.remove('habitChecks', 'Read_2027-01-14'));

  await pressAction(app, 'done');

  expect(await app.queryRecords('habitChecks')).toEqual([]);
});

it('checks a habit whose earlier check was undone before the reminder', async () => {
  const app = await renderWithReminders(HABIT);
  await app.user.press(screen.getByRole('checkbox', { name: 'Read' }));
  await app.user.press(getButton('Undo'));

  await pressAction(app, 'done');

  expect(await app.queryRecords('habitChecks')).toHaveLength(1);
});

it('raises a partial amount to the target', async () => {
  const app = await renderWithReminders([
    ...MEASURED_HABIT,
    buildHabitCheckWrite('Read', '2027-01-14', { amount: 5 }),
  ]);

  await pressAction(app, 'done');

  expect(await app.queryRecords('habitChecks')).toMatchObject([{ amount: 20 }]);
});

it('keeps a mark that the user has made in the app', async () => {
  const app = await renderWithReminders(CLASS);
  await app.user.press(getButton('Absent, Physics at 14:00'));

  await pressAction(app, 'present');

  expect(await app.queryRecords('attendanceMarks')).toMatchObject([{ status: 'absent' }]);
});

it('does not write to another account', async () => {
  const app = await renderWithReminders(WATER);
  await runAndFlush(() =>
    app
      .getServices()
      .sessionManager.signIn(app.device.apiClient.createCredentials('other@example.com')),
  );

  await pressAction(app, 'addWater');

  expect(await app.queryRecords('waterEntries')).toEqual([]);
});

it('offers 8 fl oz in imperial units', async () => {
  const { notification } = await renderWithReminders(WATER, { profile: { units: 'imperial' } });

  expect(notification.actions).toEqual([{ id: 'addWater', label: '+8 fl oz' }]);
});

it.each([
  { isDiskFull: false, shownCount: 0 },
  { isDiskFull: true, shownCount: 1 },
])(
  'leaves $shownCount notifications shown when isDiskFull is $isDiskFull',
  async ({ isDiskFull, shownCount }) => {
    const app = await renderWithReminders(HABIT);
    app.device.notifications.deliverNotification(app.notification);
    app.device.databaseFiles.isDiskFull = isDiskFull;

    await pressAction(app, 'done');

    expect(app.device.notifications.shownNotifications.size).toBe(shownCount);
  },
);

it('opens the tracker of a tapped notification without writing', async () => {
  const app = await renderWithReminders(HABIT);

  await pressAction(app, null);

  expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen();
  expect(await app.queryRecords('habitChecks')).toEqual([]);
});
