import { sumBy } from '@all-one/domain/arrays';
import { buildSetWrite } from '@all-one/sync/store';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { connectDatabase } from '../../../apps/server/src/database/connect-database';
import { createCredentials } from '../../../dev/server/create-credentials';
import { startTestServer } from '../../../dev/server/start-test-server';
import { buildGoal } from '../../../packages/sync/test/open-test-database';
import { COUNTER_ID, PHONE_COUNT, schedules } from './schedules';
import { SimulatedPhone } from './simulated-phone';

const SCHEDULE_COUNT = import.meta.env.MODE === 'full' ? 2000 : 50;

let server;
let serverDatabase;

beforeAll(async () => {
  server = await startTestServer();
  serverDatabase = connectDatabase(server.databaseUrl, console.error);
});

afterAll(async () => {
  await serverDatabase.destroy();
  await server.stop();
});

async function createPhones() {
  const { uid } = await createCredentials(serverDatabase);
  const phones = Array.from(
    { length: PHONE_COUNT },
    () => new SimulatedPhone({ uid, serverUrl: server.url, serverDatabase }),
  );
  for (const phone of phones) await phone.installApp();
  for (const id of [COUNTER_ID, 'a'])
    await phones[0].commitWrite(buildSetWrite('goals', id, buildGoal({ currentValue: 0 })));
  for (const phone of phones) await phone.startSync('none');
  return phones;
}

async function runSchedule(phones, schedule) {
  for (const { phoneIndex, action, argument } of schedule)
    await phones[phoneIndex][action](argument);
  for (const phone of phones) await phone.clearFaults();
  for (const phone of phones) await phone.startSync('none');
}

function selectServerRows(tableName, uid) {
  return serverDatabase.selectFrom(tableName).selectAll().where('user_id', '=', uid).execute();
}

async function readPhoneState({ database, reportedErrors }) {
  const recordLists = await Promise.all(
    ['profile', 'goals', 'moodEntries'].map((collection) =>
      database.dataStore.queryRecords(collection),
    ),
  );
  const dataById = Object.fromEntries(recordLists.flat().map(({ id, ...data }) => [id, data]));
  return {
    dataById,
    pendingMutationCount: database.queueState.getState().pendingMutationCount,
    reportedErrors,
  };
}

async function assertGuarantees(phones) {
  const { uid } = phones[0];
  const dataById = Object.fromEntries(
    (await selectServerRows('records', uid))
      .filter((row) => row.data)
      .map((row) => [row.record_id, row.data]),
  );
  for (const phone of phones) {
    expect(await readPhoneState(phone), 'each phone equals the server').toEqual({
      dataById,
      pendingMutationCount: 0,
      reportedErrors: [],
    });
  }

  // A write that a restored backup erased from its phone counts only if it had been delivered.
  const mutations = phones.flatMap((phone) => [
    ...phone.committedMutations,
    ...phone.network.deliveredMutations,
  ]);
  const mutationById = new Map(mutations.map((mutation) => [mutation.id, mutation]));
  const answeredIds = (await selectServerRows('mutation_results', uid)).map(
    (row) => row.mutation_id,
  );
  expect(answeredIds.sort(), 'every write reached the server').toEqual(
    [...mutationById.keys()].sort(),
  );

  const increments = [...mutationById.values()].filter(
    ({ path, operation }) => operation === 'increment' && path.endsWith(COUNTER_ID),
  );
  expect(dataById[COUNTER_ID].currentValue, 'every increment counted once').toBe(
    sumBy(increments, ({ amount }) => amount),
  );
}

// On failure, fast-check prints the seed and the shortest failing schedule that it can find.
it(
  `converges and counts every write once in ${SCHEDULE_COUNT} fault schedules`,
  { timeout: SCHEDULE_COUNT * 5000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(schedules, async (schedule) => {
        const phones = await createPhones();
        try {
          await runSchedule(phones, schedule);
          await assertGuarantees(phones);
        } finally {
          await Promise.all(phones.map((phone) => phone.closeApp()));
        }
      }),
      { numRuns: SCHEDULE_COUNT },
    );
  },
);
