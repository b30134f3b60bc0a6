import {
  applyMutation,
  getRecordError,
  type JsonObject,
  type MutationResult,
  type RejectionCode,
} from '@all-one/sync/protocol';
import { isMutationId, parseMutation, type UncheckedMutation } from './parse-mutation';

const MAX_RECORDS_PER_USER = 500_000;

export interface ChangedRecord {
  collection: string;
  recordId: string;
  version: number;
  data: JsonObject | null;
}

/** A null code means that the mutation was applied. Keys are lower-case mutation ids. */
export type RejectionCodeById = Map<string, RejectionCode | null>;

/** The part of one user's stored state that a batch refers to. */
export interface BatchState {
  uid: string;
  version: number;
  recordCount: number;
  dataByPath: Map<string, JsonObject | null>;
  storedResults: RejectionCodeById;
}

export interface AppliedBatch extends BatchState {
  results: MutationResult[];
  newResults: RejectionCodeById;
  changedRecordByPath: Map<string, ChangedRecord>;
}

function applyNewMutation(
  batch: AppliedBatch,
  uncheckedMutation: UncheckedMutation,
): RejectionCode | null {
  const parsedMutation = parseMutation(uncheckedMutation, batch.uid);
  if (parsedMutation.status === 'rejected') return parsedMutation.code;

  const { mutation, collection, recordId } = parsedMutation;
  const previousData = batch.dataByPath.get(mutation.path);
  const result = applyMutation(previousData, mutation);
  if (result.status === 'rejected') return result.code;
  if (result.status === 'unchanged') return null;

  const { data } = result;
  if (data && getRecordError(collection, data)) return 'invalid_record';
  const recordCountChange = (data ? 1 : 0) - (previousData ? 1 : 0);
  if (recordCountChange > 0 && batch.recordCount >= MAX_RECORDS_PER_USER) return 'quota_exceeded';

  batch.recordCount += recordCountChange;
  batch.version += 1;
  batch.dataByPath.set(mutation.path, data);
  batch.changedRecordByPath.set(mutation.path, {
    collection,
    recordId,
    version: batch.version,
    data,
  });
  return null;
}

/** The idempotency check: a repeated mutation id gets its first result and has no effect. */
function applyMutationOnce(batch: AppliedBatch, mutation: UncheckedMutation): RejectionCode | null {
  if (!isMutationId(mutation.id)) return 'invalid_record';
  const id = mutation.id.toLowerCase();
  const storedCode = batch.storedResults.get(id);
  if (storedCode !== undefined) return storedCode;

  const code = applyNewMutation(batch, mutation);
  batch.storedResults.set(id, code);
  batch.newResults.set(id, code);
  return code;
}

/** Applies `mutations` in order, in memory. */
export function applyBatch(
  state: BatchState,
  mutations: readonly UncheckedMutation[],
): AppliedBatch {
  const batch: AppliedBatch = {
    ...state,
    dataByPath: new Map(state.dataByPath),
    storedResults: new Map(state.storedResults),
    results: [],
    newResults: new Map(),
    changedRecordByPath: new Map(),
  };
  for (const mutation of mutations) {
    const code = applyMutationOnce(batch, mutation);
    batch.results.push(
      code ? { id: mutation.id, status: 'rejected', code } : { id: mutation.id, status: 'applied' },
    );
  }
  return batch;
}
