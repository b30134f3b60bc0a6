import { splitIntoChunks } from '@all-one/domain/arrays';
import { MAX_BATCH_MUTATION_COUNT } from '@all-one/sync/protocol';
import type { Write } from '@all-one/sync/store';
import { findOrCreateUser } from '../../apps/server/src/auth/users';
import { connectDatabase } from '../../apps/server/src/database/connect-database';
import { syncUser } from '../../apps/server/src/sync/sync-user';
import { runQuery } from '../postgres/databases';
import { generateHistory } from '../sample-data/generate-history';
import { toMutation } from './to-mutation';

export const DEMO_EMAIL = 'demo@example.com';

/** Creates the account and applies `writes` through the server's own sync code. */
export async function seedAccount(
  databaseUrl: string,
  email: string,
  writes: readonly Write[],
): Promise<void> {
  const database = connectDatabase(databaseUrl, console.error);
  const clock = { now: (): Date => new Date() };
  try {
    const uid = await findOrCreateUser(database, email, clock.now());
    let cursor: string | null = null;
    for (const chunk of splitIntoChunks(writes, MAX_BATCH_MUTATION_COUNT)) {
      const output = await syncUser(
        { database, clock },
        { uid, cursor, mutations: chunk.map((write) => toMutation(uid, write)) },
      );
      const rejectedWrite = chunk.find((_, index) => output.results[index]?.status === 'rejected');
      if (rejectedWrite) throw new Error(`the server rejected ${JSON.stringify(rejectedWrite)}`);
      cursor = output.cursor;
    }
  } finally {
    await database.destroy();
  }
}

export async function seedDemoAccount(databaseUrl: string): Promise<void> {
  const users = await runQuery(databaseUrl, 'SELECT FROM users WHERE email = $1', [DEMO_EMAIL]);
  if (users.length === 0)
    await seedAccount(
      databaseUrl,
      DEMO_EMAIL,
      generateHistory({ now: new Date(), yearCount: 1, seed: 1 }),
    );
}
