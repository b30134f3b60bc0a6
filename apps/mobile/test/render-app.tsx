import { PROFILE_ID } from '@all-one/domain/profile';
import { buildUpdateWrite } from '@all-one/sync/store';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { FakeDevice } from '../../../dev/fakes/fake-device';
import { App } from '../src/app';
import { createServices } from '../src/create-services';
import { buildDeepLink } from '../src/navigation/deep-links';

export const TEST_EMAIL = 'user@example.com';

/** A Thursday. Times without an offset are local, and the tests run in Europe/Amsterdam. */
export const DEFAULT_NOW = '2027-01-14T14:40:00';

/** Runs `action`, then waits for the queries, writes and renders that follow from it. */
export async function runAndFlush(action = () => undefined) {
  await act(async () => {
    await action();
  });
  // Each render can start queries whose results cause the next one.
  for (let renderIndex = 0; renderIndex < 6; renderIndex += 1)
    await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Advances the clock and runs the timers that fall due. */
export function advanceTime(durationMs) {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Testing Library's user, whose actions resolve once their writes are on screen. */
function createUser() {
  const user = userEvent.setup();
  const withFlush =
    (action) =>
    async (...args) => {
      await action(...args);
      await runAndFlush();
    };
  return {
    press: withFlush(user.press),
    longPress: withFlush(user.longPress),
    type: withFlush(user.type),
    clear: withFlush(user.clear),
    paste: withFlush(user.paste),
  };
}

/**
 * Renders the whole app, signed in, on real SQLite and a fake device.
 * `records` (writes) and `profile` (fields) are on the server beforehand, and `overrides` replaces device services.
 */
export async function renderApp({
  initialRoute = 'Home',
  now = DEFAULT_NOW,
  records = [],
  profile = {},
  locale = {},
  isSignedIn = true,
  device = new FakeDevice(),
  overrides = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });
  device.deviceLocale.setState(locale);
  device.links.initialUrl = buildDeepLink(initialRoute);
  device.apiClient.applyRemoteWrites(TEST_EMAIL, [
    buildUpdateWrite('profile', PROFILE_ID, profile),
    ...records,
  ]);

  let services = createServices({ ...device, ...overrides });
  const getSession = () => services.sessionManager.state.getState().session;
  if (isSignedIn) {
    await services.sessionManager.signIn(device.apiClient.createCredentials(TEST_EMAIL));
    await getSession().syncNow();
  }
  render(<App services={services} />);
  await runAndFlush();

  return {
    user: createUser(),
    device,
    getServices: () => services,
    getSession,
    queryRecords: (collection, query) => getSession().dataStore.queryRecords(collection, query),

    /** Kills the app and starts it again on the same device. */
    async restartApp() {
      screen.unmount();
      await getSession()?.close();
      // clearAllTimers also resets the fake clock.
      const restartTime = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(restartTime);
      services = createServices({ ...device, ...overrides });
      render(<App services={services} />);
      await runAndFlush();
    },

    /** Moves the app to the background, where no timer runs, and brings it back at `time`. */
    async resumeAppAt(time) {
      await runAndFlush(() => device.isForeground.setState(false));
      jest.setSystemTime(new Date(time));
      await runAndFlush(() => device.isForeground.setState(true));
    },
  };
}

/** Renders the app, then disconnects the device once `records` have been pulled. */
export async function renderOffline(initialRoute, records = [], options = {}) {
  const app = await renderApp({ initialRoute, records, ...options });
  await runAndFlush(() => app.device.setOnline(false));
  return app;
}
