import { groupBy } from '@all-one/domain/arrays';
import type { JsonObject, Mutation, RecordKey } from '../protocol';
import {
  getIndexValues,
  matchesSearch,
  type RecordRow,
  type RecordStorage,
  type UntypedQuery,
  type UntypedRecord,
} from '../store';
import { buildQuerySource } from './query-sql';
import {
  formatPlaceholders,
  runTransaction,
  selectSingleRow,
  type SqlConnection,
  type SqlValue,
} from './sql-connection';

const NO_LIMIT = -1;

export interface SerializedRow extends RecordKey {
  data: string | null;
}

export function parseRow({ collection, id, data }: SerializedRow): RecordRow {
  return { collection, id, data: data === null ? null : (JSON.parse(data) as JsonObject) };
}

function toColumnValues({ collection, id, data }: RecordRow): SqlValue[] {
  const { date, sortTime, parentId } = getIndexValues(collection, data ?? {});
  return [collection, id, date, sortTime, parentId, data && JSON.stringify(data)];
}

/** A statement handles many rows, because every call crosses to native code. */
export class SqliteRecordStorage implements RecordStorage {
  constructor(private readonly connection: SqlConnection) {}

  async readRows(keys: readonly RecordKey[]): Promise<RecordRow[]> {
    const rows: SerializedRow[] = [];
    for (const [collection, collectionKeys] of groupBy(keys, (key) => key.collection)) {
      const ids = collectionKeys.map(({ id }) => id);
      const sql = `SELECT collection, id, data FROM records WHERE collection = ? AND id IN ${formatPlaceholders([ids])}`;
      rows.push(...(await this.connection.selectRows<SerializedRow>(sql, [collection, ...ids])));
    }
    return rows.map(parseRow);
  }

  async queryRecords(collection: string, query: UntypedQuery): Promise<UntypedRecord[]> {
    if (query.ids?.length === 0 || query.parentIds?.length === 0) return [];
    const source = buildQuerySource(collection, query);
    const direction = query.order === 'descending' ? 'DESC' : 'ASC';
    // SQLite folds the case of ASCII letters only, so text search and its limit run in JavaScript.
    const sqlLimit = query.search?.text ? NO_LIMIT : (query.limit ?? NO_LIMIT);
    // One JSON array instead of a row per record: drivers copy each value to JavaScript separately.
    const { json } = await selectSingleRow<{ json: string | null }>(
      this.connection,
      `SELECT group_concat('{"id":' || json_quote(id) || ',' || substr(data, 2)) AS json FROM (
         SELECT id, data ${source.sql} ORDER BY date ${direction}, sort_time ${direction}, id ${direction} LIMIT ?
       )`,
      [...source.parameters, sqlLimit],
    );
    return (JSON.parse(`[${json ?? ''}]`) as UntypedRecord[])
      .filter((record) => matchesSearch(record, query))
      .slice(0, query.limit);
  }

  async countRecords(collection: string, query: UntypedQuery): Promise<number> {
    const source = buildQuerySource(collection, query);
    const row = await selectSingleRow<{ count: number }>(
      this.connection,
      `SELECT count(*) AS count ${source.sql}`,
      source.parameters,
    );
    return row.count;
  }

  async writeRows(rows: readonly RecordRow[]): Promise<void> {
    if (rows.length === 0) return;
    const values = rows.map(toColumnValues);
    await this.connection.runStatement(
      `INSERT OR REPLACE INTO records (collection, id, date, sort_time, parent_id, data) VALUES ${formatPlaceholders(values)}`,
      values.flat(),
    );
  }

  async appendMutations(mutations: readonly Mutation[]): Promise<void> {
    if (mutations.length === 0) return;
    const values = mutations.map((mutation) => [mutation.path, JSON.stringify(mutation)]);
    await this.connection.runStatement(
      `INSERT INTO pending_mutations (path, mutation) VALUES ${formatPlaceholders(values)}`,
      values.flat(),
    );
  }

  async readDocument<Value>(key: string): Promise<Value | null> {
    const [row] = await this.connection.selectRows<{ value: string }>(
      'SELECT value FROM local_documents WHERE key = ?',
      [key],
    );
    return row ? (JSON.parse(row.value) as Value) : null;
  }

  writeDocument(key: string, value: unknown): Promise<void> {
    return this.connection.runStatement(
      'INSERT OR REPLACE INTO local_documents (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    );
  }

  runTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    return runTransaction(this.connection, callback);
  }
}
