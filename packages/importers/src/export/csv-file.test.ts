import { TRACKER_NAMES } from '@all-one/domain/trackers';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { InMemoryDataStore } from '../../../../dev/fakes/in-memory-data-store';
import { generateHistory } from '../../../../dev/sample-data/generate-history';
import { parseBytes } from '../../test/parse-text';
import { buildCsvFile } from './csv-file';

const EXPENSE = { date: '2026-03-02', amountMinor: 380, currency: 'EUR', category: 'food' };

async function exportText(tracker, recordsByCollection, locale = 'en-US') {
  const file = await buildCsvFile(
    tracker,
    async (collection) => recordsByCollection[collection] ?? [],
    { today: '2027-01-14', locale },
  );
  return Buffer.from(file.bytes).toString();
}

it('writes a byte order mark, a header and CRLF', async () => {
  expect(
    await exportText('expenses', { expenses: [{ ...EXPENSE, id: 'a', note: 'Café, "to go"' }] }),
  ).toBe(
    '\ufeffDate,Amount,Currency,Category,Note,All One ID\r\n2026-03-02,3.8,EUR,food,"Café, ""to go""",a',
  );
});

it.each(['=1+1', '+1', '-1+A1', '@SUM(A1)', '=A1\nsecond line'])(
  'escapes the note %j',
  async (note) => {
    expect(await exportText('expenses', { expenses: [{ ...EXPENSE, note }] })).toContain(
      `"'${note}"`,
    );
  },
);

it('writes semicolons and an unescaped negative decimal in de-DE', async () => {
  const goal = {
    id: 'a',
    title: 'Bike',
    unit: 'money',
    currency: 'EUR',
    startValue: 0,
    currentValue: 0,
    targetValue: 100,
  };

  const text = await exportText(
    'goals',
    { goals: [goal], goalEntries: [{ goalId: 'a', date: '2026-03-02', amount: -150 }] },
    'de-DE',
  );

  expect(text).toMatch(/;2026-03-02;-1,5$/);
});

it('writes the largest step count of a day', async () => {
  const stepDays = [
    { date: '2026-03-02', source: 'sensor', stepCount: 900 },
    { date: '2026-03-02', source: 'sensor', stepCount: 400 },
  ];

  expect(await exportText('steps', { stepDays })).toBe('\ufeffDate,Steps\r\n2026-03-02,900');
});

it('writes expenses that import with their own ids', async () => {
  const text = await exportText('expenses', { expenses: [{ ...EXPENSE, id: 'a', note: '=1+1' }] });

  expect(parseBytes(Buffer.from(text)).records).toEqual([
    { collection: 'expenses', id: 'a', data: { ...EXPENSE, note: '=1+1' } },
  ]);
});

describe('with sample data', () => {
  const store = new InMemoryDataStore();
  beforeAll(() =>
    store.writeBatch(
      generateHistory({ now: new Date('2027-01-14T12:00Z'), yearCount: 0.5, seed: 1 }),
    ),
  );

  it.each(TRACKER_NAMES)('writes %s rows that match their header', async (tracker) => {
    const file = await buildCsvFile(tracker, (collection) => store.queryRecords(collection), {
      today: '2027-01-14',
      locale: 'en-US',
    });

    const { data, errors } = Papa.parse(Buffer.from(file.bytes).toString(), { header: true });

    expect(errors).toEqual([]);
    expect(data.length).toBeGreaterThan(0);
  });
});
