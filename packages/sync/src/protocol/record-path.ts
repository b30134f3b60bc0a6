import { isRecordId } from '@all-one/domain/validation';

/** Identifies a record among one user's records. */
export interface RecordKey {
  collection: string;
  id: string;
}

export interface RecordPath extends RecordKey {
  uid: string;
}

export function formatRecordKey({ collection, id }: RecordKey): string {
  return `${collection}/${id}`;
}

export function formatRecordPath(uid: string, key: RecordKey): string {
  return `users/${uid}/${formatRecordKey(key)}`;
}

export function parseRecordPath(path: string): RecordPath | null {
  const [, uid, collection, id] = /^users\/([^/]+)\/(\w{1,64})\/(.+)$/.exec(path) ?? [];
  return uid && collection && id && isRecordId(id) ? { uid, collection, id } : null;
}
