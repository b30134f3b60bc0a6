import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Like psql, this prefers the local socket, which needs no password. pg's own default is TCP. */
function getServerUrl(): URL {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  return new URL(
    `postgresql:///postgres?host=${PGHOST ?? socketDirectory ?? 'localhost'}&port=${PGPORT}&user=${PGUSER}`,
  );
}

function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Exits with a one-line message when PostgreSQL does not answer or the role cannot create databases. */
export async function requirePostgres(): Promise<void> {
  let target = 'DATABASE_URL';
  try {
    const url = getServerUrl();
    target = url.password ? url.href.replace(`:${url.password}@`, ':***@') : url.href;
    const roles = await runQuery(
      url.href,
      'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
    );
    if (roles.length === 0) throw new Error('the role lacks CREATEDB');
  } catch (error) {
    const cause = error instanceof AggregateError ? error.errors.join(', ') : String(error);
    console.error(
      `Cannot use PostgreSQL at ${target} (${cause}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres.`,
    );
    process.exit(1);
  }
}

/** Returns the database's URL. */
export async function createDatabaseIfAbsent(databaseName: string): Promise<string> {
  const serverUrl = getServerUrl().href;
  const rows = await runQuery(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0)
    await runQuery(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  return getDatabaseUrl(databaseName);
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `all_one_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await createDatabaseIfAbsent(databaseName),
    async drop() {
      await runQuery(getServerUrl().href, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
