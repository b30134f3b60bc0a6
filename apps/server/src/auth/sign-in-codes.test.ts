import { DAY_MS, MINUTE_MS } from '@all-one/domain/dates';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createEmail, startTestApi } from '../../test/test-api';

let api;
let email;

beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  email = createEmail();
  api.mailer.isAvailable = true;
  await api.runSql('DELETE FROM rate_limits');
});
afterAll(() => api.stop());

async function obtainCode() {
  await api.requestCode(email);
  return api.mailer.getLastCode(email);
}

/** Sends the requests at once, and returns their statuses in ascending order. */
async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.map(({ status }) => status).sort();
}

function sendWrongCodes(attemptCount) {
  const wrongCode = api.mailer.getLastCode(email) === '000000' ? '000001' : '000000';
  return sendConcurrently(attemptCount, () => api.verifyCode(email, wrongCode));
}

describe('requesting a code', () => {
  it('returns the same response for a known and an unknown address', async () => {
    const user = await api.createUser();

    const responses = [await api.requestCode(user.email), await api.requestCode(email)];

    expect(responses).toMatchObject([
      { status: 202, body: '' },
      { status: 202, body: '' },
    ]);
  });

  it.each([
    '',
    'user',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
    5,
  ])('rejects the address %j', async (address) => {
    expect(await api.requestCode(address)).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid_request' } },
    });
  });

  it('stores only HMACs of the code and the address', async () => {
    await api.runSql('DELETE FROM sign_in_codes');
    const hmac = expect.stringMatching(/^[0-9a-f]{64}$/);

    await obtainCode();

    expect(await api.runSql('SELECT * FROM sign_in_codes')).toEqual([
      { email_hash: hmac, code_hash: hmac, attempt_count: 0, expires_at: expect.any(Date) },
    ]);
  });

  it('allows 5 codes per address under concurrent requests', async () => {
    expect(await sendConcurrently(7, () => api.requestCode(email))).toEqual([
      202, 202, 202, 202, 202, 429, 429,
    ]);
  });

  it.each([
    { minuteCount: 59, expected: { status: 429, headers: { 'retry-after': '60' } } },
    { minuteCount: 60, expected: { status: 202 } },
  ])(
    'returns $expected.status for a sixth request after $minuteCount minutes',
    async ({ minuteCount, expected }) => {
      await sendConcurrently(5, () => api.requestCode(email));
      api.clock.advanceTime(minuteCount * MINUTE_MS);

      expect(await api.requestCode(email)).toMatchObject(expected);
    },
  );

  it('allows 1,000 codes per IP address, regardless of X-Forwarded-For', async () => {
    await api.requestCode(email);
    await api.runSql(`UPDATE rate_limits SET count = 999 WHERE name = 'codes_per_ip'`);

    const statuses = await sendConcurrently(2, (_, index) =>
      api.requestCode(createEmail(), { headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
    );

    expect(statuses).toEqual([202, 429]);
  });
});

describe('an SMTP outage', () => {
  it('returns 503 mail_unavailable', async () => {
    api.mailer.isAvailable = false;

    expect(await api.requestCode(email)).toMatchObject({
      status: 503,
      body: { error: { code: 'mail_unavailable' } },
    });
  });

  it('uses no quota', async () => {
    api.mailer.isAvailable = false;
    await sendConcurrently(5, () => api.requestCode(email));
    api.mailer.isAvailable = true;

    expect((await api.requestCode(email)).status).toBe(202);
  });

  it('is logged without the address that the SMTP error quotes', async () => {
    api.mailer.isAvailable = false;

    await api.requestCode(email);

    expect(api.logLines.at(-1)).toContain('mail_unavailable');
    expect(api.logLines.join()).not.toContain(email);
  });
});

describe('verifying a code', () => {
  it('returns one uid for an address in any case and spacing', async () => {
    const { uid } = await api.signIn(email);

    const response = await api.verifyCode(` ${email.toUpperCase()} `, await obtainCode());

    expect(response).toMatchObject({ status: 201, body: { uid } });
  });

  it("rejects another address's code", async () => {
    expect(await api.verifyCode(createEmail(), await obtainCode())).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_code' } },
    });
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await obtainCode();

    expect(await sendConcurrently(3, () => api.verifyCode(email, code))).toEqual([201, 401, 401]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expected: 201 },
    { ageMs: 10 * MINUTE_MS, expected: 401 },
  ])('returns $expected for a code that is $ageMs ms old', async ({ ageMs, expected }) => {
    const code = await obtainCode();
    api.clock.advanceTime(ageMs);

    expect((await api.verifyCode(email, code)).status).toBe(expected);
  });

  it.each([
    { failureCount: 4, expected: 201 },
    { failureCount: 5, expected: 401 },
  ])(
    'returns $expected for the right code after $failureCount concurrent wrong ones',
    async ({ failureCount, expected }) => {
      const code = await obtainCode();
      await sendWrongCodes(failureCount);

      expect((await api.verifyCode(email, code)).status).toBe(expected);
    },
  );

  it.each([
    { failureCount: 19, delayMs: 0, expected: 201 },
    { failureCount: 20, delayMs: 0, expected: 429 },
    { failureCount: 20, delayMs: DAY_MS, expected: 201 },
  ])(
    'returns $expected for a new code $delayMs ms after $failureCount failures',
    async ({ failureCount, delayMs, expected }) => {
      await obtainCode();
      await sendWrongCodes(failureCount);
      api.clock.advanceTime(delayMs);

      expect((await api.verifyCode(email, await obtainCode())).status).toBe(expected);
    },
  );

  it('allows 2,000 failures per IP address', async () => {
    await api.verifyCode(email, '000000');
    await api.runSql(`UPDATE rate_limits SET count = 1999 WHERE name = 'failures_per_ip'`);

    expect(await sendConcurrently(2, () => api.verifyCode(createEmail(), '000000'))).toEqual([
      401, 429,
    ]);
  });
});
