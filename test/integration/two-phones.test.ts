import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../dev/server/start-test-server';
import { buildGoal } from '../../packages/sync/test/open-test-database';
import { openPhone } from '../support/open-phone';

let server;
let fetchOfPhoneA;
let phoneA;
let phoneB;

async function syncPhones(...phones) {
  for (const phone of phones) await phone.syncNow();
}

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  const email = `${randomUUID()}@example.com`;
  fetchOfPhoneA = vi.fn(fetch);
  phoneA = await openPhone(await server.signIn(email), () => server.url, fetchOfPhoneA);
  phoneB = await openPhone(await server.signIn(email), () => server.url);
  await phoneA.dataStore.set('goals', 'books', buildGoal({ currentValue: 0 }));
  await syncPhones(phoneA, phoneB);
});

afterAll(() => server.stop());

it('reaches 10 when two offline phones each add 5', async () => {
  await phoneA.dataStore.increment('goals', 'books', 'currentValue', 5);
  await phoneB.dataStore.increment('goals', 'books', 'currentValue', 5);

  await syncPhones(phoneA, phoneB, phoneA);

  expect(await phoneA.dataStore.getRecord('goals', 'books')).toMatchObject({ currentValue: 10 });
});

it('applies "+250 ml" and "+5" once when the response is lost and the phone retries', async () => {
  await phoneA.dataStore.set('waterEntries', 'glass', {
    loggedAt: '2027-01-14T09:00:00.000Z',
    date: '2027-01-14',
    volumeMl: 250,
  });
  await phoneA.dataStore.increment('goals', 'books', 'currentValue', 5);
  fetchOfPhoneA.mockImplementationOnce((url, init) =>
    fetch(url, init).then(() => Promise.reject(new TypeError('response lost'))),
  );

  await syncPhones(phoneA, phoneA, phoneB);

  expect(await phoneB.dataStore.queryRecords('waterEntries')).toHaveLength(1);
  expect(await phoneB.dataStore.getRecord('goals', 'books')).toMatchObject({ currentValue: 5 });
});

it('keeps an expense deleted when a phone with the old copy syncs', async () => {
  await phoneA.dataStore.set('expenses', 'coffee', {
    amountMinor: 380,
    currency: 'EUR',
    category: 'food',
    date: '2027-01-14',
  });
  await syncPhones(phoneA, phoneB);
  await phoneA.dataStore.remove('expenses', 'coffee');

  await syncPhones(phoneA, phoneB, phoneA);

  expect([
    await phoneA.dataStore.queryRecords('expenses'),
    await phoneB.dataStore.queryRecords('expenses'),
  ]).toEqual([[], []]);
});
