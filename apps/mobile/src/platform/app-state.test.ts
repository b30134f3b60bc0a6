import { AppState } from 'react-native';
import { createForegroundStore } from './app-state';

it('starts as false when a background task launches the app', () => {
  AppState.currentState = 'background';

  expect(createForegroundStore().getState()).toBe(false);
});

it.each([
  { previousState: 'background', appState: 'active', expected: true },
  { previousState: 'active', appState: 'inactive', expected: true },
  { previousState: 'active', appState: 'background', expected: false },
])(
  'is $expected after a change from $previousState to $appState',
  ({ previousState, appState, expected }) => {
    AppState.currentState = previousState;
    const isForeground = createForegroundStore();
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(appState);

    expect(isForeground.getState()).toBe(expected);
  },
);
