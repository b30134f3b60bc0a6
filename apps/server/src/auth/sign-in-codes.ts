import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@all-one/domain/accounts';
import { MINUTE_MS } from '@all-one/domain/dates';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { ApiError } from '../http/api-error';
import { consumeQuota, releaseQuota, type QuotaUsage } from '../rate-limits/rate-limits';
import type { ServerContext } from '../server-context';
import { calculateHmac } from './hashes';

const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeRequest {
  email: string;
  ipAddress: string;
}

export async function sendSignInCode(
  context: ServerContext,
  { email, ipAddress }: CodeRequest,
): Promise<void> {
  const { database, mailer, clock, authSecret } = context;
  const emailHash = calculateHmac(authSecret, email);
  const usages: QuotaUsage[] = [
    { name: 'codes_per_email', subject: emailHash, count: 1 },
    { name: 'codes_per_ip', subject: calculateHmac(authSecret, ipAddress), count: 1 },
  ];
  await database
    .transaction()
    .execute((transaction) => consumeQuota(transaction, usages, clock.now()));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    await releaseQuota(database, usages);
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', { cause });
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  const columns = {
    code_hash: calculateHmac(authSecret, `${email} ${code}`),
    attempt_count: 0,
    expires_at: new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('sign_in_codes')
    .values({ email_hash: emailHash, ...columns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(columns))
    .execute();
}

/** Deletes the code and returns true when it matches. The caller commits either way, so that failures count. */
export async function consumeSignInCode(
  transaction: Database,
  { clock, authSecret }: ServerContext,
  { email, ipAddress, code }: CodeRequest & { code: string },
): Promise<boolean> {
  const emailHash = calculateHmac(authSecret, email);
  const usages: QuotaUsage[] = [
    { name: 'failures_per_email', subject: emailHash, count: 1 },
    { name: 'failures_per_ip', subject: calculateHmac(authSecret, ipAddress), count: 1 },
  ];
  // Counted as a failure first: the counter's row lock serializes concurrent attempts.
  await consumeQuota(transaction, usages, clock.now());

  const storedCode = await transaction
    .updateTable('sign_in_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('email_hash', '=', emailHash)
    .where('expires_at', '>', clock.now())
    .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
    .returning('code_hash')
    .executeTakeFirst();
  const codeHash = calculateHmac(authSecret, `${email} ${code}`);
  if (!storedCode || !timingSafeEqual(Buffer.from(storedCode.code_hash), Buffer.from(codeHash)))
    return false;

  await transaction.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
  await releaseQuota(transaction, usages);
  return true;
}
