import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient, createAuthService } from '@all-one/sync/client';
import { buildIncrementWrite, buildSetWrite } from '@all-one/sync/store';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { connectDatabase } from '../../apps/server/src/database/connect-database';
import { createTemporaryDatabase, runQuery } from '../../dev/postgres/databases';
import { createCredentials } from '../../dev/server/create-credentials';
import { startServerProcess } from '../../dev/server/server-process';
import { startSmtpListener } from '../../dev/server/smtp-listener';
import { buildGoal, buildMoodEntry } from '../../packages/sync/test/open-test-database';
import { openPhone } from '../support/open-phone';

const LOAD =
  import.meta.env.MODE === 'full'
    ? { userCount: 32, durationMs: 60_000, faultCount: 5 }
    : { userCount: 8, durationMs: 2400, faultCount: 2 };

/** Keeps each user below the limit of 300 sync requests a minute. */
const WRITE_INTERVAL_MS = 220;

let database;
let smtpListener;
let servers;

beforeEach(async () => {
  [database, smtpListener, servers] = [
    await createTemporaryDatabase(),
    await startSmtpListener(),
    [],
  ];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await Promise.all([database.drop(), smtpListener.stop()]);
});

async function startServer() {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: smtpListener.url,
  });
  servers.push(server);
  return server;
}

const getLatestUrl = () => servers.at(-1).url;

async function signInByEmail(requestUrl = getLatestUrl(), verifyUrl = requestUrl) {
  await createAuthService(createApiClient(requestUrl, fetch)).requestCode('user@example.com');
  const [, code] = /code is (\d{6})/.exec(smtpListener.messages.at(-1).source);
  return createAuthService(createApiClient(verifyUrl, fetch)).verifyCode('user@example.com', code);
}

async function openPhones(getServerUrl) {
  const serverDatabase = connectDatabase(database.url, console.error);
  const users = await Promise.all(
    Array.from({ length: LOAD.userCount }, () => createCredentials(serverDatabase)),
  );
  await serverDatabase.destroy();
  return Promise.all(users.map((credentials) => openPhone(credentials, getServerUrl)));
}

/** Each write adds one record and increments one counter. Returns what the server should then hold. */
async function writeUntilAborted({ uid, dataStore, syncNow }, signal) {
  await dataStore.set('goals', 'counter', buildGoal({ currentValue: 0 }));
  let writeCount = 0;
  while (!signal.aborted) {
    await dataStore.writeBatch([
      buildIncrementWrite('goals', 'counter', 'currentValue', 1),
      buildSetWrite('moodEntries', randomUUID(), buildMoodEntry()),
    ]);
    writeCount += 1;
    void syncNow();
    await sleep(WRITE_INTERVAL_MS);
  }
  await syncNow();
  return { uid, counter: writeCount, entry_count: writeCount };
}

/** Calls `injectFault` at even intervals while every phone writes, each time with requests in flight. */
async function runLoad(phones, injectFault) {
  const controller = new AbortController();
  const writers = phones.map((phone) => writeUntilAborted(phone, controller.signal));
  const intervalMs = LOAD.durationMs / (LOAD.faultCount + 1);
  for (let faultIndex = 0; faultIndex < LOAD.faultCount; faultIndex += 1) {
    await sleep(intervalMs);
    await vi.waitUntil(
      () => phones.some(({ syncClient }) => syncClient.status.getState().isSyncing),
      { interval: 5, timeout: 20_000 },
    );
    await injectFault();
  }
  await sleep(intervalMs);
  controller.abort();
  return new Set(await Promise.all(writers));
}

async function selectTotals() {
  const sql = `
    SELECT user_id AS uid, max((data ->> 'currentValue')::int) AS counter, count(data ->> 'mood')::int AS entry_count
    FROM records GROUP BY user_id`;
  return new Set(await runQuery(database.url, sql));
}

describe(
  `${LOAD.userCount} users writing for ${LOAD.durationMs} ms`,
  { timeout: LOAD.durationMs + 120_000 },
  () => {
    it(`lose and duplicate nothing through ${LOAD.faultCount} server kills`, async () => {
      await startServer();

      const expected = await runLoad(await openPhones(getLatestUrl), async () => {
        await servers.at(-1).stop('SIGKILL');
        await startServer();
      });

      expect(await selectTotals()).toEqual(expected);
    });

    it('lose and duplicate nothing on two instances whose database connections are cut', async () => {
      await startServer();
      await startServer();
      const getAlternateUrl = () => servers.reverse()[0].url;

      const expected = await runLoad(await openPhones(getAlternateUrl), () =>
        runQuery(
          database.url,
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
        ),
      );

      expect(await selectTotals()).toEqual(expected);
    });
  },
);

it('accepts a code from one instance on another that started at the same time', async () => {
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);

  expect(await signInByEmail(firstServer.url, secondServer.url)).toMatchObject({
    status: 'success',
  });
});

it('completes the request in flight, then exits with 0, on SIGTERM', async () => {
  const server = await startServer();
  const phone = await openPhone(await signInByEmail(), getLatestUrl);
  const lockingClient = new pg.Client(database.url);
  await lockingClient.connect();
  await lockingClient.query('BEGIN; SELECT FROM users FOR UPDATE');
  const syncPromise = phone.syncNow();
  const selectBlockedQueries = () =>
    runQuery(
      database.url,
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  await expect.poll(selectBlockedQueries, { timeout: 20_000 }).toHaveLength(1);

  const exitPromise = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), {
    timeout: 20_000,
  });
  await lockingClient.end();
  await syncPromise;

  expect(phone.syncClient.status.getState().failure).toBeNull();
  expect(await exitPromise).toBe(0);
});

describe('a failed start', () => {
  async function findClosedPort() {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const { port } = listener.address();
    await once(listener.close(), 'close');
    return port;
  }

  function runStartScript(settings) {
    const { status, stderr } = spawnSync('npm', ['start', '--silent'], {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        SMTP_URL: smtpListener.url,
        MAIL_FROM: 'tracker@example.com',
        AUTH_SECRET: 'x'.repeat(32),
        ...settings,
      },
      encoding: 'utf8',
    });
    return { status, stderr: stderr.trim() };
  }

  it('names a missing setting', () => {
    expect(runStartScript({ AUTH_SECRET: undefined })).toEqual({
      status: 1,
      stderr: 'AUTH_SECRET is required',
    });
  });

  it('names the address at which PostgreSQL does not answer', async () => {
    const address = `127.0.0.1:${await findClosedPort()}`;

    expect(runStartScript({ DATABASE_URL: `postgres://user:secret@${address}/tracker` })).toEqual({
      status: 1,
      stderr: `Cannot start the server: migrating the database at DATABASE_URL failed: connect ECONNREFUSED ${address}`,
    });
  });

  it('does not print the password of a malformed SMTP_URL', () => {
    const malformedUrl = smtpListener.url.replace('//', '//user:sec/ret@');

    expect(runStartScript({ SMTP_URL: malformedUrl })).toEqual({
      status: 1,
      stderr:
        'Cannot start the server: SMTP_URL must be a URL with a percent-encoded user and password',
    });
  });
});

it('gets back a record created after the backup, with the documented restore', async () => {
  const server = await startServer();
  const phone = await openPhone(await signInByEmail(), getLatestUrl);
  await phone.dataStore.set('goals', 'before-backup', buildGoal());
  await phone.syncNow();
  const dump = execFileSync('pg_dump', ['--format=custom', database.url]);
  await phone.dataStore.set('goals', 'after-backup', buildGoal());
  await phone.syncNow();

  await server.stop('SIGTERM');
  await database.drop();
  database = await createTemporaryDatabase();
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', database.url], {
    input: dump,
  });
  execFileSync('psql', ['--file', 'apps/server/after-restore.sql', database.url]);
  await startServer();
  await phone.syncClient.replaceToken((await signInByEmail()).token);

  const rows = await runQuery(
    database.url,
    `SELECT record_id FROM records WHERE collection = 'goals' ORDER BY 1`,
  );
  expect(rows).toEqual([{ record_id: 'after-backup' }, { record_id: 'before-backup' }]);
});
