import { DEFAULT_PROFILE, PROFILE_ID } from '@all-one/domain/profile';
import type { Database } from '../database/tables';
import type { ServerContext } from '../server-context';
import { calculateHmac } from './hashes';

const MAX_DISPLAY_NAME_LENGTH = 64;

/** Returns the uid. The caller's transaction has serialized sign-ins for `email`. */
export async function findOrCreateUser(
  transaction: Database,
  email: string,
  now: Date,
): Promise<string> {
  // Locked so that a concurrent account deletion either completes first or removes the new session too.
  const user = await transaction
    .selectFrom('users')
    .select('user_id')
    .where('email', '=', email)
    .forKeyShare()
    .executeTakeFirst();
  if (user) return user.user_id;

  const { user_id: uid } = await transaction
    .insertInto('users')
    .values({ email, version: 1, record_count: 1, created_at: now })
    .returning('user_id')
    .executeTakeFirstOrThrow();
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
  const profile = { ...DEFAULT_PROFILE, displayName, createdAt: now, updatedAt: now };
  await transaction
    .insertInto('records')
    .values({
      user_id: uid,
      collection: 'profile',
      record_id: PROFILE_ID,
      version: 1,
      data: JSON.stringify(profile),
    })
    .execute();
  return uid;
}

/** Sessions, records and mutation results are deleted by their foreign keys. */
export async function deleteUser(
  { database, authSecret }: ServerContext,
  uid: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('email')
      .where('user_id', '=', uid)
      .executeTakeFirst();
    if (!user) return;
    // Rows are locked in the same order as in sign-in and sync, to avoid a deadlock.
    const emailHash = calculateHmac(authSecret, user.email);
    await transaction.deleteFrom('rate_limits').where('subject', '=', emailHash).execute();
    await transaction.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
    await transaction.deleteFrom('users').where('user_id', '=', uid).execute();
    await transaction.deleteFrom('rate_limits').where('subject', '=', uid).execute();
  });
}
