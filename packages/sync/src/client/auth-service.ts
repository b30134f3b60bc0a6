import { isJsonObject } from '../protocol';
import type { ApiClient, ApiRequest, ApiResponse } from './api-client';

/** Longer than the server's 10 s timeout for delivering a code. */
const TIMEOUT_MS = 20_000;

export type AuthFailure =
  | {
      status:
        'network_error' | 'server_error' | 'invalid_code' | 'mail_unavailable' | 'unauthorized';
    }
  | { status: 'rate_limited'; retryAfterSeconds: number };

export type AuthResult = { status: 'success' } | AuthFailure;
export type VerifyCodeResult = { status: 'success'; uid: string; token: string } | AuthFailure;

export interface AuthService {
  requestCode(email: string): Promise<AuthResult>;
  verifyCode(email: string, code: string): Promise<VerifyCodeResult>;
  revokeSession(token: string): Promise<AuthResult>;
  deleteAccount(uid: string, token: string): Promise<AuthResult>;
}

function toAuthFailure(response: Exclude<ApiResponse, { kind: 'success' }>): AuthFailure {
  if (response.kind !== 'http_error') return { status: 'network_error' };
  const { status, code, retryAfterSeconds } = response;
  if (status === 429) return { status: 'rate_limited', retryAfterSeconds };
  if (code === 'invalid_code' || code === 'mail_unavailable' || code === 'unauthorized')
    return { status: code };
  return { status: 'server_error' };
}

export function createAuthService(apiClient: ApiClient): AuthService {
  async function sendRequest(request: Omit<ApiRequest, 'timeoutMs'>): Promise<AuthResult> {
    const response = await apiClient.sendRequest({ ...request, timeoutMs: TIMEOUT_MS });
    return response.kind === 'success' ? { status: 'success' } : toAuthFailure(response);
  }

  return {
    requestCode: (email) =>
      sendRequest({ method: 'POST', path: '/v1/auth/codes', body: { email } }),
    revokeSession: (token) =>
      sendRequest({ method: 'DELETE', path: '/v1/auth/sessions/current', token }),
    deleteAccount: (uid, token) =>
      sendRequest({ method: 'DELETE', path: `/v1/users/${uid}`, token }),

    async verifyCode(email, code) {
      const response = await apiClient.sendRequest({
        method: 'POST',
        path: '/v1/auth/sessions',
        body: { email, code },
        timeoutMs: TIMEOUT_MS,
      });
      if (response.kind !== 'success') return toAuthFailure(response);
      const { body } = response;
      if (!isJsonObject(body) || typeof body.uid !== 'string' || typeof body.token !== 'string')
        return { status: 'server_error' };
      return { status: 'success', uid: body.uid, token: body.token };
    },
  };
}
