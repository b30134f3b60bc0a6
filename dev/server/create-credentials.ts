import { randomUUID } from 'node:crypto';
import type { SyncCredentials } from '@all-one/sync/client';
import { createSession } from '../../apps/server/src/auth/sessions';
import { findOrCreateUser } from '../../apps/server/src/auth/users';
import type { Database } from '../../apps/server/src/database/tables';

/** A session made directly in the database, so that many can be made without meeting a rate limit. */
export async function createCredentials(
  database: Database,
  email: string = `${randomUUID()}@example.com`,
): Promise<SyncCredentials> {
  const uid = await findOrCreateUser(database, email, new Date());
  return { uid, token: await createSession(database, uid, new Date()) };
}
