import { groupBy } from '@all-one/domain/arrays';
import { COLLECTION_NAMES } from '@all-one/domain/collections';
import { DEFAULT_PROFILE } from '@all-one/domain/profile';
import { buildBackupFile } from '@all-one/importers/export';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import {
  buildImportWrites,
  planImport,
} from '../../apps/mobile/src/features/data-transfer/import-plan';
import { generateHistory } from '../../dev/sample-data/generate-history';
import { buildZip, parseBytes } from '../../packages/importers/test/parse-text';
import {
  buildGoal,
  buildMoodEntry,
  openTestDatabase,
} from '../../packages/sync/test/open-test-database';

const NOW = new Date('2027-01-14T12:00:00Z');
const COFFEE = '2026-03-02,Coffee,-3.80';
const BUS = '2026-03-03,Bus,-2.00';

async function createAccount(profile = {}) {
  const { dataStore } = await openTestDatabase();
  await dataStore.set('profile', 'main', { ...DEFAULT_PROFILE, ...profile });
  return dataStore;
}

async function importBytes(store, bytes, { answers = {}, onProgress } = {}) {
  const plan = await planImport(parseBytes(bytes, { answers }).records, store);
  await store.writeImport(buildImportWrites(plan, plan.newRecords), {
    fileName: 'file',
    onProgress,
  });
}

function importRows(store, rows, options) {
  return importBytes(store, Buffer.from(['Date,Payee,Amount', ...rows].join('\n')), options);
}

async function exportBackup(store) {
  return (await buildBackupFile((collection) => store.queryRecords(collection), NOW)).bytes;
}

function readAllRecords(store) {
  return Promise.all(COLLECTION_NAMES.map((collection) => store.queryRecords(collection)));
}

async function listNotes(store) {
  return (await store.queryRecords('expenses')).map(({ note }) => note);
}

async function removeFirstRecord(store, collection) {
  const [{ id }] = await store.queryRecords(collection);
  await store.remove(collection, id);
}

describe('a repeated import', () => {
  it('keeps two identical purchases as two', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE, COFFEE]);

    await importRows(store, [COFFEE, COFFEE]);

    expect(await store.queryRecords('expenses')).toMatchObject([
      { amountMinor: 380 },
      { amountMinor: 380 },
    ]);
  });

  it('adds only the new rows of an overlapping file', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE]);

    await importRows(store, [BUS, COFFEE]);

    expect(await listNotes(store)).toEqual(['Coffee', 'Bus']);
  });

  it('keeps an edit', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE]);
    const [{ id }] = await store.queryRecords('expenses');
    await store.update('expenses', id, { note: 'Latte' });

    await importRows(store, [COFFEE]);

    expect(await listNotes(store)).toEqual(['Latte']);
  });

  it('adds no check to a deleted habit', async () => {
    const buildExport = (line) =>
      buildZip({
        'Habits.csv': ['Position,Name,NumRepetitions,Interval', '001,Run,1,1'],
        '001 Run/Checkmarks.csv': [line],
      });
    const store = await createAccount();
    await importBytes(store, buildExport('2026-03-01,0'));
    await removeFirstRecord(store, 'habits');

    await importBytes(store, buildExport('2026-03-02,2'));

    expect(await store.queryRecords('habitChecks')).toEqual([]);
  });
});

describe('undoLastImport', () => {
  it('removes only what the last import added', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE]);
    await importRows(store, [COFFEE, BUS]);

    await store.undoLastImport();

    expect(await listNotes(store)).toEqual(['Coffee']);
  });

  it('lets the file be imported with another answer', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE], { answers: { currency: 'USD' } });
    await store.undoLastImport();

    await importRows(store, [COFFEE], { answers: { currency: 'EUR' } });

    expect(await store.queryRecords('expenses')).toMatchObject([{ currency: 'EUR' }]);
  });

  it('does not let a record return that was deleted before it', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE, BUS]);
    await removeFirstRecord(store, 'expenses');
    await store.undoLastImport();

    await importRows(store, [COFFEE, BUS]);

    expect(await listNotes(store)).toEqual(['Bus']);
  });

  it('does not let a record return that was deleted after the second import', async () => {
    const store = await createAccount();
    await importRows(store, [COFFEE, BUS]);
    await store.undoLastImport();
    await importRows(store, [COFFEE, BUS]);
    await removeFirstRecord(store, 'expenses');

    await importRows(store, [COFFEE, BUS]);

    expect(await listNotes(store)).toEqual(['Bus']);
  });
});

describe('writeImport', () => {
  it('reports progress after each 500 records', async () => {
    const onProgress = vi.fn();

    await importRows(await createAccount(), Array(2000).fill(COFFEE), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  it('commits neither records nor an undo when the last write is rejected', async () => {
    const store = await createAccount();
    const entries = [...Array(600).fill(buildMoodEntry()), buildMoodEntry({ mood: 'unknown' })];
    const writes = entries.map((data, index) => ({
      operation: 'create',
      collection: 'moodEntries',
      id: String(index),
      data,
    }));

    await expect(store.writeImport(writes, { fileName: 'file' })).rejects.toThrow('was rejected');

    expect(await store.queryRecords('moodEntries')).toEqual([]);
    expect(await store.getLastImport()).toBeNull();
  });

  it('delivers a large import to a subscriber', async () => {
    const store = await createAccount();
    const onChange = vi.fn();
    store.subscribe('expenses', {}, { onChange, onError: expect.fail });

    await importRows(store, Array(2001).fill(COFFEE));

    expect(onChange.mock.lastCall[0]).toHaveLength(2001);
  });
});

describe('a backup', () => {
  it('reproduces every record in an empty account', async () => {
    const history = generateHistory({ now: NOW, yearCount: 1, seed: 1 });
    const writesByCollection = groupBy(history, (write) => write.collection);
    const writesArbitrary = fc.tuple(
      ...[...writesByCollection.values()].map((writes) =>
        fc.subarray(writes, { maxLength: Math.min(writes.length, 10) }),
      ),
    );
    const noteArbitrary = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));

    await fc.assert(
      fc.asyncProperty(
        writesArbitrary,
        noteArbitrary,
        fc.integer({ min: 100, max: 100_000 }),
        async (writes, note, stepGoal) => {
          const source = await createAccount({ stepGoal, currency: 'JPY' });
          await source.writeBatch(writes.flat());
          await source.set(
            'moodEntries',
            'with-note',
            buildMoodEntry({ note, createdAt: '2020-01-01T00:00:00.000Z' }),
          );
          const target = await createAccount();

          await importBytes(target, await exportBackup(source));

          expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
        },
      ),
      { numRuns: 40 },
    );
  });

  it('keeps a setting that the account has changed', async () => {
    const source = await createAccount({ stepGoal: 5000, waterGoalMl: 3000 });
    const target = await createAccount({ stepGoal: 12_000 });

    await importBytes(target, await exportBackup(source));

    expect(await target.getRecord('profile', 'main')).toMatchObject({
      stepGoal: 12_000,
      waterGoalMl: 3000,
    });
  });

  it('increments an existing goal by the entries that it adds', async () => {
    const [source, target] = [await createAccount(), await createAccount()];
    await target.set('goals', 'a', buildGoal({ currentValue: 0 }));
    await source.set('goals', 'a', buildGoal({ currentValue: 5 }));
    await source.set('goalEntries', 'b', {
      goalId: 'a',
      amount: 5,
      date: '2027-01-14',
      loggedAt: NOW.toISOString(),
    });

    await importBytes(target, await exportBackup(source));

    expect(await target.getRecord('goals', 'a')).toMatchObject({ currentValue: 5 });
  });

  it.each([
    [buildMoodEntry({ id: 'b', date: 'Monday' }), 'Its “date” is missing or damaged'],
    [buildMoodEntry({ id: 'b', toString: 1 }), 'It is damaged'],
    [null, 'It is damaged'],
  ])('skips an invalid record (case %#)', async (record, reason) => {
    const recordsByCollection = { moodEntries: [buildMoodEntry({ id: 'a' }), record] };

    const { bytes } = await buildBackupFile(
      async (collection) => recordsByCollection[collection] ?? [],
      NOW,
    );

    expect(parseBytes(bytes)).toMatchObject({ records: [{ id: 'a' }], skippedRows: [{ reason }] });
  });

  it('is still importable when its JSON exceeds 20 MB', async () => {
    const moodEntries = Array.from({ length: 11_000 }, (_, index) =>
      buildMoodEntry({ id: String(index), note: 'a'.repeat(2000) }),
    );

    const { bytes } = await buildBackupFile(
      async (collection) => ({ moodEntries })[collection] ?? [],
      NOW,
    );

    expect(parseBytes(bytes).records).toHaveLength(11_000);
  });
});
