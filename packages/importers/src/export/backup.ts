import { COLLECTION_NAMES, SCHEMA_VERSION } from '@all-one/domain/collections';
import { toLocalDate } from '@all-one/domain/dates';
import { strToU8, zipSync } from 'fflate';
import { MAX_FILE_BYTES } from '../import/files/file-limits';
import type { ExportFile, ReadRecords } from './export-types';

export const BACKUP_FORMAT = 'all-one-backup';
/** Incremented when the structure around the records changes. `SCHEMA_VERSION` covers the records. */
export const BACKUP_VERSION = 1;

export async function buildBackupFile(readRecords: ReadRecords, now: Date): Promise<ExportFile> {
  const collections: Record<string, unknown[]> = {};
  for (const collection of COLLECTION_NAMES)
    collections[collection] = await readRecords(collection);
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    collections,
  };
  const name = `${BACKUP_FORMAT}-${toLocalDate(now)}.json`;
  const bytes = strToU8(JSON.stringify(backup));
  if (bytes.length <= MAX_FILE_BYTES) return { name, mimeType: 'application/json', bytes };
  // The importer would reject the plain file, but its limit for the content of a zip is five times higher.
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    bytes: zipSync({ [name]: bytes }, { mtime: now }),
  };
}
