import { DAY_MS, HOUR_MS, MINUTE_MS } from '@all-one/domain/dates';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { RateLimitError } from '../http/api-error';

export const RATE_LIMITS = {
  codes_per_email: { maxCount: 5, windowMs: HOUR_MS },
  codes_per_ip: { maxCount: 1000, windowMs: HOUR_MS },
  failures_per_email: { maxCount: 20, windowMs: DAY_MS },
  failures_per_ip: { maxCount: 2000, windowMs: HOUR_MS },
  sync_requests_per_user: { maxCount: 300, windowMs: MINUTE_MS },
  mutations_per_user: { maxCount: 300_000, windowMs: DAY_MS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface QuotaUsage {
  name: RateLimitName;
  subject: string;
  count: number;
}

/**
 * Adds `usages` to their fixed windows, and locks those counters until `transaction` ends.
 * Past a limit it throws `RateLimitError`, whose rollback leaves the counters as they were.
 */
export async function consumeQuota(
  transaction: Database,
  usages: QuotaUsage[],
  now: Date,
): Promise<void> {
  const values = usages.map(
    ({ subject, name, count }) =>
      sql`(${subject}, ${name}, ${count}, ${new Date(now.getTime() + RATE_LIMITS[name].windowMs)})`,
  );
  const { rows } = await sql<{ name: RateLimitName; count: number; expires_at: Date }>`
    INSERT INTO rate_limits AS stored (subject, name, count, expires_at) VALUES ${sql.join(values)}
    ON CONFLICT (subject, name) DO UPDATE SET
      count = excluded.count + CASE WHEN stored.expires_at > ${now} THEN stored.count ELSE 0 END,
      expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING name, count, expires_at
  `.execute(transaction);

  const exceededRow = rows.find(({ name, count }) => count > RATE_LIMITS[name].maxCount);
  if (!exceededRow) return;
  const retryAfterSeconds = Math.ceil((exceededRow.expires_at.getTime() - now.getTime()) / 1000);
  throw new RateLimitError(
    `${exceededRow.name} is limited to ${RATE_LIMITS[exceededRow.name].maxCount}`,
    retryAfterSeconds,
  );
}

export async function releaseQuota(database: Database, usages: QuotaUsage[]): Promise<void> {
  for (const { subject, name, count } of usages) {
    await database
      .updateTable('rate_limits')
      .set({ count: sql`greatest(0, count - ${count})` })
      .where('subject', '=', subject)
      .where('name', '=', name)
      .execute();
  }
}
