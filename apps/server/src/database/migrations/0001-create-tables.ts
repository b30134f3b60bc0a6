import { sql, type Kysely } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
      version bigint NOT NULL,
      record_count integer NOT NULL,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash bytea NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, token_hash)
    );
    CREATE INDEX sessions_by_token_hash ON sessions (token_hash);

    CREATE TABLE sign_in_codes (
      email_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limits (
      subject text COLLATE "C" NOT NULL, -- a user id, or the HMAC of an email or IP address
      name text COLLATE "C" NOT NULL,
      count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (subject, name)
    );

    CREATE TABLE records (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      collection text COLLATE "C" NOT NULL,
      record_id text COLLATE "C" NOT NULL,
      version bigint NOT NULL,
      data json, -- NULL for a tombstone; json rather than jsonb, because a pull sends the text as it is
      PRIMARY KEY (user_id, collection, record_id)
    );
    CREATE INDEX records_by_version ON records (user_id, version);

    CREATE TABLE mutation_results (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      mutation_id uuid NOT NULL,
      rejection_code text, -- NULL when the mutation was applied
      PRIMARY KEY (user_id, mutation_id)
    );
  `.execute(database);
}
