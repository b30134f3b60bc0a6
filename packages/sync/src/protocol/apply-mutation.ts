import type { Timestamp } from '@all-one/domain/dates';
import type { JsonObject, Operation, RejectionCode } from './messages';

/** A record's data, null for a tombstone, or undefined when the path was never written. */
export type RecordState = JsonObject | null | undefined;

export type ApplyResult =
  | { status: 'changed'; data: JsonObject | null }
  | { status: 'unchanged' }
  | { status: 'rejected'; code: RejectionCode };

/** A null in `fields` clears its field. An undefined is ignored, as it is when the mutation is serialized. */
function mergeFields(base: JsonObject, fields: JsonObject, timestamp: Timestamp): ApplyResult {
  const valueByField = new Map(Object.entries(base));
  for (const [field, value] of Object.entries(fields)) {
    if (value === null) valueByField.delete(field);
    else if (value !== undefined) valueByField.set(field, value);
  }
  const data = Object.fromEntries(valueByField);
  return {
    status: 'changed',
    data: { ...data, createdAt: data.createdAt ?? timestamp, updatedAt: timestamp },
  };
}

/** The effect of one mutation on one record. The phone and the server both use it. */
export function applyMutation(
  state: RecordState,
  mutation: Operation & { timestamp: Timestamp },
): ApplyResult {
  const { timestamp } = mutation;
  switch (mutation.operation) {
    case 'set':
      return mergeFields({}, mutation.data, timestamp);
    case 'create':
      return state === undefined
        ? mergeFields({}, mutation.data, timestamp)
        : { status: 'unchanged' };
    case 'remove':
      return { status: 'changed', data: null };
    case 'update':
      if (!state) return { status: 'rejected', code: 'record_not_found' };
      return mergeFields(state, mutation.data, timestamp);
    case 'increment': {
      if (!state) return { status: 'rejected', code: 'record_not_found' };
      const value = state[mutation.field];
      if (typeof value !== 'number') return { status: 'rejected', code: 'invalid_record' };
      return mergeFields(state, { [mutation.field]: value + mutation.amount }, timestamp);
    }
  }
}
