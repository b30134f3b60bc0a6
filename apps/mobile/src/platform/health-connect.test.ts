import { Platform } from 'react-native';
import { createHealthConnect } from './health-connect';

it('creates the service on Android only', () => {
  expect(createHealthConnect() !== null).toBe(Platform.OS === 'android');
});
