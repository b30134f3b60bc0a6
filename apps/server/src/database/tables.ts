import type { JsonObject, RejectionCode } from '@all-one/sync/protocol';
import type { ColumnType, Generated, Kysely } from 'kysely';

/** pg returns a bigint as a string. */
type BigintColumn = ColumnType<string, number, number>;

export interface Tables {
  users: {
    user_id: Generated<string>;
    email: string;
    sync_epoch: Generated<string>;
    version: BigintColumn;
    record_count: number;
    created_at: Date;
  };
  sessions: { user_id: string; token_hash: Buffer; expires_at: Date };
  sign_in_codes: { email_hash: string; code_hash: string; attempt_count: number; expires_at: Date };
  rate_limits: { subject: string; name: string; count: number; expires_at: Date };
  records: {
    user_id: string;
    collection: string;
    record_id: string;
    version: BigintColumn;
    data: ColumnType<JsonObject | null, string | null, string | null>;
  };
  mutation_results: { user_id: string; mutation_id: string; rejection_code: RejectionCode | null };
}

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
