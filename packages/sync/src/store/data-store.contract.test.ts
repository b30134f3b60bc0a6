import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { InMemoryDataStore } from '../../../../dev/fakes/in-memory-data-store';
import { buildGoal, buildMoodEntry, openTestDatabase } from '../../test/open-test-database';
import { buildIncrementWrite, buildRemoveWrite, buildSetWrite, buildUpdateWrite } from './writes';

const IMPLEMENTATIONS = [
  { name: 'SQLite', createStore: async () => (await openTestDatabase()).dataStore },
  { name: 'in-memory', createStore: async () => new InMemoryDataStore() },
];

async function subscribeToMoods(store, query = {}) {
  const onChange = vi.fn();
  const unsubscribe = store.subscribe('moodEntries', query, { onChange, onError: expect.fail });
  await vi.waitFor(() => expect(onChange).toHaveBeenCalledOnce(), { interval: 1 });
  return { onChange, unsubscribe };
}

describe.each(IMPLEMENTATIONS)('$name DataStore', ({ createStore }) => {
  let store;
  beforeEach(async () => {
    store = await createStore();
  });

  describe('writes', () => {
    it('adds the id and timestamps to a stored record', async () => {
      await store.set('goals', 'a', buildGoal());

      expect(await store.getRecord('goals', 'a')).toEqual({
        ...buildGoal(),
        id: 'a',
        createdAt: '2027-01-14T12:00:00.000Z',
        updatedAt: '2027-01-14T12:00:00.000Z',
      });
    });

    it('applies concurrent increments one after the other', async () => {
      await store.set('goals', 'a', buildGoal({ currentValue: 0 }));

      await Promise.all([
        store.increment('goals', 'a', 'currentValue', 1),
        store.increment('goals', 'a', 'currentValue', 5),
      ]);

      expect(await store.getRecord('goals', 'a')).toMatchObject({ currentValue: 6 });
    });

    it('does not recreate a removed record on createIfAbsent', async () => {
      await store.remove('goals', 'a');

      await store.createIfAbsent('goals', 'a', buildGoal());

      expect(await store.getRecord('goals', 'a')).toBeNull();
    });

    it('rejects an update of an absent record', async () => {
      await expect(store.update('goals', 'a', { title: 'x' })).rejects.toMatchObject({
        code: 'record_not_found',
      });
    });

    it.each([{ mood: 'ecstatic' }, { note: 'a\u0000b' }, { note: '\ud83d' }, { unknownField: 1 }])(
      'rejects the fields %j',
      async (fields) => {
        await expect(store.set('moodEntries', 'a', buildMoodEntry(fields))).rejects.toMatchObject({
          code: 'invalid_record',
        });
      },
    );

    it.each(['', 'a/b', 'é', 'x'.repeat(129)])('rejects the id "%s"', async (id) => {
      await expect(store.set('moodEntries', id, buildMoodEntry())).rejects.toMatchObject({
        code: 'invalid_record',
      });
    });

    it('stores nothing when the last write of a large batch is invalid', async () => {
      const writes = Array.from({ length: 600 }, (_, index) =>
        buildSetWrite('goals', `goal-${index}`, buildGoal()),
      );

      await expect(
        store.writeBatch([...writes, buildUpdateWrite('goals', 'goal-0', { targetValue: 0 })]),
      ).rejects.toThrow('targetValue');

      expect(await store.queryRecords('goals')).toEqual([]);
    });

    it.each([
      buildSetWrite('goals', 'b', buildGoal()),
      buildUpdateWrite('goals', 'a', { title: 'Novels', startDate: '2027-01-01' }),
      buildIncrementWrite('goals', 'a', 'currentValue', 5),
      buildRemoveWrite('goals', 'a'),
    ])('reverts $operation with undoWrites', async (write) => {
      await store.set('goals', 'a', buildGoal());
      const expected = await store.queryRecords('goals');
      const { undoWrites } = await store.writeBatch([write]);

      await store.writeBatch(undoWrites);

      expect(await store.queryRecords('goals')).toEqual(expected);
    });
  });

  describe('queries', () => {
    it.each([
      { query: {}, expected: ['c', 'b', 'a'] },
      { query: { order: 'descending', limit: 2 }, expected: ['a', 'b'] },
      { query: { dateRange: { startDate: '2027-01-02' } }, expected: ['b', 'a'] },
      { query: { dateRange: { endDate: '2027-01-01' } }, expected: ['c'] },
      { query: { ids: ['a', 'c'] }, expected: ['c', 'a'] },
      { query: { ids: [] }, expected: [] },
      { query: { where: { mood: 'sad' } }, expected: ['b'] },
      { query: { where: { note: null } }, expected: ['c'] },
      { query: { search: { field: 'note', text: 'ETE' }, limit: 1 }, expected: ['a'] },
      { query: { search: { field: 'note', text: "%'" } }, expected: ['b'] },
    ])('returns $expected for $query', async ({ query, expected }) => {
      await store.set(
        'moodEntries',
        'a',
        buildMoodEntry({
          date: '2027-01-02',
          loggedAt: '2027-01-02T20:00:00.000Z',
          note: 'Un été',
        }),
      );
      await store.set(
        'moodEntries',
        'b',
        buildMoodEntry({
          date: '2027-01-02',
          loggedAt: '2027-01-02T08:00:00.000Z',
          mood: 'sad',
          note: "100%' --",
        }),
      );
      await store.set('moodEntries', 'c', buildMoodEntry({ date: '2027-01-01' }));

      expect((await store.queryRecords('moodEntries', query)).map(({ id }) => id)).toEqual(
        expected,
      );
    });

    it.each([{ parentIds: [] }, { parentIds: ['x'] }, { parentIds: ['x', 'z'] }])(
      'returns the children of $parentIds',
      async ({ parentIds }) => {
        const entry = { loggedAt: '2027-01-14T09:00:00.000Z', date: '2027-01-14', amount: 1 };
        await store.writeBatch(
          ['x', 'y', 'z'].map((goalId) =>
            buildSetWrite('goalEntries', goalId, { ...entry, goalId }),
          ),
        );

        expect(
          (await store.queryRecords('goalEntries', { parentIds })).map(({ goalId }) => goalId),
        ).toEqual(parentIds);
      },
    );
  });

  describe('subscriptions', () => {
    it('holds the same records as a new query after any writes', async () => {
      const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');
      const entries = fc.record({
        date: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-03'),
        mood: fc.constantFrom('good', 'sad'),
      });
      const writes = fc.oneof(
        fc
          .tuple(ids, entries)
          .map(([id, fields]) => buildSetWrite('moodEntries', id, buildMoodEntry(fields))),
        ids.map((id) => buildRemoveWrite('moodEntries', id)),
      );
      const queries = fc.record(
        {
          dateRange: fc.constant({ startDate: '2027-01-02' }),
          where: fc.constant({ mood: 'good' }),
          order: fc.constant('descending'),
          limit: fc.integer({ min: 1, max: 3 }),
        },
        { requiredKeys: [] },
      );

      await fc.assert(
        fc.asyncProperty(
          queries,
          fc.array(fc.array(writes, { maxLength: 4 })),
          async (query, batches) => {
            const { onChange, unsubscribe } = await subscribeToMoods(store, query);
            await Promise.all(batches.map((batch) => store.writeBatch(batch)));
            unsubscribe();
            expect(onChange).toHaveBeenLastCalledWith(
              await store.queryRecords('moodEntries', query),
            );
          },
        ),
        { numRuns: 300 },
      );
    });

    it('is not called for a write outside its query', async () => {
      const { onChange } = await subscribeToMoods(store, { where: { mood: 'sad' } });

      await store.set('moodEntries', 'a', buildMoodEntry({ mood: 'good' }));

      expect(onChange).toHaveBeenCalledOnce();
    });

    it('is not called after unsubscribe', async () => {
      const { onChange, unsubscribe } = await subscribeToMoods(store);
      unsubscribe();

      await store.set('moodEntries', 'a', buildMoodEntry());

      expect(onChange).toHaveBeenCalledOnce();
    });

    it('keeps the identity of an unchanged record', async () => {
      await store.set('moodEntries', 'a', buildMoodEntry());
      const { onChange } = await subscribeToMoods(store);
      const [expected] = onChange.mock.lastCall[0];

      await store.set('moodEntries', 'b', buildMoodEntry());

      expect(onChange.mock.lastCall[0][0]).toBe(expected);
    });

    it('reports each change of a count', async () => {
      const onChange = vi.fn();
      store.subscribeToCount(
        'moodEntries',
        { where: { mood: 'good' } },
        { onChange, onError: expect.fail },
      );

      await store.set('moodEntries', 'a', buildMoodEntry({ mood: 'good' }));
      await store.set('moodEntries', 'b', buildMoodEntry({ mood: 'sad' }));

      expect(onChange.mock.calls).toEqual([[0], [1]]);
    });
  });
});
