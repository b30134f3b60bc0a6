import { isJsonObject, type Mutation, type SyncRequest, type SyncResponse } from '../protocol';
import type { ApiClient, ApiResponse } from './api-client';

/** At 100 kbit/s, a full batch takes 42 s to send and an incompressible page 42 s to receive. */
export const SYNC_TIMEOUT_MS = 100_000;

export type RequestFailure =
  'network_error' | 'server_unavailable' | 'unauthorized' | 'request_refused';

export type SyncRequestResult =
  | { status: 'success'; response: SyncResponse }
  | { status: 'cursor_invalid' }
  | { status: 'timeout' }
  | { status: 'failure'; failure: RequestFailure };

export interface SyncCredentials {
  uid: string;
  token: string;
}

function isResultOf(result: unknown, mutation: Mutation | undefined): boolean {
  if (!isJsonObject(result) || result.id !== mutation?.id) return false;
  return (
    result.status === 'applied' || (result.status === 'rejected' && typeof result.code === 'string')
  );
}

function isSyncRecord(record: unknown): boolean {
  return (
    isJsonObject(record) &&
    typeof record.path === 'string' &&
    (record.data === null || isJsonObject(record.data))
  );
}

// Checked without a schema, because yup is too slow for the 91,000 records of a ten-year first sync.
function isResponseTo(body: unknown, { mutations }: SyncRequest): body is SyncResponse {
  return (
    isJsonObject(body) &&
    typeof body.cursor === 'string' &&
    typeof body.hasMore === 'boolean' &&
    Array.isArray(body.results) &&
    body.results.length === mutations.length &&
    body.results.every((result, index) => isResultOf(result, mutations[index])) &&
    Array.isArray(body.records) &&
    body.records.every(isSyncRecord)
  );
}

function classifyFailure(response: Exclude<ApiResponse, { kind: 'timeout' }>): RequestFailure {
  if (response.kind === 'network_error') return 'network_error';
  if (response.kind === 'success') return 'request_refused';
  if (response.status === 401) return 'unauthorized';
  return response.status === 429 || response.status >= 500
    ? 'server_unavailable'
    : 'request_refused';
}

export async function sendSyncRequest(
  apiClient: ApiClient,
  { uid, token }: SyncCredentials,
  request: SyncRequest,
  signal: AbortSignal,
): Promise<SyncRequestResult> {
  const response = await apiClient.sendRequest({
    method: 'POST',
    path: `/v1/users/${uid}/sync`,
    token,
    body: request,
    timeoutMs: SYNC_TIMEOUT_MS,
    signal,
  });
  if (response.kind === 'timeout') return { status: 'timeout' };
  if (response.kind === 'success' && isResponseTo(response.body, request))
    return { status: 'success', response: response.body };
  if (response.kind === 'http_error' && response.code === 'cursor_invalid')
    return { status: 'cursor_invalid' };
  return { status: 'failure', failure: classifyFailure(response) };
}
