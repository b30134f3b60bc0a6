import {
  COLLECTION_NAMES,
  getCollectionDefinition,
  SCHEMA_VERSION,
} from '@all-one/domain/collections';
import { runTransaction, selectSingleRow, type SqlConnection } from './sql-connection';

/**
 * An older app stores the records of collections that it does not know without their date and
 * parent id. This fills both in after an upgrade.
 */
export async function reindexRecords(connection: SqlConnection): Promise<void> {
  const state = await selectSingleRow<{ schema_version: number }>(
    connection,
    'SELECT schema_version FROM sync_state',
  );
  if (state.schema_version === SCHEMA_VERSION) return;
  await runTransaction(connection, async () => {
    for (const collection of COLLECTION_NAMES) {
      const { dateField = null, parentField = null } = getCollectionDefinition(collection);
      await connection.runStatement(
        `UPDATE records SET date = coalesce(data ->> ?, ''), parent_id = data ->> ? WHERE collection = ?`,
        [dateField, parentField, collection],
      );
    }
    await connection.runStatement('UPDATE sync_state SET schema_version = ?', [SCHEMA_VERSION]);
  });
}
