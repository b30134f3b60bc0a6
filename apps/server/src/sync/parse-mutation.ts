import { isCollectionName, type CollectionName } from '@all-one/domain/collections';
import { isTimestamp } from '@all-one/domain/dates';
import {
  isJsonObject,
  parseRecordPath,
  type JsonObject,
  type Mutation,
  type Operation,
  type RecordKey,
  type RejectionCode,
} from '@all-one/sync/protocol';

/** The route's schema guarantees only the id. The rest is checked here, so that it cannot fail the batch. */
export type UncheckedMutation = JsonObject & { id: string };

export type ParsedMutation =
  | { status: 'valid'; mutation: Mutation; collection: CollectionName; recordId: string }
  | { status: 'rejected'; code: RejectionCode };

export function isMutationId(text: string): boolean {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

/** Null for a malformed path or one under another uid. */
export function parseOwnRecordKey(path: string, uid: string): RecordKey | null {
  const recordPath = parseRecordPath(path);
  return recordPath?.uid === uid ? recordPath : null;
}

function parseOperation({ operation, data, field, amount }: UncheckedMutation): Operation | null {
  switch (operation) {
    case 'set':
    case 'create':
    case 'update':
      return isJsonObject(data) ? { operation, data } : null;
    case 'increment':
      return typeof field === 'string' && typeof amount === 'number'
        ? { operation, field, amount }
        : null;
    case 'remove':
      return { operation };
    default:
      return null;
  }
}

export function parseMutation(uncheckedMutation: UncheckedMutation, uid: string): ParsedMutation {
  const { id, path, timestamp } = uncheckedMutation;
  const invalidResult: ParsedMutation = { status: 'rejected', code: 'invalid_record' };
  if (typeof path !== 'string') return invalidResult;
  const recordPath = parseRecordPath(path);
  if (!recordPath) return invalidResult;
  if (recordPath.uid !== uid) return { status: 'rejected', code: 'permission_denied' };

  const { collection } = recordPath;
  const operation = parseOperation(uncheckedMutation);
  if (!operation || !isCollectionName(collection)) return invalidResult;
  if (typeof timestamp !== 'string' || !isTimestamp(timestamp)) return invalidResult;
  return {
    status: 'valid',
    mutation: { ...operation, id, path, timestamp },
    collection,
    recordId: recordPath.id,
  };
}
