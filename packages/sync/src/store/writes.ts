import type { CollectionName, RecordData } from '@all-one/domain/collections';
import type { JsonObject, Operation } from '../protocol';

/** Build these with the functions below, which check `data` against the collection's type. */
export type Write = Operation & {
  collection: CollectionName;
  id: string;
  /** Set for data that was stored before, as in an undo. A newer app may have written it, so the phone does not validate it. */
  isRestore?: boolean;
};

/** `null` clears an optional field. */
export type RecordPatch<Name extends CollectionName> = {
  [Field in keyof RecordData<Name>]?:
    RecordData<Name>[Field] | (undefined extends RecordData<Name>[Field] ? null : never);
};

export type FieldOfType<Name extends CollectionName, Value> = string &
  keyof {
    [
      Field in keyof RecordData<Name> as NonNullable<RecordData<Name>[Field]> extends Value
        ? Field
        : never
    ]: true;
  };

export function buildSetWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: RecordData<Name>,
): Write {
  return { operation: 'set', collection, id, data };
}

/** Has no effect when the record exists or was deleted. */
export function buildCreateWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: RecordData<Name>,
): Write {
  return { operation: 'create', collection, id, data };
}

export function buildUpdateWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  patch: RecordPatch<Name>,
): Write {
  return { operation: 'update', collection, id, data: patch };
}

/**
 * An update of the fields in `after` that differ from `before`; an undefined value clears its field.
 * Forms use it so that they keep another device's edits to the other fields.
 */
export function buildDiffWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  versions: { before: Partial<RecordData<Name>>; after: Partial<RecordData<Name>> },
): Write {
  const before: JsonObject = versions.before;
  const data: JsonObject = {};
  for (const [field, value] of Object.entries<unknown>(versions.after)) {
    if (JSON.stringify(value) !== JSON.stringify(before[field])) data[field] = value ?? null;
  }
  return { operation: 'update', collection, id, data };
}

export function buildIncrementWrite<Name extends CollectionName>(
  collection: Name,
  id: string,
  field: FieldOfType<Name, number>,
  amount: number,
): Write {
  return { operation: 'increment', collection, id, field, amount };
}

export function buildRemoveWrite(collection: CollectionName, id: string): Write {
  return { operation: 'remove', collection, id };
}
