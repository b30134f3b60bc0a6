import { isJsonObject } from '../protocol';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export interface ApiRequest {
  method: 'POST' | 'DELETE';
  path: string;
  timeoutMs: number;
  token?: string;
  body?: object;
  signal?: AbortSignal;
}

export type ApiResponse =
  | { kind: 'success'; body: unknown }
  | { kind: 'http_error'; status: number; code: unknown; retryAfterSeconds: number }
  | { kind: 'network_error'; cause: unknown };

export interface ApiClient {
  sendRequest(request: ApiRequest): Promise<ApiResponse>;
}

/** Returns undefined for an empty body, or for the HTML that a proxy or captive portal sends. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toApiResponse(response: Response, body: unknown): ApiResponse {
  if (response.ok) return { kind: 'success', body };
  return {
    kind: 'http_error',
    status: response.status,
    code: isJsonObject(body) && isJsonObject(body.error) ? body.error.code : undefined,
    retryAfterSeconds: Number(response.headers.get('retry-after')) || 0,
  };
}

export function createApiClient(baseUrl: string, fetch: FetchFunction): ApiClient {
  return {
    async sendRequest({ method, path, timeoutMs, token, body, signal }) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timeoutId = setTimeout(abortRequest, timeoutMs);
      if (signal?.aborted) abortRequest();
      signal?.addEventListener('abort', abortRequest);
      try {
        const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
          method,
          headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(body && { 'content-type': 'application/json' }),
          },
          body: body && JSON.stringify(body),
          signal: controller.signal,
        });
        return toApiResponse(response, parseBody(await response.text()));
      } catch (cause) {
        return { kind: 'network_error', cause };
      } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
