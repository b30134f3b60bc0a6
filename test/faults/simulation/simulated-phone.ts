import { once } from 'node:events';
import { DAY_MS } from '@all-one/domain/dates';
import { createApiClient, SyncClient } from '@all-one/sync/client';
import { buildSetWrite, WriteRejectedError } from '@all-one/sync/store';
import { createSession } from '../../../apps/server/src/auth/sessions';
import { hashToken } from '../../../apps/server/src/auth/hashes';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { openNodeSqlConnection } from '../../../dev/fakes/node-sql-connection';
import { buildMoodEntry, openTestDatabase } from '../../../packages/sync/test/open-test-database';
import { FaultyNetwork } from './faulty-network';

const TABLE_NAMES = ['records', 'pending_mutations', 'sync_state'];

/** The real DataStore and sync client on SQLite, with a method for each step of a schedule. */
export class SimulatedPhone {
  network = new FaultyNetwork();
  /** Mutations of the writes that this phone has shown, less those that a restored backup erased. */
  committedMutations = [];
  reportedErrors = [];

  #connection = openNodeSqlConnection();
  #clock = new FakeClock();
  #undoWrites = [];
  #mutationsAtBackup = [];

  constructor({ uid, serverUrl, serverDatabase }) {
    Object.assign(this, { uid, serverUrl, serverDatabase });
  }

  async installApp() {
    this.token = await createSession(this.serverDatabase, this.uid, new Date());
    await this.#startApp();
    await this.#connection.executeScript(`ATTACH ':memory:' AS backup`);
    await this.createBackup();
  }

  async commitWrite(write) {
    await this.#commitBatch([write]);
  }

  async undoLastWrite() {
    await this.#commitBatch(this.#undoWrites);
  }

  /** 540 KB, which takes two requests to push and two pages to pull. */
  async writeSeveralPages() {
    const entry = buildMoodEntry({ note: '水'.repeat(2000) });
    await this.#commitBatch(
      Array.from({ length: 90 }, (_, index) =>
        buildSetWrite('moodEntries', `entry-${index}`, entry),
      ),
    );
  }

  async startSync(fault) {
    this.network.nextFault = fault;
    await this.#waitUntilIdleOrHeld(this.syncClient.syncNow());
  }

  async deliverLateResponse() {
    if (!this.network.isHoldingResponse) return;
    this.network.releaseResponse();
    await this.#waitUntilIdleOrHeld(this.activeSync);
  }

  async deliverLateRequests() {
    await this.network.deliverLateRequests();
  }

  async restartApp() {
    await this.syncClient.stop();
    await this.#startApp();
  }

  async expireToken() {
    await this.serverDatabase
      .updateTable('sessions')
      .set({ expires_at: new Date(0) })
      .where('token_hash', '=', hashToken(this.token))
      .execute();
  }

  async signInAgain() {
    this.token = await createSession(this.serverDatabase, this.uid, new Date());
    await this.#waitUntilIdleOrHeld(this.syncClient.replaceToken(this.token));
  }

  shiftClock(dayCount) {
    this.#clock.advanceTime(dayCount * DAY_MS);
  }

  async createBackup() {
    await this.#connection.executeScript(
      TABLE_NAMES.map(
        (name) =>
          `DROP TABLE IF EXISTS backup.${name}; CREATE TABLE backup.${name} AS SELECT * FROM main.${name};`,
      ).join(''),
    );
    this.#mutationsAtBackup = [...this.committedMutations];
  }

  async restoreBackup() {
    await this.syncClient.stop();
    await this.#connection.executeScript(
      TABLE_NAMES.map(
        (name) =>
          `DELETE FROM main.${name}; INSERT INTO main.${name} SELECT * FROM backup.${name};`,
      ).join(''),
    );
    this.committedMutations = [...this.#mutationsAtBackup];
    await this.#startApp();
  }

  async clearFaults() {
    this.network.nextFault = 'none';
    await this.deliverLateResponse();
    await this.signInAgain();
    await this.deliverLateRequests();
  }

  async closeApp() {
    await this.syncClient.stop();
    await this.database.close();
  }

  async #startApp() {
    this.database = await openTestDatabase({
      uid: this.uid,
      connection: this.#connection,
      clock: this.#clock,
    });
    this.syncClient = new SyncClient({
      credentials: { uid: this.uid, token: this.token },
      apiClient: createApiClient(this.serverUrl, this.network.fetch),
      database: this.database,
      reportError: (error) => this.reportedErrors.push(error),
    });
  }

  async #commitBatch(writes) {
    try {
      this.#undoWrites = (await this.database.dataStore.writeBatch(writes)).undoWrites;
    } catch (error) {
      // A schedule also holds writes that the phone itself rejects, such as an update of a removed goal.
      if (error instanceof WriteRejectedError) return;
      throw error;
    }
    const rows = await this.#connection.selectRows(
      'SELECT mutation FROM pending_mutations ORDER BY sequence_number DESC LIMIT ?',
      [this.#undoWrites.length],
    );
    this.committedMutations.push(...rows.map((row) => JSON.parse(row.mutation)));
  }

  /** While a response is held, the following steps run with its request in flight. */
  async #waitUntilIdleOrHeld(activeSync) {
    this.activeSync = activeSync;
    if (this.network.isHoldingResponse) return;
    const controller = new AbortController();
    await Promise.race([activeSync, once(this.network, 'hold', { signal: controller.signal })]);
    controller.abort();
  }
}
