import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { runQuery } from '../../../dev/postgres/databases';
import { startTestServer } from '../../../dev/server/start-test-server';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** `key` is `collection/id`. */
export function buildMutation({ uid }, key, fields) {
  return {
    id: randomUUID(),
    path: `users/${uid}/${key}`,
    timestamp: '2027-01-14T09:00:00.000Z',
    operation: 'set',
    ...fields,
  };
}

/** The real server on a database of its own, with a fake clock and mailer. */
export async function startTestApi(options = {}) {
  const clock = new FakeClock();
  const logLines = [];
  const server = await startTestServer({
    clock,
    logStream: { write: (line) => logLines.push(line) },
    ...options,
  });

  async function sendRequest(method, url, { token, headers, ...injectOptions } = {}) {
    const response = await server.instance.inject({
      method,
      url,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
      ...injectOptions,
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: response.body && response.json(),
    };
  }

  return {
    ...server,
    clock,
    logLines,
    sendRequest,
    createUser: () => server.signIn(createEmail()),
    runSql: (sql, parameters) => runQuery(server.databaseUrl, sql, parameters),
    requestCode: (email, options) =>
      sendRequest('POST', '/v1/auth/codes', { body: { email }, ...options }),
    verifyCode: (email, code, options) =>
      sendRequest('POST', '/v1/auth/sessions', { body: { email, code }, ...options }),
    sendSync: ({ uid, token }, fields = {}) =>
      sendRequest('POST', `/v1/users/${uid}/sync`, {
        token,
        body: { schemaVersion: 1, cursor: null, mutations: [], ...fields },
      }),
  };
}
