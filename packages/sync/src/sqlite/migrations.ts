import { runTransaction, selectSingleRow, type SqlConnection } from './sql-connection';

/** Append only. `PRAGMA user_version` holds the number of applied migrations. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    date TEXT NOT NULL,
    sort_time TEXT NOT NULL,
    parent_id TEXT,
    data TEXT -- NULL for a tombstone
  );
  CREATE UNIQUE INDEX records_by_id ON records (collection, id);
  CREATE INDEX records_by_date ON records (collection, date) WHERE data IS NOT NULL;
  CREATE INDEX records_by_parent ON records (collection, parent_id, date) WHERE parent_id IS NOT NULL;

  CREATE TABLE pending_mutations (
    sequence_number INTEGER PRIMARY KEY,
    path TEXT NOT NULL,
    mutation TEXT NOT NULL
  );
  CREATE INDEX pending_mutations_by_path ON pending_mutations (path);

  CREATE TABLE sync_state (
    schema_version INTEGER NOT NULL DEFAULT 0,
    cursor TEXT,
    last_synced_at TEXT, -- NULL until the first pull is complete
    rejection_count INTEGER NOT NULL DEFAULT 0, -- rejections not yet shown to the user
    last_rejection_code TEXT
  );
  INSERT INTO sync_state DEFAULT VALUES;

  CREATE TABLE local_settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
  'CREATE TABLE local_documents (key TEXT PRIMARY KEY, value TEXT NOT NULL);',
];

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const { user_version: appliedCount } = await selectSingleRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${appliedCount}`);
  }
  if (appliedCount === MIGRATIONS.length) return;
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(appliedCount))
      await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
