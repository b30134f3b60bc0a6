import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../services/device-services';

export const databaseFiles: DatabaseFiles = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  async deleteDatabase(fileName) {
    await deleteDatabaseAsync(fileName);
    // SQLite keeps its write-ahead log when the checkpoint on close fails, as on a full disk.
    // These files are otherwise absent, and deleting them rejects.
    await Promise.allSettled([
      deleteDatabaseAsync(`${fileName}-wal`),
      deleteDatabaseAsync(`${fileName}-shm`),
    ]);
  },
};
