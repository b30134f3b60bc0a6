import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildHttpError, FakeApiClient } from '../../../../dev/fakes/fake-api-client';
import { buildGoal, buildMoodEntry, openTestDatabase } from '../../test/open-test-database';
import { buildSetWrite, buildUpdateWrite } from '../store';
import { createApiClient } from './api-client';
import { SYNC_TIMEOUT_MS } from './send-sync-request';
import { SyncClient } from './sync-client';
import { startSyncScheduler } from './sync-scheduler';

const EMAIL = 'user@example.com';

let apiClient;
let database;
let syncClient;

function createSyncClient(options = {}) {
  return new SyncClient({
    credentials: apiClient.createCredentials(EMAIL),
    apiClient,
    database,
    reportError: expect.fail,
    ...options,
  });
}

function queueMoodEntries(entryCount, fields = {}) {
  return database.dataStore.writeBatch(
    Array.from({ length: entryCount }, (_, index) =>
      buildSetWrite('moodEntries', `entry-${index}`, buildMoodEntry(fields)),
    ),
  );
}

/** Returns an array that receives each `currentValue` that a subscriber sees. */
function collectGoalValues() {
  const values = [];
  database.dataStore.subscribe(
    'goals',
    {},
    { onChange: ([goal]) => values.push(goal.currentValue), onError: expect.fail },
  );
  return values;
}

beforeEach(async () => {
  vi.useFakeTimers();
  apiClient = new FakeApiClient();
  database = await openTestDatabase({ uid: apiClient.createCredentials(EMAIL).uid });
  syncClient = createSyncClient();
});

afterEach(() => vi.useRealTimers());

describe('SyncClient', () => {
  it.each([
    { mutationCount: 500, expected: [500] },
    { mutationCount: 501, expected: [500, 1] },
  ])(
    'sends $mutationCount mutations in batches of $expected',
    async ({ mutationCount, expected }) => {
      await queueMoodEntries(mutationCount);

      await syncClient.syncNow();

      expect(apiClient.requests.map(({ body }) => body.mutations.length)).toEqual(expected);
    },
  );

  it('fills a batch to just below 512 KiB', async () => {
    await queueMoodEntries(100, { note: '水'.repeat(2000) });

    await syncClient.syncNow();

    const kibibytes =
      Buffer.byteLength(JSON.stringify(apiClient.requests[0].body.mutations)) / 1024;
    expect(kibibytes).toBeGreaterThan(505);
    expect(kibibytes).toBeLessThanOrEqual(512);
  });

  it.each([
    { response: { kind: 'network_error' }, failure: 'network_error' },
    { response: buildHttpError(500, 'internal_error'), failure: 'server_unavailable' },
    { response: buildHttpError(429, 'rate_limited'), failure: 'server_unavailable' },
    { response: buildHttpError(401, 'unauthorized'), failure: 'unauthorized' },
    { response: buildHttpError(400, 'invalid_request'), failure: 'request_refused' },
    { response: buildHttpError(409, 'unsupported_schema_version'), failure: 'request_refused' },
    { response: { kind: 'success', body: undefined }, failure: 'request_refused' },
    {
      response: {
        kind: 'success',
        body: { results: [], records: [], cursor: '1', hasMore: false },
      },
      failure: 'request_refused',
    },
  ])('keeps the queue and reports $failure for $response', async ({ response, failure }) => {
    await queueMoodEntries(1);
    apiClient.forcedResponse = response;

    await syncClient.syncNow();

    expect(syncClient.status.getState().failure).toBe(failure);
    expect(database.queueState.getState().pendingMutationCount).toBe(1);
  });

  it('aborts a request at its timeout', async () => {
    const fetchUntilAborted = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const client = createSyncClient({ apiClient: createApiClient('', fetchUntilAborted) });

    void client.syncNow();
    await vi.advanceTimersByTimeAsync(SYNC_TIMEOUT_MS);

    expect(client.status.getState()).toMatchObject({ isSyncing: false, failure: 'network_error' });
  });

  it('halves the batch after each timeout and doubles it after each success', async () => {
    await queueMoodEntries(400);
    apiClient.forcedResponse = { kind: 'timeout' };
    await syncClient.syncNow();
    await syncClient.syncNow();
    apiClient.forcedResponse = null;

    await syncClient.syncNow();

    expect(apiClient.requests.map(({ body }) => body.mutations.length)).toEqual([
      400, 200, 100, 200, 100,
    ]);
  });

  it('never shows the older server value of a record written during a request', async () => {
    await database.dataStore.set('goals', 'a', buildGoal({ currentValue: 0 }));
    const values = collectGoalValues();

    await Promise.all([
      syncClient.syncNow(),
      database.dataStore.increment('goals', 'a', 'currentValue', 5),
    ]);

    expect(values).toEqual([0, 5]);
  });

  it("rolls a rejected update back to the server's record", async () => {
    await database.dataStore.set('goals', 'a', buildGoal({ startValue: 0, targetValue: 10 }));
    await syncClient.syncNow();
    apiClient.applyRemoteWrites(EMAIL, [buildUpdateWrite('goals', 'a', { startValue: 8 })]);
    await database.dataStore.update('goals', 'a', { targetValue: 5 });

    await syncClient.syncNow();

    expect(await database.dataStore.getRecord('goals', 'a')).toMatchObject({
      startValue: 8,
      targetValue: 10,
    });
    expect(database.queueState.getState()).toMatchObject({
      rejectionCount: 1,
      lastRejectionCode: 'invalid_record',
    });
  });
});

describe('a prefetched page', () => {
  const FIRST_PAGE = {
    kind: 'success',
    body: { results: [], records: [], cursor: '0', hasMore: true },
  };

  /** Answers the next request with `FIRST_PAGE`, and delays the response after it by one second. */
  function delaySecondPage() {
    const sendRequest = apiClient.sendRequest.bind(apiClient);
    vi.spyOn(apiClient, 'sendRequest')
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockImplementationOnce(
        (request) => new Promise((resolve) => setTimeout(resolve, 1000, sendRequest(request))),
      );
  }

  it('does not overwrite a record that was written while it was in flight', async () => {
    await database.dataStore.set('goals', 'a', buildGoal({ currentValue: 0 }));
    await syncClient.syncNow();
    const values = collectGoalValues();
    delaySecondPage();
    void syncClient.syncNow();
    await vi.advanceTimersByTimeAsync(0);

    await database.dataStore.increment('goals', 'a', 'currentValue', 5);
    await vi.advanceTimersByTimeAsync(1000);

    expect(values).toEqual([0, 5]);
  });

  it('stays the only request in flight when the page before it cannot be stored', async () => {
    const client = createSyncClient({ reportError: vi.fn() });
    vi.spyOn(database.syncStorage, 'applyResponse').mockRejectedValueOnce(
      new Error('database or disk is full'),
    );
    delaySecondPage();
    void client.syncNow();
    await vi.advanceTimersByTimeAsync(0);

    void client.syncNow();
    await vi.advanceTimersByTimeAsync(0);

    expect(apiClient.sendRequest).toHaveBeenCalledTimes(2);
  });
});

describe('startSyncScheduler', () => {
  it('syncs after a write', async () => {
    startSyncScheduler(syncClient, database);
    await vi.advanceTimersByTimeAsync(0);

    await queueMoodEntries(1);
    await vi.advanceTimersByTimeAsync(0);

    expect(database.queueState.getState().pendingMutationCount).toBe(0);
  });

  it('syncs at the start and then every minute', async () => {
    startSyncScheduler(syncClient, database);

    await vi.advanceTimersByTimeAsync(120_000);

    expect(apiClient.requests).toHaveLength(3);
  });

  it('retries after 2, 4, 8, 16 and then 30 seconds at the largest jitter', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(1);
    apiClient.forcedResponse = { kind: 'network_error' };
    startSyncScheduler(syncClient, database);

    await vi.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 30 + 30) * 1000);

    expect(apiClient.requests).toHaveLength(7);
  });

  it('sends nothing more after a 401', async () => {
    apiClient.expireTokens();
    startSyncScheduler(syncClient, database);

    await vi.advanceTimersByTimeAsync(600_000);

    expect(apiClient.requests).toHaveLength(1);
  });
});
