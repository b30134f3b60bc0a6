import { createApiClient } from '@all-one/sync/client';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FakeDevice } from '../../../../dev/fakes/fake-device';
import { App } from '../../src/app';
import { createServices } from '../../src/create-services';
import { buildDeepLink } from '../../src/navigation/deep-links';

const OFFLINE_TEXT = 'Offline – changes will sync';
const WAIT_OPTIONS = { timeout: 20_000 };

const device = new FakeDevice();
let server;
let services;

function fetchWhenConnected(url, init) {
  return device.isConnected.getState()
    ? nodeRuntime.fetch(url, init)
    : Promise.reject(new TypeError('Network request failed'));
}

async function selectStoredMoods() {
  const { runQuery } = await nodeRuntime.importModule('dev/postgres/databases.ts');
  const rows = await runQuery(
    server.databaseUrl,
    `SELECT data FROM records WHERE collection = 'moodEntries'`,
  );
  return rows.map((row) => row.data.mood);
}

beforeAll(async () => {
  const { startTestServer } = await nodeRuntime.importModule('dev/server/start-test-server.ts');
  server = await startTestServer();
  services = createServices({
    ...device,
    apiClient: createApiClient(server.url, fetchWhenConnected),
  });
});

afterAll(async () => {
  await services.sessionManager.state.getState().session.close();
  services.snackbar.dismissMessage();
  await server.stop();
});

it('check 11: lists a mood logged offline, and stores it in PostgreSQL after reconnecting', async () => {
  await services.sessionManager.signIn(await server.signIn('user@example.com'));
  await services.sessionManager.state.getState().session.syncNow();
  device.isConnected.setState(false);
  device.links.initialUrl = buildDeepLink('Mood');
  render(<App services={services} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Good' }, WAIT_OPTIONS));

  expect(
    await screen.findByRole('button', { name: /^Delete Good at/ }, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(await act(selectStoredMoods)).toEqual([]);

  act(() => device.isConnected.setState(true));

  await waitFor(() => expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen(), WAIT_OPTIONS);
  expect(await act(selectStoredMoods)).toEqual(['good']);
});
