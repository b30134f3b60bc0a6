import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectionStore } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])('is $expected when NetInfo reports $isConnected', ({ isConnected, expected }) => {
  const store = createConnectionStore();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(store.getState()).toBe(expected);
});

it('disables the reachability probe', () => {
  createConnectionStore();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it('refreshes the state on foreground', () => {
  createConnectionStore();
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
