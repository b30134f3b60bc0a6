import { sql } from 'kysely';
import type { Database } from './tables';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const tableName of ['sessions', 'sign_in_codes', 'rate_limits']) {
    const table = sql.table(tableName);
    // SKIP LOCKED avoids a deadlock with a request that is renewing two counters.
    await sql`
      DELETE FROM ${table}
      WHERE ctid IN (SELECT ctid FROM ${table} WHERE expires_at <= ${now} FOR UPDATE SKIP LOCKED)
    `.execute(database);
  }
}
