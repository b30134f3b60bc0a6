import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openNodeSqlConnection } from '../../../../dev/fakes/node-sql-connection';
import { databaseFiles } from './database-files';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

/** The native module deletes only the named file, and rejects when it is absent. */
function mockDirectory(initialFileNames) {
  const fileNames = new Set(initialFileNames);
  deleteDatabaseAsync.mockImplementation((fileName) =>
    fileNames.delete(fileName)
      ? Promise.resolve()
      : Promise.reject(new Error(`Database '${fileName}' not found`)),
  );
  return fileNames;
}

it('reads back a row that a statement has written', async () => {
  const { executeScript, runStatement, selectRows } = openNodeSqlConnection();
  openDatabaseAsync.mockResolvedValue({
    execAsync: executeScript,
    runAsync: runStatement,
    getAllAsync: selectRows,
  });
  const connection = await databaseFiles.openDatabase('a.db');

  await connection.executeScript('CREATE TABLE notes (text TEXT)');
  await connection.runStatement('INSERT INTO notes VALUES (?)', ['Hello']);

  expect(await connection.selectRows('SELECT text FROM notes LIMIT ?', [1])).toEqual([
    { text: 'Hello' },
  ]);
});

it.each([{ databaseFileNames: ['a.db'] }, { databaseFileNames: ['a.db', 'a.db-wal', 'a.db-shm'] }])(
  'deletes $databaseFileNames and no other file',
  async ({ databaseFileNames }) => {
    const fileNames = mockDirectory([...databaseFileNames, 'b.db']);

    await databaseFiles.deleteDatabase('a.db');

    expect([...fileNames]).toEqual(['b.db']);
  },
);
