import { randomUUID } from 'node:crypto';
import type { SyncCredentials } from '@all-one/sync/client';
import { createSession } from '../../apps/server/src/auth/sessions';
import { findOrCreateUser } from '../../apps/server/src/auth/users';
import type { Database } from '../../apps/server/src/database/tables';

/** Inserts a session directly into the database, so that no rate limit applies. */
export async function createCredentials(
  database: Database,
  email: string = `${randomUUID()}@example.com`,
): Promise<SyncCredentials> {
  const uid = await findOrCreateUser(database, email, new Date());
  return { uid, token: await createSession(database, uid, new Date()) };
}
