import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';
import { getButton } from '../../../test/interactions';
import {
  buildRemindedHabit,
  renderWithReminders,
  restartHeadless,
  waitForRefresh,
} from '../../../test/reminder-fixtures';
import { advanceTime, runAndFlush } from '../../../test/render-app';
import { getSwitch, setSwitch } from '../../../test/switches';
import { App } from '../../app';
import { REST_TIMER } from '../workouts/rest-timer/use-rest-timer';

const LATER_TIME = '2027-01-14T15:00';

function renderSettings() {
  return renderWithReminders(buildRemindedHabit('Read', '22:00'), { initialRoute: 'Settings' });
}

function querySettingsHeading() {
  return screen.queryByRole('heading', { name: 'Settings' });
}

async function setLockEnabled(isOn) {
  await setSwitch('App lock', isOn);
  await waitForRefresh();
}

/** `promptResult` answers the prompts that follow the one that turns the lock on. */
async function renderWithLock(promptResult = 'success') {
  const app = await renderSettings();
  await setLockEnabled(true);
  app.device.deviceLock.promptResult = promptResult;
  return app;
}

describe('the setting', () => {
  it('stays off on a phone with no passcode', async () => {
    const { device } = await renderSettings();
    device.deviceLock.promptResult = 'no_screen_lock';

    await setLockEnabled(true);

    expect(getSwitch('App lock')).toHaveProp('on', false);
    expect(screen.getByText('Set a passcode in your phone’s settings first.')).toBeOnTheScreen();
  });

  it('stays on after a reinstall that keeps only the keychain', async () => {
    const { device, restartApp } = await renderWithLock('failed');
    device.databaseFiles.connectionByFileName.clear();

    await restartApp();

    expect(getButton('Unlock')).toBeOnTheScreen();
  });

  it('stays on when authentication fails', async () => {
    await renderWithLock('failed');

    await setLockEnabled(false);

    expect(getSwitch('App lock')).toHaveProp('on', true);
  });
});

describe('locking', () => {
  it('locks at start', async () => {
    const { restartApp } = await renderWithLock('failed');

    await restartApp();

    expect(getButton('Unlock')).toBeOnTheScreen();
    expect(querySettingsHeading()).not.toBeOnTheScreen();
  });

  it('keeps typed text while locked', async () => {
    const { user, device, resumeAppAt } = await renderWithLock('failed');
    await runAndFlush(() => device.links.emitUrl('allone://water'));
    await user.type(screen.getByLabelText('Custom amount'), '330');
    await resumeAppAt(LATER_TIME);
    device.deviceLock.promptResult = 'success';

    await user.press(getButton('Unlock'));

    expect(screen.getByLabelText('Custom amount')).toHaveDisplayValue('330');
  });

  it('does not prompt again when a cancelled passcode screen returns to the app', async () => {
    const { device, resumeAppAt } = await renderWithLock('failed');
    device.deviceLock.promptCount = 0;

    await resumeAppAt(LATER_TIME);
    await resumeAppAt(LATER_TIME);

    expect(device.deviceLock.promptCount).toBe(1);
  });

  it('covers the screen that a link opens', async () => {
    const { device, resumeAppAt } = await renderWithLock('failed');
    await resumeAppAt(LATER_TIME);

    await runAndFlush(() => device.links.emitUrl('allone://water'));

    expect(screen.getByRole('heading')).toHaveTextContent('The app is locked');
  });

  it('shows the screen of the link that started the app once it is unlocked', async () => {
    const { user, device, restartApp } = await renderWithLock('failed');
    device.links.initialUrl = 'allone://expenses/add';
    await restartApp();
    device.deviceLock.promptResult = 'success';

    await user.press(getButton('Unlock'));

    expect(screen.getByRole('heading', { name: 'Add expense' })).toBeOnTheScreen();
  });

  it('shows the tracker of the notification that started the app once it is unlocked', async () => {
    const app = await renderWithLock('failed');
    const { user, device, notification } = app;
    device.links.initialUrl = null;
    const { services } = await restartHeadless(app);
    await device.notifications.emitResponse(notification, null);
    device.isForeground.setState(true);
    render(<App services={services} />);
    await runAndFlush();
    device.deviceLock.promptResult = 'success';

    await user.press(getButton('Unlock'));

    expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen();
  });

  it('dismisses a keyboard that opens while locked', async () => {
    const { resumeAppAt } = await renderWithLock('failed');
    await resumeAppAt(LATER_TIME);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await runAndFlush(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
    );

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('hides an open picker, which is a native modal', async () => {
    const { user, resumeAppAt } = await renderWithLock('failed');
    await user.press(getButton(/^Reminders/));
    await user.press(getButton('Read, 22:00'));

    await resumeAppAt(LATER_TIME);

    expect(screen.UNSAFE_getByType(TimePickerModal.type).props.visible).toBe(false);
  });

  it('opens with a warning after the passcode was removed', async () => {
    const { resumeAppAt } = await renderWithLock('no_screen_lock');

    await resumeAppAt(LATER_TIME);

    expect(
      screen.getByText('The app lock won’t work until this phone has a passcode again.'),
    ).toBeOnTheScreen();
  });

  it('ends the rest timer while locked', async () => {
    const { device, getSession, resumeAppAt } = await renderWithLock('failed');
    await runAndFlush(() =>
      getSession().localSettings.setValue(REST_TIMER, {
        endTimeMs: Date.parse('2027-01-14T14:41:00'),
        durationSeconds: 60,
      }),
    );
    const signalTimerEnd = jest.spyOn(device.haptics, 'signalTimerEnd');
    await resumeAppAt('2027-01-14T14:40:50');

    await advanceTime(10_000);

    expect(signalTimerEnd).toHaveBeenCalledTimes(1);
  });
});

describe('outside the app', () => {
  it('covers the screen in the iOS app switcher', async () => {
    const { device } = await renderWithLock();

    await runAndFlush(() => device.deviceLock.isInactive.setState(true));

    expect(querySettingsHeading()).not.toBeOnTheScreen();
  });

  it('secures the Android window', async () => {
    const { device } = await renderWithLock();

    expect(device.deviceLock.isWindowSecure).toBe(true);
  });

  it('replaces the reminders with ones that have no name and no action', async () => {
    const { device } = await renderWithLock();

    const contents = device.notifications
      .listPendingNotifications()
      .map(({ title, body, actions }) => ({ title, body, actions }));

    expect(contents).toEqual(
      Array(8).fill({ title: 'Time for a habit', body: 'Open the app to log it.' }),
    );
  });

  it('dismisses a reminder that already shows a name', async () => {
    const { device, notification, resumeAppAt } = await renderSettings();
    await resumeAppAt('2027-01-14T22:01');
    device.notifications.deliverNotification(notification);

    await setLockEnabled(true);

    expect(device.notifications.shownNotifications.size).toBe(0);
  });

  it('keeps the notification of the rest timer', async () => {
    const { device } = await renderSettings();
    await device.notifications.scheduleNotification({
      id: 'rest-timer',
      channel: 'restTimer',
      triggerTime: new Date(LATER_TIME),
    });

    await setLockEnabled(true);

    expect(device.notifications.pendingNotifications.has('rest-timer')).toBe(true);
  });

  it('shows only a message in the widget', async () => {
    const { device } = await renderSettings();
    await runAndFlush(() => device.homeWidget.addToHomeScreen());

    await setLockEnabled(true);

    expect(device.homeWidget.content.getState()).toEqual({
      kind: 'message',
      text: 'App lock is on. Tap to open the app.',
    });
  });
});
