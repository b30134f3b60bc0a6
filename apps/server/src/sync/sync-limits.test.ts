import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { buildMoodEntry } from '../../../../packages/sync/test/open-test-database';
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

function buildEntryMutations(mutationCount) {
  return Array.from({ length: mutationCount }, (_, index) =>
    buildMutation(user, `moodEntries/${index}`, { data: buildMoodEntry() }),
  );
}

/** The rejection code of each mutation, or "applied". */
async function pushForResults(...mutations) {
  return (await api.sendSync(user, { mutations })).body.results.map(
    ({ status, code }) => code ?? status,
  );
}

it.each([
  { idLength: 128, expected: 'applied' },
  { idLength: 129, expected: 'invalid_record' },
])('returns $expected for a record id of $idLength characters', async ({ idLength, expected }) => {
  expect(
    await pushForResults(
      buildMutation(user, `moodEntries/${'x'.repeat(idLength)}`, { data: buildMoodEntry() }),
    ),
  ).toEqual([expected]);
});

it.each([
  { name: '2,000 characters', note: 'x'.repeat(2000), expected: 'applied' },
  { name: '2,001 characters', note: 'x'.repeat(2001), expected: 'invalid_record' },
  { name: 'NUL', note: '\u0000', expected: 'invalid_record' },
  { name: 'a lone surrogate', note: '\udc00', expected: 'invalid_record' },
])('returns $expected for a note with $name', async ({ note, expected }) => {
  expect(
    await pushForResults(buildMutation(user, 'moodEntries/a', { data: buildMoodEntry({ note }) })),
  ).toEqual([expected]);
});

it.each([
  { byteCount: 16_384, expected: 'applied' },
  { byteCount: 16_385, expected: 'invalid_record' },
])('returns $expected for a record of $byteCount bytes', async ({ byteCount, expected }) => {
  const timestamp = '2027-01-14T09:00:00.000Z';
  const data = buildMoodEntry({
    tagIds: Array(100).fill('x'.repeat(128)),
    note: '水'.repeat(1000),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  data.note += 'x'.repeat(byteCount - Buffer.byteLength(JSON.stringify(data)));

  expect(await pushForResults(buildMutation(user, 'moodEntries/a', { data }))).toEqual([expected]);
});

it.each([
  { mutationCount: 500, expected: 200 },
  { mutationCount: 501, expected: 400 },
])('returns $expected for a batch of $mutationCount', async ({ mutationCount, expected }) => {
  expect((await api.sendSync(user, { mutations: buildEntryMutations(mutationCount) })).status).toBe(
    expected,
  );
});

it.each([
  { byteCount: 1_048_576, expected: 200 },
  { byteCount: 1_048_577, expected: 413 },
])('returns $expected for a body of $byteCount bytes', async ({ byteCount, expected }) => {
  const body = JSON.stringify({ schemaVersion: 1, cursor: null, mutations: [] }).padEnd(byteCount);

  const response = await api.sendRequest('POST', `/v1/users/${user.uid}/sync`, {
    token: user.token,
    body,
    headers: { 'content-type': 'application/json' },
  });

  expect(response.status).toBe(expected);
});

it.each([
  { name: 'sync_requests_per_user', usedCount: 299, expected: 200 },
  { name: 'sync_requests_per_user', usedCount: 300, expected: 429 },
  { name: 'mutations_per_user', usedCount: 299_999, expected: 200 },
  { name: 'mutations_per_user', usedCount: 300_000, expected: 429 },
])('returns $expected when $name is at $usedCount', async ({ name, usedCount, expected }) => {
  await api.sendSync(user);
  await api.runSql('UPDATE rate_limits SET count = $1 WHERE subject = $2 AND name = $3', [
    usedCount,
    user.uid,
    name,
  ]);

  expect((await api.sendSync(user, { mutations: buildEntryMutations(1) })).status).toBe(expected);
});

it('rejects record 500,001', async () => {
  await api.runSql('UPDATE users SET record_count = 499999 WHERE user_id = $1', [user.uid]);

  expect(await pushForResults(...buildEntryMutations(2))).toEqual(['applied', 'quota_exceeded']);
});

it('frees quota on remove', async () => {
  const [firstEntry, secondEntry] = buildEntryMutations(2);
  await api.runSql('UPDATE users SET record_count = 499999 WHERE user_id = $1', [user.uid]);

  const results = await pushForResults(
    firstEntry,
    buildMutation(user, 'moodEntries/0', { operation: 'remove' }),
    secondEntry,
  );

  expect(results).toEqual(['applied', 'applied', 'applied']);
});
