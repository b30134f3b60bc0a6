import { buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import { screen } from '@testing-library/react-native';
import { buildHttpError } from '../../../../dev/fakes/fake-api-client';
import { getButton } from '../../test/interactions';
import { renderApp, runAndFlush, TEST_EMAIL } from '../../test/render-app';

const GOAL = {
  title: 'Books',
  category: 'learning',
  unit: 'count',
  startValue: 0,
  currentValue: 0,
  targetValue: 10,
  deadline: '2027-01-31',
};

afterEach(() => jest.restoreAllMocks());

describe('the sync banner', () => {
  it('shows offline when the phone is connected but the server is unreachable', async () => {
    const { user, device } = await renderApp();
    device.apiClient.forcedResponse = { kind: 'network_error' };

    await user.press(getButton('Add 250 ml of water'));

    expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  });

  it('shows "Can\'t sync" when the server rejects the request', async () => {
    const { user, device } = await renderApp();
    device.apiClient.forcedResponse = buildHttpError(409, 'unsupported_schema_version');

    await user.press(getButton('Add 250 ml of water'));

    expect(screen.getByText(/Can't sync/)).toBeOnTheScreen();
  });
});

describe('a rejected mutation', () => {
  async function renderGoalDeletedOnServer() {
    const app = await renderApp({
      initialRoute: 'Goals',
      records: [buildSetWrite('goals', 'books', GOAL)],
    });
    app.device.apiClient.applyRemoteWrites(TEST_EMAIL, [buildRemoveWrite('goals', 'books')]);
    return app;
  }

  it('is rolled back with a toast', async () => {
    const { user, device } = await renderGoalDeletedOnServer();

    await user.press(getButton('+1 for Books'));

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
    expect(device.toasts.shownToasts).toMatchObject([
      { title: 'A change was undone', message: 'It was deleted on another device' },
    ]);
  });

  it('keeps its toast for the foreground', async () => {
    const { device, getSession } = await renderGoalDeletedOnServer();
    await runAndFlush(() => device.isForeground.setState(false));
    await runAndFlush(() => getSession().dataStore.increment('goals', 'books', 'currentValue', 1));
    expect(device.toasts.shownToasts).toHaveLength(0);

    await runAndFlush(() => device.isForeground.setState(true));

    expect(device.toasts.shownToasts).toHaveLength(1);
  });
});

describe('errors', () => {
  it('leads back from a screen that failed to load', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { user, getSession } = await renderApp();
    jest
      .spyOn(getSession().dataStore, 'subscribe')
      .mockImplementation((_collection, _query, observer) =>
        observer.onError(new Error('disk I/O error')),
      );
    await user.press(getButton(/^Water:/));
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await user.press(getButton('Back'));

    expect(getButton(/^Water:/)).toBeOnTheScreen();
  });

  it('stays signed in when the keychain is unreadable at launch', async () => {
    const { user, device, restartApp } = await renderApp();
    device.secureStorage.isReadable = false;
    await restartApp();
    device.secureStorage.isReadable = true;

    await user.press(getButton('Try again'));

    expect(getButton('Settings')).toBeOnTheScreen();
  });
});

it('hides an open sheet when a link opens another screen', async () => {
  const { user, device } = await renderApp({ initialRoute: 'Water' });
  await user.press(getButton('Change water goal'));

  await runAndFlush(() => device.links.emitUrl('allone://mood'));

  expect(screen.queryByText('Daily water goal')).toBeNull();
  expect(getButton('Search notes')).toBeOnTheScreen();
});
