import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@all-one/domain/dates';
import type { Database } from '../database/tables';
import { hashToken } from './hashes';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Returns the bearer token. */
export async function createSession(database: Database, uid: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      user_id: uid,
      token_hash: hashToken(token),
      expires_at: new Date(now.getTime() + IDLE_TIMEOUT_MS),
    })
    .execute();
  return token;
}

/** Returns the session's uid and extends its expiry, or undefined when `token` is unknown or expired. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<string | undefined> {
  const tokenHash = hashToken(token);
  const session = await database
    .selectFrom('sessions')
    .select(['user_id', 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expires_at <= now) return undefined;

  // Extended at most hourly, so that most requests do not write here.
  const expiresAt = new Date(now.getTime() + IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - session.expires_at.getTime() > HOUR_MS) {
    await database
      .updateTable('sessions')
      .set({ expires_at: expiresAt })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return session.user_id;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}
