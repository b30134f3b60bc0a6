import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getButton } from '../interactions';
import { motionSensor, renderAppWithAdapters } from '../native-mocks';
import { advanceTime, runAndFlush } from '../render-app';

function renderSteps(options = {}) {
  return renderAppWithAdapters({ initialRoute: 'Steps', ...options });
}

async function addSteps(stepCount) {
  await runAndFlush(() => motionSensor.addSteps(stepCount));
  await advanceTime(1000);
}

function getTodayCount() {
  return screen.getByText(/^[\d,]+ of\s8,000$/);
}

describe('permission', () => {
  it('check 10: offers "Open settings" after the motion permission is denied', async () => {
    Object.assign(motionSensor, { permission: 'undetermined', promptResult: 'denied' });
    const { user, device } = await renderSteps();

    await user.press(getButton('Start counting'));
    await user.press(getButton('Open settings'));

    expect(screen.getByText('Motion access is off')).toBeOnTheScreen();
    expect(device.links.appSettingsOpenCount).toBe(1);
    expect(device.reportedErrors).toEqual([]);
  });

  it('counts once the prompt is accepted', async () => {
    Object.assign(motionSensor, { permission: 'undetermined', promptResult: 'granted' });
    const { user } = await renderSteps();

    await user.press(getButton('Start counting'));
    await addSteps(40);

    expect(getTodayCount()).toHaveTextContent(/^40 /);
  });

  it('removes the banner on returning from Settings with the permission granted', async () => {
    motionSensor.permission = 'denied';
    const { resumeAppAt } = await renderSteps();

    motionSensor.permission = 'granted';
    await resumeAppAt('2027-01-14T14:41:00');

    expect(screen.queryByText('Motion access is off')).not.toBeOnTheScreen();
  });

  it('says when the phone has no sensor', async () => {
    motionSensor.isAvailable = false;

    await renderSteps();

    expect(screen.getByText('This phone has no step sensor')).toBeOnTheScreen();
  });
});

it('shows the Health Connect toggle on Android only', async () => {
  await renderSteps();

  expect(screen.queryByText('Sync Health Connect') !== null).toBe(Platform.OS === 'android');
});

describe('counting', () => {
  it('shows 0 after subscribing without a step', async () => {
    await renderSteps();

    expect(getTodayCount()).toHaveTextContent(/^0 /);
  });

  it('adds cumulative events once across a resubscription', async () => {
    const { user, resumeAppAt } = await renderSteps();
    await addSteps(3500);
    await resumeAppAt('2027-01-14T15:00:00');
    await addSteps(10);
    await addSteps(15);

    await user.press(getButton('Back'));
    await resumeAppAt('2027-01-14T15:05:00');
    await user.press(getButton(/^Steps/));

    expect(getTodayCount()).toHaveTextContent(/^3,525 /);
  });

  it('continues from the stored count after a reboot clears the sensor', async () => {
    const { restartApp } = await renderSteps();
    await addSteps(4120);
    await advanceTime(60_000);

    motionSensor.samples = [];
    await restartApp();
    await addSteps(300);

    expect(getTodayCount()).toHaveTextContent(/^4,420 /);
  });

  it('includes the steps taken while the app was closed', async () => {
    const { restartApp } = await renderSteps({ now: '2027-01-14T09:00:00' });
    await addSteps(1000);

    motionSensor.recordSteps(2000, '2027-01-14T10:00:00');
    jest.setSystemTime(new Date('2027-01-14T11:00:00'));
    await restartApp();

    expect(getTodayCount()).toHaveTextContent(/^3,000 /);
  });

  it('stores the days on which the app stayed closed', async () => {
    const { resumeAppAt, queryRecords } = await renderSteps({ now: '2027-01-10T09:00:00' });
    motionSensor.recordSteps(5000, '2027-01-10T23:59:00');
    motionSensor.recordSteps(9000, '2027-01-12T00:00:00');

    await resumeAppAt('2027-01-14T09:00:00');

    expect(await queryRecords('stepDays')).toMatchObject([
      { date: '2027-01-10', stepCount: 5000 },
      { date: '2027-01-12', stepCount: 9000 },
    ]);
  });

  it('starts from 0 at midnight while the screen is open', async () => {
    const { queryRecords } = await renderSteps({ now: '2027-01-14T23:59:30' });
    await addSteps(700);

    await advanceTime(40_000);
    await addSteps(20);

    expect(getTodayCount()).toHaveTextContent(/^20 /);
    expect(await queryRecords('stepDays')).toMatchObject([{ date: '2027-01-14', stepCount: 700 }]);
  });

  it.each([
    { elapsedSeconds: 55, expected: [] },
    { elapsedSeconds: 60, expected: [{ stepCount: 30 }] },
  ])(
    'has stored $expected.length live counts after $elapsedSeconds s',
    async ({ elapsedSeconds, expected }) => {
      const { queryRecords } = await renderSteps();
      await addSteps(30);

      await advanceTime(elapsedSeconds * 1000);

      expect(await queryRecords('stepDays')).toMatchObject(expected);
    },
  );

  it('stores live steps on entering the background', async () => {
    const { device, queryRecords } = await renderSteps();
    await addSteps(30);

    await runAndFlush(() => device.isForeground.setState(false));

    expect(await queryRecords('stepDays')).toMatchObject([{ stepCount: 30 }]);
  });

  it('counts live steps when the history query fails', async () => {
    motionSensor.queryError = new Error('the query failed');
    await renderSteps();

    await addSteps(30);

    expect(getTodayCount()).toHaveTextContent(/^30 /);
  });
});
