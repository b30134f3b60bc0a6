import { Platform } from 'react-native';
import { FakeDevice } from '../../../../dev/fakes/fake-device';
import { createHealthConnect } from '../../src/platform/health-connect';
import { createNotifications } from '../../src/platform/notifications';
import { createPedometer } from '../../src/platform/pedometer';
import { renderApp } from '../render-app';
import { healthConnectApp } from './health-connect';
import { motionSensor } from './motion-sensor';
import { notificationCenter } from './notification-center';

const ANDROID_14_API_LEVEL = 34;

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'StepRecording'
      ? jest.requireActual('./motion-sensor').getStepRecordingModule()
      : jest.requireActual('expo').requireOptionalNativeModule(name),
}));
jest.mock(
  'expo-task-manager',
  () => jest.requireActual('./notification-center').expoTaskManagerMock,
);
jest.mock('expo-sensors', () => jest.requireActual('./motion-sensor').expoSensorsMock);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./notification-center').expoNotificationsMock,
);
jest.mock(
  'react-native-health-connect',
  () => jest.requireActual('./health-connect').healthConnectMock,
);

beforeEach(() => {
  if (Platform.OS === 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_14_API_LEVEL);
  healthConnectApp.resetState();
  motionSensor.resetState();
  notificationCenter.resetState();
});

/** Renders the app on the real pedometer, notification and Health Connect adapters, over mocks of their libraries. */
export function renderAppWithAdapters({ overrides, device = new FakeDevice(), ...options } = {}) {
  motionSensor.isForeground = device.isForeground;
  notificationCenter.isForeground = device.isForeground;
  const adapters = {
    pedometer: createPedometer(),
    notifications: createNotifications(),
    healthConnect: createHealthConnect(),
  };
  return renderApp({ ...options, device, overrides: { ...adapters, ...overrides } });
}

export { healthConnectApp, motionSensor, notificationCenter };
