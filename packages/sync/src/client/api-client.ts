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
  | { kind: 'network_error'; cause: unknown }
  | { kind: 'timeout' };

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

async function readResponse(response: Response): Promise<ApiResponse> {
  const text = await response.text();
  const body = parseBody(text);
  if (response.ok && (text === '' || isJsonObject(body))) return { kind: 'success', body };
  return {
    kind: 'http_error',
    status: response.status,
    code: isJsonObject(body) && isJsonObject(body.error) ? body.error.code : undefined,
    retryAfterSeconds: Number(response.headers.get('retry-after')) || 0,
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('the request was aborted'))),
  );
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
        const responsePromise = fetch(baseUrl.replace(/\/+$/, '') + path, {
          method,
          headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(body && { 'content-type': 'application/json' }),
          },
          body: body && JSON.stringify(body),
          signal: controller.signal,
        });
        // With Expo's fetch on Android, `text()` never settles after an abort or a lost connection.
        return await Promise.race([
          responsePromise.then(readResponse),
          rejectOnAbort(controller.signal),
        ]);
      } catch (cause) {
        const isTimeout = controller.signal.aborted && !signal?.aborted;
        return isTimeout ? { kind: 'timeout' } : { kind: 'network_error', cause };
      } finally {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
