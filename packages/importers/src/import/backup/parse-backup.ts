import {
  getCollectionDefinition,
  isCollectionName,
  SCHEMA_VERSION,
  type CollectionName,
} from '@all-one/domain/collections';
import { recordIdSchema, timestampSchema } from '@all-one/domain/validation';
import { number, object, string, ValidationError } from 'yup';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../export/backup';
import { ImportError } from '../import-error';
import type { ImportRecord, ParseSteps } from '../import-types';
import { BATCH_ROW_COUNT, type PreviewBuilder } from '../preview-builder';

const MAX_EXCERPT_LENGTH = 200;
const VALIDATE_OPTIONS = { strict: true, disableStackTrace: true };

const headerSchema = object({
  format: string().oneOf([BACKUP_FORMAT]).required(),
  version: number().required(),
  schemaVersion: number().required(),
});
const bodySchema = object({ collections: object().required() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('This backup is damaged or cut short. Export it again.', {
      cause: error,
    });
  }
}

function* parseCollection(
  collection: CollectionName,
  values: readonly unknown[],
  totalRecordCount: number,
  builder: PreviewBuilder,
): ParseSteps {
  const schema = getCollectionDefinition(collection)
    .schema.shape({
      id: recordIdSchema.required(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    })
    .noUnknown();
  for (const [index, value] of values.entries()) {
    if (index > 0 && index % BATCH_ROW_COUNT === 0)
      yield (builder.records.length + builder.skippedRows.length) / totalRecordCount;
    try {
      const { id, ...data } = schema.validateSync(value, VALIDATE_OPTIONS) as { id: string };
      // TypeScript cannot relate a schema that is chosen at run time to its collection's type.
      builder.records.push({ collection, id, data } as ImportRecord);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      builder.skippedRows.push({
        location: `${collection}, entry ${index + 1}`,
        text: JSON.stringify(value).slice(0, MAX_EXCERPT_LENGTH),
        reason: error.path ? `Its “${error.path}” is missing or damaged` : 'It is damaged',
      });
    }
  }
}

export function* parseBackup(text: string, builder: PreviewBuilder): ParseSteps {
  const backup = parseJson(text);
  if (!headerSchema.isValidSync(backup, VALIDATE_OPTIONS))
    throw new ImportError('This JSON file isn’t a backup from this app.');
  if (backup.version > BACKUP_VERSION || backup.schemaVersion > SCHEMA_VERSION)
    throw new ImportError(
      'This backup is from a newer version of the app. Update the app and try again.',
    );
  if (!bodySchema.isValidSync(backup, VALIDATE_OPTIONS))
    throw new ImportError('This backup is damaged: its entries are missing.');

  const totalRecordCount = Object.values(backup.collections).flat().length;
  for (const [collection, values] of Object.entries(backup.collections)) {
    if (!isCollectionName(collection) || !Array.isArray(values))
      throw new ImportError(
        `This version of the app can’t read “${collection}” in this backup. Update the app and try again.`,
      );
    yield* parseCollection(collection, values, totalRecordCount, builder);
  }
}
