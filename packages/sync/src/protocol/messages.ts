import type { Timestamp } from '@all-one/domain/dates';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export type Operation =
  | { operation: 'set' | 'create' | 'update'; data: JsonObject }
  | { operation: 'increment'; field: string; amount: number }
  | { operation: 'remove' };

export type Mutation = Operation & {
  /** A UUID, and the idempotency key. */
  id: string;
  path: string;
  timestamp: Timestamp;
};

export type RejectionCode =
  'invalid_record' | 'permission_denied' | 'quota_exceeded' | 'record_not_found';

export type MutationResult =
  { id: string; status: 'applied' } | { id: string; status: 'rejected'; code: RejectionCode };

export interface SyncRequest {
  schemaVersion: number;
  cursor: string | null;
  mutations: Mutation[];
}

export interface SyncRecord {
  path: string;
  /** Null when the record is deleted or absent. */
  data: JsonObject | null;
}

export interface SyncResponse {
  results: MutationResult[];
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
}

export type ApiErrorCode =
  | 'cursor_invalid'
  | 'database_unavailable'
  | 'forbidden'
  | 'internal_error'
  | 'invalid_code'
  | 'invalid_request'
  | 'mail_unavailable'
  | 'not_found'
  | 'rate_limited'
  | 'request_too_large'
  | 'unauthorized'
  | 'unsupported_schema_version';
