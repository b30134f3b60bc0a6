import {
  getCollectionDefinition,
  isCollectionName,
  type CollectionName,
  type RecordData,
} from '@all-one/domain/collections';
import type { DateRange } from '@all-one/domain/dates';
import { foldCaseAndAccents } from '@all-one/domain/text';
import type { JsonObject } from '../protocol';
import type { FieldOfType } from './writes';

export interface UntypedQuery {
  ids?: readonly string[];
  /** Applies to the collection's `dateField`. */
  dateRange?: Partial<DateRange>;
  /** Applies to the collection's `parentField`. */
  parentIds?: readonly string[];
  where?: JsonObject;
  search?: { field: string; text: string };
  /** By date, then by `loggedAt` or `createdAt`, then by id. The default is ascending. */
  order?: 'ascending' | 'descending';
  limit?: number;
}

export interface Query<Name extends CollectionName> extends UntypedQuery {
  /** Equality on string, number and boolean fields; `null` matches an absent field. */
  where?: {
    [Field in keyof RecordData<Name>]?: Extract<
      RecordData<Name>[Field],
      string | number | boolean
    > | null;
  };
  /** A substring match that ignores case and accents. */
  search?: { field: FieldOfType<Name, string>; text: string };
}

export type CountQuery<Name extends CollectionName> = Pick<
  Query<Name>,
  'dateRange' | 'parentIds' | 'where'
>;

export type UntypedRecord = JsonObject & { id: string };

export interface IndexValues {
  date: string;
  sortTime: string;
  parentId: string | null;
}

function getTextField(data: JsonObject, field: string | undefined): string | undefined {
  const value = field === undefined ? undefined : data[field];
  return typeof value === 'string' ? value : undefined;
}

export function getIndexValues(collection: string, data: JsonObject): IndexValues {
  const definition = isCollectionName(collection) ? getCollectionDefinition(collection) : undefined;
  return {
    date: getTextField(data, definition?.dateField) ?? '',
    sortTime: getTextField(data, 'loggedAt') ?? getTextField(data, 'createdAt') ?? '',
    parentId: getTextField(data, definition?.parentField) ?? null,
  };
}

export function matchesSearch(record: UntypedRecord, { search }: UntypedQuery): boolean {
  if (!search) return true;
  const text = getTextField(record, search.field);
  return text !== undefined && foldCaseAndAccents(text).includes(foldCaseAndAccents(search.text));
}

export function matchesQuery(
  collection: string,
  record: UntypedRecord,
  query: UntypedQuery,
): boolean {
  const { date, parentId } = getIndexValues(collection, record);
  const { ids, dateRange, parentIds, where = {} } = query;
  if (ids && !ids.includes(record.id)) return false;
  if (dateRange?.startDate !== undefined && date < dateRange.startDate) return false;
  if (dateRange?.endDate !== undefined && date > dateRange.endDate) return false;
  if (parentIds && (parentId === null || !parentIds.includes(parentId))) return false;
  const matchesWhere = Object.entries(where).every(
    ([field, value]) => value === undefined || (record[field] ?? null) === value,
  );
  return matchesWhere && matchesSearch(record, query);
}

export function createRecordComparator(
  collection: string,
  query: UntypedQuery,
): (a: UntypedRecord, b: UntypedRecord) => number {
  function getSortKey(record: UntypedRecord): string {
    const { date, sortTime } = getIndexValues(collection, record);
    return `${date} ${sortTime} ${record.id}`;
  }

  const direction = query.order === 'descending' ? -1 : 1;
  return (a, b) => {
    const [keyA, keyB] = [getSortKey(a), getSortKey(b)];
    if (keyA === keyB) return 0;
    return keyA < keyB ? -direction : direction;
  };
}
