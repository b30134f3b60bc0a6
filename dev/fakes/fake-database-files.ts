import type { SqlConnection } from '@all-one/sync/sqlite';
import type { DatabaseFiles } from '../../apps/mobile/src/services/device-services';
import { openNodeSqlConnection } from './node-sql-connection';

/** In-memory SQLite databases that keep their content when closed, as files do. */
export class FakeDatabaseFiles implements DatabaseFiles {
  /** True makes every write statement fail. */
  isDiskFull = false;
  readonly connectionByFileName = new Map<string, SqlConnection>();

  openDatabase(fileName: string): Promise<SqlConnection> {
    const connection = this.connectionByFileName.get(fileName) ?? openNodeSqlConnection();
    this.connectionByFileName.set(fileName, connection);
    return Promise.resolve({
      ...connection,
      runStatement: (sql, parameters) =>
        this.isDiskFull
          ? Promise.reject(new Error('database or disk is full'))
          : connection.runStatement(sql, parameters),
      close: () => Promise.resolve(),
    });
  }

  async deleteDatabase(fileName: string): Promise<void> {
    await this.connectionByFileName.get(fileName)?.close();
    this.connectionByFileName.delete(fileName);
  }
}
