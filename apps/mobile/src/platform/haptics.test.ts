import { impactAsync, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it('confirms a write with a light impact', () => {
  haptics.confirmWrite();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('signals an error with the error pattern', () => {
  haptics.signalError();

  expect(notificationAsync).toHaveBeenCalledWith('error');
});

it('signals the end of a timer with a vibration', () => {
  haptics.signalTimerEnd();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
