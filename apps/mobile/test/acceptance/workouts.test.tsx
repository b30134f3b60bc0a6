import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from '../interactions';
import { notificationCenter, renderAppWithAdapters } from '../native-mocks';
import { advanceTime, runAndFlush } from '../render-app';
import { buildWorkout, logSet, startWorkout } from '../workout-fixtures';

async function renderRunningTimer(durationSeconds, now = '2027-01-14T18:00:00') {
  const app = await renderAppWithAdapters({ initialRoute: 'Workouts', now });
  await app.user.press(getButton('New workout'));
  await app.user.press(getButton('Rest'));
  await runAndFlush(() =>
    fireEvent(screen.getByLabelText('Rest length in seconds'), 'valueChange', durationSeconds),
  );
  jest.setSystemTime(new Date(now));
  await runAndFlush(() => fireEvent.press(getButton('Start rest')));
  return { ...app, lockPhone: () => runAndFlush(() => app.device.isForeground.setState(false)) };
}

/** Moves the clock without running a JavaScript timer. */
function listNotificationsAt(time) {
  jest.setSystemTime(new Date(time));
  return notificationCenter.deliverDueNotifications();
}

async function pressEach(user, elements) {
  for (const element of elements) await user.press(element);
}

describe('the rest timer', () => {
  it('check 9: notifies a locked phone after 30 s', async () => {
    const { lockPhone } = await renderRunningTimer(30, '2027-01-14T18:00:00');

    await lockPhone();

    expect(await listNotificationsAt('2027-01-14T18:00:29.999')).toEqual([]);
    expect(await listNotificationsAt('2027-01-14T18:00:30')).toEqual(['Rest is over']);
  });

  it('does not notify early when it starts within a second', async () => {
    const { lockPhone } = await renderRunningTimer(30, '2027-01-14T18:00:00.900');

    await lockPhone();

    expect(await listNotificationsAt('2027-01-14T18:00:30.899')).toEqual([]);
  });

  it('vibrates and shows a toast instead of a notification in the foreground', async () => {
    const { device } = await renderRunningTimer(30);

    await advanceTime(30_000);

    expect(device.haptics.calls).toEqual(['signalTimerEnd']);
    expect(device.toasts.shownToasts).toMatchObject([{ title: 'Rest is over' }]);
    expect(await notificationCenter.deliverDueNotifications()).toEqual([]);
  });

  it('has 30 s left and one notification after a suspension from 45 s to 90 s', async () => {
    const { resumeAppAt, lockPhone } = await renderRunningTimer(120, '2027-01-14T18:00:00');
    await advanceTime(45_000);

    await resumeAppAt('2027-01-14T18:01:30');

    expect(screen.getByRole('progressbar', { name: 'Rest timer, 0:30 of 2:00' })).toBeOnTheScreen();
    await lockPhone();
    expect(await listNotificationsAt('2027-01-14T18:10:00')).toEqual(['Rest is over']);
  });

  it('ends on screen when notifications are denied', async () => {
    notificationCenter.promptResult = 'denied';
    const { device } = await renderRunningTimer(30);

    await advanceTime(30_000);

    expect(device.toasts.shownToasts).toMatchObject([{ title: 'Rest is over' }]);
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it('ends on another screen after a restart', async () => {
    const { device, restartApp } = await renderRunningTimer(30);

    await restartApp();
    await advanceTime(30_000);

    expect(device.toasts.shownToasts).toMatchObject([{ title: 'Rest is over' }]);
  });

  it('does not alert again on returning after its end', async () => {
    const { device, resumeAppAt } = await renderRunningTimer(30, '2027-01-14T18:00:00');

    await resumeAppAt('2027-01-14T18:05:00');

    expect(device.toasts.shownToasts).toEqual([]);
    expect(getButton('Start rest')).toBeOnTheScreen();
  });

  it('moves the notification on +30 s', async () => {
    const { user, lockPhone } = await renderRunningTimer(30, '2027-01-14T18:00:00');

    await user.press(getButton('Add 30 seconds'));
    await lockPhone();

    expect(await listNotificationsAt('2027-01-14T18:00:59')).toEqual([]);
    expect(await listNotificationsAt('2027-01-14T18:01:00')).toEqual(['Rest is over']);
  });

  it('cancels the notification on Skip rest', async () => {
    const { user, lockPhone } = await renderRunningTimer(30, '2027-01-14T18:00:00');

    await user.press(getButton('Skip rest'));
    await lockPhone();

    expect(await listNotificationsAt('2027-01-14T18:10:00')).toEqual([]);
  });

  it('cancels the notification on sign-out', async () => {
    const { getServices, lockPhone } = await renderRunningTimer(30, '2027-01-14T18:00:00');

    await runAndFlush(() => getServices().sessionManager.signOut());
    await lockPhone();

    expect(await listNotificationsAt('2027-01-14T18:10:00')).toEqual([]);
  });
});

describe('logging', () => {
  it('keeps both sets in order when the app is killed mid-workout', async () => {
    const { user, restartApp } = await renderAppWithAdapters({ initialRoute: 'Workouts' });
    await startWorkout(user, 'Squat');
    await logSet(user, 'Squat set 1', { kg: '60', reps: '8' });
    await user.press(getButton('Add set to Squat'));
    await logSet(user, 'Squat set 2', { kg: '62.5', reps: '6' });

    await restartApp();
    await user.press(getButton('Continue workout'));

    const inputs = screen.getAllByLabelText(/^Squat set \d (kg|reps)$/);
    expect(inputs.map((input) => input.props.value)).toEqual(['60', '8', '62.5', '6']);
    expect(screen.getByText('2 of 2 sets')).toBeOnTheScreen();
  });

  it("repeats last week's 4 exercises of 3 sets in at most 16 taps, without typing", async () => {
    const sets = Array(3).fill({ repCount: 10, weightKg: 50 });
    const records = buildWorkout('2027-01-07', 'Full body', {
      Squat: sets,
      'Bench press': sets,
      Deadlift: sets,
      Shrug: sets,
    });
    const { user } = await renderAppWithAdapters({
      initialRoute: 'Workouts',
      now: '2027-01-14T18:00:00',
      records,
    });
    jest.spyOn(user, 'press');

    await user.press(getButton('Repeat Full body from Thu, Jan 7'));
    await pressEach(user, screen.getAllByRole('checkbox'));
    await user.press(getButton('Finish'));

    expect(user.press.mock.calls.length).toBeLessThanOrEqual(16);
    expect(screen.getByLabelText('12 sets')).toBeOnTheScreen();
    expect(screen.getByLabelText('6,000 kg lifted')).toBeOnTheScreen();
  });
});
