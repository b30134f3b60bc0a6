export type SqlValue = string | number | null;

/** The part of a SQLite driver that this package uses. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export async function selectSingleRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`sql must return one row, but returned none: ${sql}`);
  return row;
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR the transaction may already be rolled back. SAVEPOINT then
    // opens an empty one, so that ROLLBACK does not fail and hide `error`.
    await connection.executeScript('SAVEPOINT before_rollback; ROLLBACK');
    throw error;
  }
}

/** `(?, ?), (?, ?)` for two rows of two values. */
export function formatPlaceholders(rows: readonly SqlValue[][]): string {
  return rows.map((values) => `(${values.map(() => '?').join(',')})`).join(',');
}
