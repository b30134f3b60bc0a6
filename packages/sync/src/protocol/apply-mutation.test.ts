import { expect, it } from 'vitest';
import { applyMutation } from './apply-mutation';

const createdAt = '2027-01-01T00:00:00.000Z';
const timestamp = '2027-01-14T00:00:00.000Z';
const stored = { count: 1, note: 'a', createdAt, updatedAt: createdAt };

it('replaces every field on set', () => {
  const result = applyMutation(stored, { operation: 'set', data: { count: 2 }, timestamp });

  expect(result.data).toEqual({ count: 2, createdAt: timestamp, updatedAt: timestamp });
});

it('restores a deleted record with its createdAt on set', () => {
  expect(applyMutation(null, { operation: 'set', data: stored, timestamp }).data).toEqual({
    ...stored,
    updatedAt: timestamp,
  });
});

it('clears a field whose value in an update is null', () => {
  const result = applyMutation(stored, { operation: 'update', data: { note: null }, timestamp });

  expect(result.data).toStrictEqual({ count: 1, createdAt, updatedAt: timestamp });
});

it('ignores an undefined value in an update, as JSON does', () => {
  expect(
    applyMutation(stored, { operation: 'update', data: { note: undefined }, timestamp }).data.note,
  ).toBe('a');
});

it('rejects an increment of a field that is not a number', () => {
  expect(
    applyMutation(stored, { operation: 'increment', field: 'note', amount: 1, timestamp }),
  ).toEqual({ status: 'rejected', code: 'invalid_record' });
});

it.each([
  { state: null, operation: 'update' },
  { state: undefined, operation: 'update' },
  { state: null, operation: 'increment' },
  { state: undefined, operation: 'increment' },
])('rejects $operation when the state is $state', ({ state, operation }) => {
  const result = applyMutation(state, {
    operation,
    data: {},
    field: 'count',
    amount: 1,
    timestamp,
  });

  expect(result).toEqual({ status: 'rejected', code: 'record_not_found' });
});

it.each([stored, null])('ignores create when the state is %o', (state) => {
  expect(applyMutation(state, { operation: 'create', data: { count: 2 }, timestamp })).toEqual({
    status: 'unchanged',
  });
});

it('leaves a tombstone when removing an absent record', () => {
  expect(applyMutation(undefined, { operation: 'remove', timestamp })).toEqual({
    status: 'changed',
    data: null,
  });
});
