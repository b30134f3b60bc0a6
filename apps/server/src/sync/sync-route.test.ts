import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildGoal, buildMoodEntry } from '../../../../packages/sync/test/open-test-database';
import { buildMutation, startTestApi } from '../../test/test-api';

let api;
let user;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  user = await api.createUser();
});
afterAll(() => api.stop());

async function pushMutations(...mutations) {
  return (await api.sendSync(user, { mutations })).body;
}

function buildIncrement(amount) {
  return buildMutation(user, 'goals/a', { operation: 'increment', field: 'currentValue', amount });
}

describe('pushing', () => {
  beforeEach(() =>
    pushMutations(buildMutation(user, 'goals/a', { data: buildGoal({ currentValue: 0 }) })),
  );

  it('applies a mutation once when it is repeated within and across concurrent requests', async () => {
    const increment = buildIncrement(5);

    const responses = await Promise.all([
      pushMutations(increment, increment),
      pushMutations(increment),
    ]);

    expect(responses.map(({ records }) => records[0].data.currentValue)).toEqual([5, 5]);
  });

  it('counts every one of 20 concurrent increments', async () => {
    await Promise.all(Array.from({ length: 20 }, () => pushMutations(buildIncrement(1))));

    expect((await pushMutations(buildIncrement(0))).records[0].data.currentValue).toBe(20);
  });

  it('decides a conflict by arrival order, not by timestamp', async () => {
    await pushMutations(
      buildMutation(user, 'goals/a', {
        operation: 'update',
        data: { title: 'First' },
        timestamp: '2099-01-01T00:00:00Z',
      }),
    );

    const { records } = await pushMutations(
      buildMutation(user, 'goals/a', {
        operation: 'update',
        data: { title: 'Second' },
        timestamp: '1999-01-01T00:00:00Z',
      }),
    );

    expect(records[0].data.title).toBe('Second');
  });

  it('repeats a rejection even when the mutation could now be applied', async () => {
    const update = buildMutation(user, 'goals/b', { operation: 'update', data: { title: 'Late' } });
    await pushMutations(update, buildMutation(user, 'goals/b', { data: buildGoal() }));

    expect((await pushMutations(update)).results).toEqual([
      { id: update.id, status: 'rejected', code: 'record_not_found' },
    ]);
  });

  it.each([
    { id: 'not-a-uuid' },
    { path: 5 },
    { path: 'goals/a' },
    { timestamp: 'now' },
    { operation: 'merge' },
    { amount: '5' },
    { amount: 0.5 },
    { field: 'title' },
  ])('rejects a mutation with %j, and applies the next', async (fields) => {
    const { results } = await pushMutations({ ...buildIncrement(5), ...fields }, buildIncrement(1));

    expect(results).toMatchObject([
      { status: 'rejected', code: 'invalid_record' },
      { status: 'applied' },
    ]);
  });

  it("neither reads nor writes a path under another user's uid", async () => {
    const otherUser = await api.createUser();
    const increment = buildIncrement(5);

    const { body } = await api.sendSync(otherUser, { mutations: [increment] });

    expect(body.results).toMatchObject([{ code: 'permission_denied' }]);
    expect(body.records[0]).toEqual({ path: increment.path, data: null });
    expect((await pushMutations(buildIncrement(0))).records[0].data.currentValue).toBe(0);
  });

  it('returns quotes, backslashes, SQL and emoji as they were sent', async () => {
    const note = `'); DROP TABLE records; -- "\\u0000" \\ {a,b} 😀 \n\u0001`;
    await pushMutations(
      buildMutation(user, `moodEntries/it's "a",{b}\\`, { data: buildMoodEntry({ note }) }),
    );

    expect((await pushMutations()).records.at(-1)).toMatchObject({
      path: expect.stringContaining(`it's "a",{b}\\`),
      data: { note },
    });
  });
});

describe('pulling', () => {
  it('returns only the default profile to a new user', async () => {
    expect((await api.sendSync(user)).body.records).toMatchObject([
      { path: `users/${user.uid}/profile/main`, data: { stepGoal: 8000, waterGoalMl: 2000 } },
    ]);
  });

  it('returns a deletion after the cursor as null', async () => {
    const { cursor } = await pushMutations(buildMutation(user, 'goals/a', { data: buildGoal() }));
    await pushMutations(buildMutation(user, 'goals/a', { operation: 'remove' }));

    expect((await api.sendSync(user, { cursor })).body.records).toEqual([
      { path: `users/${user.uid}/goals/a`, data: null },
    ]);
  });

  it('splits 600 KB of records into two pages that hold each record once', async () => {
    const data = buildMoodEntry({ note: '水'.repeat(2000) });
    await pushMutations(
      ...Array.from({ length: 100 }, (_, index) =>
        buildMutation(user, `moodEntries/${index}`, { data }),
      ),
    );

    const firstPage = (await api.sendSync(user)).body;
    const secondPage = (await api.sendSync(user, { cursor: firstPage.cursor })).body;

    const paths = [...firstPage.records, ...secondPage.records].map(({ path }) => path);
    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([paths.length, new Set(paths).size]).toEqual([101, 101]);
  });

  it('compresses the response', async () => {
    await pushMutations(
      buildMutation(user, 'moodEntries/a', { data: buildMoodEntry({ note: 'x'.repeat(2000) }) }),
    );

    const response = await fetch(`${api.url}/v1/users/${user.uid}/sync`, {
      method: 'POST',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ schemaVersion: 1, cursor: null, mutations: [] }),
    });

    expect(response.headers.get('content-encoding')).toBe('gzip');
  });

  it.each([
    { name: 'ahead of the server', alterCursor: (cursor) => `${cursor}0` },
    { name: 'from another epoch', alterCursor: (cursor) => `x${cursor}` },
    { name: 'empty', alterCursor: () => '' },
  ])('returns 409 for a cursor that is $name', async ({ alterCursor }) => {
    const { cursor } = await pushMutations();

    expect(await api.sendSync(user, { cursor: alterCursor(cursor) })).toMatchObject({
      status: 409,
      body: { error: { code: 'cursor_invalid' } },
    });
  });

  it('returns 409 for a newer schemaVersion', async () => {
    expect(await api.sendSync(user, { schemaVersion: 999 })).toMatchObject({
      status: 409,
      body: { error: { code: 'unsupported_schema_version' } },
    });
  });
});
