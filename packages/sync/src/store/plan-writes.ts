import type { Timestamp } from '@all-one/domain/dates';
import { isRecordId } from '@all-one/domain/validation';
import {
  applyMutation,
  formatRecordKey,
  formatRecordPath,
  getFieldsError,
  getRecordError,
  type JsonObject,
  type Mutation,
  type RecordState,
  type RejectionCode,
} from '../protocol';
import type { RecordRow } from './record-storage';
import type { Write } from './writes';

export class WriteRejectedError extends Error {
  readonly code: RejectionCode;

  constructor(write: Write, code: RejectionCode, detail: string = code) {
    super(`${write.operation} ${formatRecordKey(write)} was rejected: ${detail}`);
    this.name = 'WriteRejectedError';
    this.code = code;
  }
}

export interface MutationContext {
  uid: string;
  timestamp: Timestamp;
  createId: () => string;
}

export interface WritePlan {
  rows: RecordRow[];
  mutations: Mutation[];
  /** In the order of the writes; an undo applies them in reverse. */
  inverseWrites: Write[];
}

function getValidationError(write: Write, data: JsonObject | null): string | undefined {
  if (!isRecordId(write.id)) return 'id must be 1 to 128 ASCII characters, without "/"';
  if (write.isRestore || data === null) return undefined;
  if (write.operation === 'update')
    return getFieldsError(write.collection, data, Object.keys(write.data));
  if (write.operation === 'increment') return getFieldsError(write.collection, data, [write.field]);
  return getRecordError(write.collection, data);
}

function buildInverseWrite(write: Write, previousState: RecordState): Write {
  const target = { collection: write.collection, id: write.id, isRestore: true };
  if (!previousState) return { ...target, operation: 'remove' };
  if (write.operation === 'increment') return { ...write, ...target, amount: -write.amount };
  if (write.operation === 'update') {
    const data = Object.fromEntries(
      Object.keys(write.data).map((field) => [field, previousState[field] ?? null]),
    );
    return { ...target, operation: 'update', data };
  }
  return { ...target, operation: 'set', data: previousState };
}

/** Applies `writes` in memory. Throws `WriteRejectedError` at the first one that the server would reject. */
export function planWrites(
  writes: readonly Write[],
  storedRows: readonly RecordRow[],
  context: MutationContext,
): WritePlan {
  const stateByKey = new Map(storedRows.map((row) => [formatRecordKey(row), row.data]));
  const plan: WritePlan = { rows: [], mutations: [], inverseWrites: [] };

  for (const write of writes) {
    if (write.operation === 'update' && Object.keys(write.data).length === 0) continue;
    const { collection, id, isRestore, ...operation } = write;
    const path = formatRecordPath(context.uid, write);
    const mutation: Mutation = {
      ...operation,
      id: context.createId(),
      path,
      timestamp: context.timestamp,
    };

    const previousState = stateByKey.get(formatRecordKey(write));
    const result = applyMutation(previousState, mutation);
    if (result.status === 'unchanged') continue;
    if (result.status === 'rejected') throw new WriteRejectedError(write, result.code);
    const validationError = getValidationError(write, result.data);
    if (validationError) throw new WriteRejectedError(write, 'invalid_record', validationError);

    stateByKey.set(formatRecordKey(write), result.data);
    plan.rows.push({ collection, id, data: result.data });
    plan.mutations.push(mutation);
    plan.inverseWrites.push(buildInverseWrite(write, previousState));
  }
  return plan;
}
