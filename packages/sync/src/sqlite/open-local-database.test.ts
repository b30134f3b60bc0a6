import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openNodeSqlConnection } from '../../../../dev/fakes/node-sql-connection';
import { buildMoodEntry, openTestDatabase } from '../../test/open-test-database';
import { buildSetWrite } from '../store';

describe('reopening a file', () => {
  async function reopenAfter(writeData) {
    const directory = mkdtempSync(join(tmpdir(), 'all-one-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const openFile = () =>
      openTestDatabase({ connection: openNodeSqlConnection(join(directory, 'records.db')) });
    const database = await openFile();
    await writeData(database);
    await database.close();
    return openFile();
  }

  it('keeps a record and its pending mutation', async () => {
    const { dataStore, queueState } = await reopenAfter((database) =>
      database.dataStore.set('moodEntries', 'a', buildMoodEntry()),
    );

    expect(await dataStore.queryRecords('moodEntries')).toHaveLength(1);
    expect(queueState.getState().pendingMutationCount).toBe(1);
  });

  it('keeps a local setting', async () => {
    const setting = { key: 'isLocked', defaultValue: false };

    const { localSettings } = await reopenAfter((database) =>
      database.localSettings.setValue(setting, true),
    );

    expect(localSettings.getValue(setting)).toBe(true);
  });
});

describe('another app version', () => {
  it('indexes the records that an older app stored without a date', async () => {
    const connection = openNodeSqlConnection();
    await (
      await openTestDatabase({ connection })
    ).dataStore.set('moodEntries', 'a', buildMoodEntry({ date: '2027-01-14' }));
    await connection.executeScript(
      `UPDATE records SET date = ''; UPDATE sync_state SET schema_version = 0`,
    );

    const { dataStore } = await openTestDatabase({ connection });

    expect(
      await dataStore.queryRecords('moodEntries', { dateRange: { startDate: '2027-01-14' } }),
    ).toHaveLength(1);
  });

  it('keeps the unknown field and enum value of a newer record through an edit', async () => {
    const connection = openNodeSqlConnection();
    const { dataStore } = await openTestDatabase({ connection });
    await dataStore.set('moodEntries', 'a', buildMoodEntry());
    await connection.executeScript(
      `UPDATE records SET data = json_set(data, '$.mood', 'calm', '$.energy', 3)`,
    );

    await dataStore.update('moodEntries', 'a', { note: 'Edited' });

    expect(await dataStore.getRecord('moodEntries', 'a')).toMatchObject({
      mood: 'calm',
      energy: 3,
      note: 'Edited',
    });
  });

  it('rejects a file with newer migrations', async () => {
    const connection = openNodeSqlConnection();
    await connection.executeScript('PRAGMA user_version = 99');

    await expect(openTestDatabase({ connection })).rejects.toThrow('received 99');
  });
});

describe('a full disk', () => {
  const writes = Array.from({ length: 50 }, (_, index) =>
    buildSetWrite('moodEntries', `entry-${index}`, buildMoodEntry({ note: 'x'.repeat(2000) })),
  );

  async function openFullDatabase() {
    const connection = openNodeSqlConnection();
    const database = await openTestDatabase({ connection });
    await connection.executeScript('PRAGMA max_page_count = 1');
    return { ...database, connection };
  }

  it('rejects the write and publishes nothing', async () => {
    const { dataStore, queueState } = await openFullDatabase();
    const onChange = vi.fn();
    dataStore.subscribe('moodEntries', {}, { onChange, onError: expect.fail });

    await expect(dataStore.writeBatch(writes)).rejects.toThrow('database or disk is full');

    expect(onChange.mock.calls).toEqual([[[]]]);
    expect(queueState.getState().pendingMutationCount).toBe(0);
  });

  it('accepts the write once there is space', async () => {
    const { dataStore, connection } = await openFullDatabase();
    await expect(dataStore.writeBatch(writes)).rejects.toThrow();
    await connection.executeScript('PRAGMA max_page_count = 10000');

    await dataStore.writeBatch(writes);

    expect(await dataStore.queryRecords('moodEntries')).toHaveLength(50);
  });
});
