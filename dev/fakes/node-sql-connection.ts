import type { SqlConnection, SqlValue } from '@all-one/sync/sqlite';
import sqlite from 'node-sqlite3-wasm';

/** Turns a synchronous result or exception into a promise, as an asynchronous driver returns. */
function toPromise<Result>(callback: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(callback()));
}

/** Real SQLite, compiled to WebAssembly, in place of expo-sqlite. */
export function openNodeSqlConnection(filePath: string = ':memory:'): SqlConnection {
  const database = new sqlite.Database(filePath);
  // This build has no shared memory, so WAL needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    executeScript: (sql) => toPromise(() => database.exec(sql)),
    runStatement: (sql, parameters) => toPromise(() => void database.run(sql, parameters)),
    selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
      toPromise(() => database.all(sql, parameters) as Row[]),
    close: () => toPromise(() => database.close()),
  };
}
