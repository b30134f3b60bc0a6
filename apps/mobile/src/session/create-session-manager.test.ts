import { createAuthService } from '@all-one/sync/client';
import { FakeDevice } from '../../../../dev/fakes/fake-device';
import { createSessionManager } from './create-session-manager';

const EMAIL = 'user@example.com';
const ENTRY = { date: '2027-01-14', loggedAt: '2027-01-14T09:00:00.000Z', volumeMl: 250 };
const STORAGE_ERROR = new Error('disk I/O error');

let device;
let sessionManager;

const getSession = () => sessionManager.state.getState().session;
const queryEntries = () => getSession().dataStore.queryRecords('waterEntries');

function signIn(email, options) {
  return sessionManager.signIn(device.apiClient.createCredentials(email), options);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  device = new FakeDevice();
  sessionManager = createSessionManager(device, createAuthService(device.apiClient));
  await signIn(EMAIL);
  await getSession().dataStore.set('waterEntries', 'a', ENTRY);
  await getSession().syncNow();
});

describe('signIn with another uid', () => {
  it('keeps the previous records when the credentials cannot be stored', async () => {
    jest.spyOn(device.secureStorage, 'setItem').mockRejectedValue(STORAGE_ERROR);

    await expect(signIn('other@example.com')).rejects.toBe(STORAGE_ERROR);

    expect(await queryEntries()).toMatchObject([ENTRY]);
  });

  it('keeps the previous records when the network fails before they are copied', async () => {
    device.apiClient.deleteAccount(EMAIL);
    device.setOnline(false);

    await expect(signIn(EMAIL, { copiesRecords: true })).rejects.toThrow();

    expect(await queryEntries()).toMatchObject([ENTRY]);
  });

  it('succeeds when the previous database cannot be deleted', async () => {
    jest.spyOn(device.databaseFiles, 'deleteDatabase').mockRejectedValue(STORAGE_ERROR);

    await signIn('other@example.com');

    expect(getSession().email).toBe('other@example.com');
    expect(device.reportedErrors).toEqual([STORAGE_ERROR]);
  });
});

describe('signOut', () => {
  it('keeps the records when the credentials cannot be deleted', async () => {
    jest.spyOn(device.secureStorage, 'deleteItem').mockRejectedValue(STORAGE_ERROR);

    await expect(sessionManager.signOut()).rejects.toBe(STORAGE_ERROR);

    expect(await queryEntries()).toMatchObject([ENTRY]);
  });

  it('deletes a database that fails to close', async () => {
    jest.spyOn(getSession(), 'close').mockRejectedValue(STORAGE_ERROR);

    await sessionManager.signOut();

    expect(device.databaseFiles.connectionByFileName.size).toBe(0);
  });
});
