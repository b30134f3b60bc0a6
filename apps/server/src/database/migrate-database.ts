import { Migrator, type Migration } from 'kysely';
import { createTables } from './migrations/0001-create-tables';
import type { Database } from './tables';

/** Append only. Kysely applies them in name order, under an advisory lock. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-tables': { up: createTables },
};

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('migrating the database at DATABASE_URL failed', { cause: error });
}
