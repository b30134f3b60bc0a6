import { getCollectionDefinition, type CollectionName } from '@all-one/domain/collections';
import { isTimestamp } from '@all-one/domain/dates';
import { ValidationError } from 'yup';
import { countUtf8Bytes, MAX_RECORD_BYTES } from './limits';
import type { JsonObject } from './messages';

const MAX_NESTING_DEPTH = 8;
const VALIDATE_OPTIONS = { strict: true, disableStackTrace: true };

// JSON.stringify escapes NUL and lone surrogates, and leaves surrogate pairs unescaped.
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/;

/** Deep nesting overflows JSON.stringify, and a key such as `toString` makes yup throw. */
function hasSafeStructure(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return (
    remainingDepth > 0 &&
    Object.entries(value).every(
      ([key, child]) => !(key in Object.prototype) && hasSafeStructure(child, remainingDepth - 1),
    )
  );
}

function getEncodingError(data: JsonObject): string | undefined {
  if (!hasSafeStructure(data, MAX_NESTING_DEPTH))
    return `record must nest at most ${MAX_NESTING_DEPTH} levels and have no key of Object.prototype`;
  const json = JSON.stringify(data);
  const byteCount = countUtf8Bytes(json);
  if (byteCount > MAX_RECORD_BYTES)
    return `record must be at most ${MAX_RECORD_BYTES} bytes, received ${byteCount}`;
  if (UNSTORABLE_ESCAPE.test(json.replaceAll('\\\\', '')))
    return 'text must not contain NUL or a lone surrogate';
  return undefined;
}

function getSchemaError(validate: () => void): string | undefined {
  try {
    validate();
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}

/** Validates a whole record, including `createdAt` and `updatedAt`. */
export function getRecordError(collection: CollectionName, data: JsonObject): string | undefined {
  const { schema } = getCollectionDefinition(collection);
  const { createdAt, updatedAt, ...fields } = data;
  if (![createdAt, updatedAt].every((value) => typeof value === 'string' && isTimestamp(value))) {
    return 'createdAt and updatedAt must be ISO 8601 UTC timestamps';
  }
  const unknownField = Object.keys(fields).find((field) => !Object.hasOwn(schema.fields, field));
  if (unknownField !== undefined) return `${collection} has no field "${unknownField}"`;
  return (
    getEncodingError(data) ??
    getSchemaError(() => void schema.validateSync(fields, VALIDATE_OPTIONS))
  );
}

/** Validates only `fieldNames`, so that an older app can edit a record that a newer one wrote. */
export function getFieldsError(
  collection: CollectionName,
  data: JsonObject,
  fieldNames: string[],
): string | undefined {
  const { schema } = getCollectionDefinition(collection);
  return (
    getEncodingError(data) ??
    getSchemaError(() => {
      for (const field of fieldNames) schema.validateSyncAt(field, data, VALIDATE_OPTIONS);
    })
  );
}
