import { groupBy } from '@all-one/domain/arrays';
import { getCollectionDefinition } from '@all-one/domain/collections';
import { MINUTE_MS } from '@all-one/domain/dates';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { generateHistory } from '../../../dev/sample-data/generate-history';
import { buildMutation, startTestApi } from '../test/test-api';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

it('responds to /health with security headers', async () => {
  expect(await api.sendRequest('GET', '/health')).toMatchObject({
    status: 200,
    headers: {
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    },
  });
});

it.each([
  { path: '/unknown', status: 404, code: 'not_found' },
  { path: '/v1/users/%zz/sync', status: 400, code: 'invalid_request' },
])('responds to $path in the error format', async ({ path, status, code }) => {
  expect(await api.sendRequest('POST', path)).toMatchObject({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
});

describe('arbitrary JSON', () => {
  const values = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.constantFrom('\u0000', '\ud800', 1e308, -1, [null], [[]], { toString: 1, valueOf: 1 }),
  );

  function sendJson(user, method, path, body) {
    // Starts a new rate-limit window, so that a 429 cannot hide a 5xx.
    api.clock.advanceTime(MINUTE_MS);
    return api.sendRequest(method, path.replace(':uid', user.uid), {
      token: user.token,
      body,
      headers: { 'content-type': 'application/json' },
    });
  }

  it.each([
    ['POST', '/v1/auth/codes'],
    ['POST', '/v1/auth/sessions'],
    ['POST', '/v1/users/:uid/sync'],
    ['DELETE', '/v1/auth/sessions/current'],
    ['DELETE', '/v1/users/:uid'],
    ['GET', '/health'],
  ])('gets no 5xx as the body of %s %s', async (method, path) => {
    const user = await api.createUser();
    const bodies = fc.oneof(
      values,
      fc.record({
        email: values,
        code: values,
        schemaVersion: fc.constant(1),
        cursor: values,
        mutations: fc.array(values),
      }),
    );

    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        expect((await sendJson(user, method, path, JSON.stringify(body))).status).toBeLessThan(500);
      }),
    );
  });

  it('never fails the batch as a field of a mutation or of any record', async () => {
    const user = await api.createUser();
    const writesByCollection = groupBy(
      generateHistory({ now: api.clock.now(), yearCount: 1, seed: 1 }),
      (write) => write.collection,
    );
    const sampleWrites = Array.from(writesByCollection.values(), ([write]) => write);
    const buildMutations = (value) => [
      ...['path', 'timestamp', 'operation', 'data', 'field', 'amount'].map((field) =>
        buildMutation(user, 'profile/main', {
          operation: 'increment',
          field: 'stepGoal',
          amount: 1,
          [field]: value,
        }),
      ),
      ...sampleWrites.flatMap(({ collection, data }) =>
        [...Object.keys(getCollectionDefinition(collection).schema.fields), 'createdAt'].map(
          (field) => buildMutation(user, `${collection}/a`, { data: { ...data, [field]: value } }),
        ),
      ),
    ];

    await fc.assert(
      fc.asyncProperty(values, async (value) => {
        expect((await api.sendSync(user, { mutations: buildMutations(value) })).status).toBe(200);
      }),
    );
  });

  it('rejects a field that is nested 100,000 levels deep', async () => {
    const user = await api.createUser();
    const mutation = buildMutation(user, 'moodEntries/a', { data: { note: 'NESTED' } });
    const body = JSON.stringify({ schemaVersion: 1, cursor: null, mutations: [mutation] }).replace(
      '"NESTED"',
      '['.repeat(100_000) + ']'.repeat(100_000),
    );

    expect((await sendJson(user, 'POST', '/v1/users/:uid/sync', body)).body.results).toMatchObject([
      { code: 'invalid_record' },
    ]);
  });
});
