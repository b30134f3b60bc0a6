import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from './api-client';

const REQUEST = { method: 'DELETE', path: '/v1/users/user-1', timeoutMs: 1000 };

function sendRequest(response, options = {}) {
  return createApiClient('', () => Promise.resolve(response)).sendRequest({
    ...REQUEST,
    ...options,
  });
}

describe('a response whose body never settles', () => {
  const response = { ok: true, status: 200, text: () => new Promise(() => undefined) };

  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('resolves to timeout after timeoutMs', async () => {
    const responsePromise = sendRequest(response, { timeoutMs: 500 });

    await vi.advanceTimersByTimeAsync(500);

    expect(await responsePromise).toEqual({ kind: 'timeout' });
  });

  it('resolves to network_error when signal aborts', async () => {
    const controller = new AbortController();
    const responsePromise = sendRequest(response, { signal: controller.signal });

    controller.abort();

    expect(await responsePromise).toMatchObject({ kind: 'network_error' });
  });
});

it('treats a 204 as success', async () => {
  expect(await sendRequest(new Response(null, { status: 204 }))).toEqual({ kind: 'success' });
});

it("treats a proxy's HTML page with status 200 as an error", async () => {
  const response = new Response('<h1>Down for maintenance</h1>', { status: 200 });

  expect(await sendRequest(response)).toMatchObject({ kind: 'http_error' });
});
