import { DAY_MS } from '@all-one/domain/dates';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildMoodEntry } from '../../../../packages/sync/test/open-test-database';
import { buildMutation, startTestApi } from '../../test/test-api';
import { connectDatabase } from '../database/connect-database';
import { deleteExpiredRows } from '../database/delete-expired-rows';

const USER_ROUTES = [
  { method: 'POST', path: '/v1/users/:uid/sync' },
  { method: 'DELETE', path: '/v1/users/:uid' },
];

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

async function listNonEmptyTables() {
  const tables = await api.runSql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%' ORDER BY 1`,
  );
  const rows = await api.runSql(
    tables
      .map(({ tablename }) => `SELECT DISTINCT '${tablename}' AS name FROM ${tablename}`)
      .join(' UNION ALL '),
  );
  return rows.map(({ name }) => name).sort();
}

describe.each([...USER_ROUTES, { method: 'DELETE', path: '/v1/auth/sessions/current' }])(
  '$method $path',
  ({ method, path }) => {
    it.each([undefined, 'unknown'])('returns 401 for the token %s', async (token) => {
      const { uid } = await api.createUser();

      expect(await api.sendRequest(method, path.replace(':uid', uid), { token })).toMatchObject({
        status: 401,
        body: { error: { code: 'unauthorized' } },
      });
    });
  },
);

it.each(USER_ROUTES)(
  "returns 403 for $method $path with another user's uid",
  async ({ method, path }) => {
    const [user, otherUser] = [await api.createUser(), await api.createUser()];

    expect(
      (await api.sendRequest(method, path.replace(':uid', otherUser.uid), { token: user.token }))
        .status,
    ).toBe(403);
  },
);

describe('a session', () => {
  it.each([
    { idleMs: 90 * DAY_MS - 1, expected: 200 },
    { idleMs: 90 * DAY_MS, expected: 401 },
  ])(
    'returns $expected when it has been idle for $idleMs ms since its last use',
    async ({ idleMs, expected }) => {
      const user = await api.createUser();
      api.clock.advanceTime(60 * DAY_MS);
      await api.sendSync(user);
      api.clock.advanceTime(idleMs);

      expect((await api.sendSync(user)).status).toBe(expected);
    },
  );

  it("ends on sign-out, without ending the user's other sessions", async () => {
    const session = await api.createUser();
    const otherSession = await api.signIn(session.email);

    await api.sendRequest('DELETE', '/v1/auth/sessions/current', { token: session.token });

    expect([await api.sendSync(session), await api.sendSync(otherSession)]).toMatchObject([
      { status: 401 },
      { status: 200 },
    ]);
  });
});

describe('deleting an account', () => {
  it('leaves no row in any table but the counters of the IP address', async () => {
    await api.runSql('TRUNCATE users, sign_in_codes, rate_limits CASCADE');
    const user = await api.createUser();
    await api.requestCode(user.email);
    await api.sendSync(user, {
      mutations: [buildMutation(user, 'moodEntries/a', { data: buildMoodEntry() })],
    });
    await api.runSql(`DELETE FROM rate_limits WHERE name LIKE '%_per_ip'`);
    expect(await listNonEmptyTables()).toHaveLength(6);

    await api.sendRequest('DELETE', `/v1/users/${user.uid}`, { token: user.token });

    expect(await listNonEmptyTables()).toEqual([]);
  });

  it('signs out its other devices, and no other user', async () => {
    const user = await api.createUser();
    const [otherDevice, otherUser] = [await api.signIn(user.email), await api.createUser()];

    await api.sendRequest('DELETE', `/v1/users/${user.uid}`, { token: user.token });

    expect([await api.sendSync(otherDevice), await api.sendSync(otherUser)]).toMatchObject([
      { status: 401 },
      { status: 200 },
    ]);
  });
});

it.each([
  { ageMs: DAY_MS, expected: ['records', 'sessions', 'users'] },
  { ageMs: 90 * DAY_MS, expected: ['records', 'users'] },
])(
  'keeps only $expected when expired rows are deleted after $ageMs ms',
  async ({ ageMs, expected }) => {
    await api.runSql('TRUNCATE users CASCADE');
    await api.requestCode((await api.createUser()).email);
    api.clock.advanceTime(ageMs);
    const database = connectDatabase(api.databaseUrl, expect.fail);

    await deleteExpiredRows(database, api.clock.now());
    await database.destroy();

    expect(await listNonEmptyTables()).toEqual(expected);
  },
);
