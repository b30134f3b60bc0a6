import { screen } from '@testing-library/react-native';
import { getButton } from '../../../test/interactions';
import { healthConnectApp, motionSensor, renderAppWithAdapters } from '../../../test/native-mocks';
import { advanceTime, runAndFlush } from '../../../test/render-app';
import { getSwitch, setSwitch } from '../../../test/switches';

const SYNC_LABEL = 'Sync Health Connect';

function renderSteps(options = {}) {
  return renderAppWithAdapters({ initialRoute: 'Steps', now: '2027-01-14T14:40:00', ...options });
}

describe('turning sync on', () => {
  it('requests read access to Steps only', async () => {
    await renderSteps();

    await setSwitch(SYNC_LABEL, true);

    expect(healthConnectApp.grantedPermissions).toEqual([
      { accessType: 'read', recordType: 'Steps' },
    ]);
    expect(getSwitch(SYNC_LABEL)).toHaveProp('on', true);
  });

  it.each([
    { state: { acceptsRequest: false }, expected: 'Allow Steps in Health Connect' },
    { state: { sdkStatus: 1 }, expected: 'This phone doesn’t support it' },
    { state: { sdkStatus: 2 }, expected: 'Install or update it in Google Play' },
  ])('stays off and names the cause for $state', async ({ state, expected }) => {
    Object.assign(healthConnectApp, state);
    const { device } = await renderSteps();

    await setSwitch(SYNC_LABEL, true);

    expect(getSwitch(SYNC_LABEL)).toHaveProp('on', false);
    expect(device.toasts.shownToasts).toMatchObject([{ message: expected }]);
  });

  it('is suggested when the recording module is missing', async () => {
    motionSensor.hasRecordingModule = false;

    await renderSteps();

    expect(screen.getByText(/only while the app is open. Health Connect can/)).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it.each([
    { sensorCount: 3000, healthConnectCount: 5000, expected: '5,000 of 8,000' },
    { sensorCount: 6000, healthConnectCount: 5000, expected: '6,000 of 8,000' },
  ])(
    'shows the larger of $sensorCount and $healthConnectCount',
    async ({ sensorCount, healthConnectCount, expected }) => {
      healthConnectApp.stepCountsByDate = { '2027-01-14': healthConnectCount };
      await renderSteps();
      await runAndFlush(() => motionSensor.addSteps(sensorCount));

      await setSwitch(SYNC_LABEL, true);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('stores the last 30 days', async () => {
    healthConnectApp.stepCountsByDate = { '2026-12-15': 100, '2026-12-16': 200 };
    const { queryRecords } = await renderSteps();

    await setSwitch(SYNC_LABEL, true);

    expect(await queryRecords('stepDays')).toMatchObject([
      { date: '2026-12-16', stepCount: 200, source: 'healthConnect' },
    ]);
  });

  it('initializes the client again in a new process', async () => {
    const { restartApp } = await renderSteps();
    await setSwitch(SYNC_LABEL, true);

    Object.assign(healthConnectApp, {
      isInitialized: false,
      stepCountsByDate: { '2027-01-14': 900 },
    });
    await restartApp();

    expect(screen.getByText('900 of 8,000')).toBeOnTheScreen();
  });

  it('reads at most once a minute', async () => {
    const { resumeAppAt } = await renderSteps();
    await setSwitch(SYNC_LABEL, true);

    await resumeAppAt('2027-01-14T14:40:59');

    expect(healthConnectApp.readCount).toBe(1);
  });

  it('stops when sync is turned off', async () => {
    await renderSteps();
    await setSwitch(SYNC_LABEL, true);

    await setSwitch(SYNC_LABEL, false);
    await advanceTime(120_000);

    expect(healthConnectApp.readCount).toBe(1);
  });

  it('leaves sync on after a quota error', async () => {
    await renderSteps();
    await setSwitch(SYNC_LABEL, true);

    healthConnectApp.readError = new Error('API call quota exceeded');
    await advanceTime(60_000);

    expect(healthConnectApp.readCount).toBe(2);
    expect(getSwitch(SYNC_LABEL)).toHaveProp('on', true);
  });

  it('switches sync off and continues with the sensor when access is revoked', async () => {
    const { resumeAppAt } = await renderSteps();
    await setSwitch(SYNC_LABEL, true);

    healthConnectApp.grantedPermissions = [];
    await resumeAppAt('2027-01-14T15:00:00');
    await runAndFlush(() => motionSensor.addSteps(250));

    expect(getSwitch(SYNC_LABEL)).toHaveProp('on', false);
    expect(screen.getByText('250 of 8,000')).toBeOnTheScreen();
  });
});

describe('the privacy screen', () => {
  it('opens from Steps', async () => {
    const { user } = await renderSteps();

    await user.press(getButton('How your steps are used'));

    expect(screen.getByRole('heading', { name: 'Steps and privacy' })).toBeOnTheScreen();
  });

  it('opens from a link while the app runs', async () => {
    const { device } = await renderSteps();

    await runAndFlush(() => device.links.emitUrl('allone://health-privacy'));

    expect(screen.getByRole('heading', { name: 'Steps and privacy' })).toBeOnTheScreen();
  });

  it('opens from a link that launches the app while signed out', async () => {
    const { device, restartApp } = await renderSteps({ isSignedIn: false });

    device.links.initialUrl = 'allone://health-privacy';
    await restartApp();

    expect(screen.getByRole('heading', { name: 'Steps and privacy' })).toBeOnTheScreen();
  });
});
