import {
  createRecordComparator,
  matchesQuery,
  type UntypedQuery,
  type UntypedRecord,
} from './query';
import type { RecordRow, RecordStorage } from './record-storage';

/** Each insertion moves the records after it, so merging an import would take quadratic time. */
const MAX_MERGED_RECORD_COUNT = 2000;

/** The latest row of each changed record in one collection, by id. */
export type ChangedRows = ReadonlyMap<string, RecordRow>;

export interface LiveQuery<Value> {
  loadValue(): Promise<Value>;
  /** Returns `value` itself when `changedRows` do not affect it. */
  updateValue(value: Value, changedRows: ChangedRows): Promise<Value>;
}

type Comparator = (a: UntypedRecord, b: UntypedRecord) => number;

function findInsertionIndex(
  records: readonly UntypedRecord[],
  record: UntypedRecord,
  compare: Comparator,
): number {
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleRecord = records[middleIndex];
    if (middleRecord && compare(middleRecord, record) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Whether `page` is as long as `previousPage` and does not extend past its last record. */
function isWithinPage(
  page: readonly UntypedRecord[],
  previousPage: readonly UntypedRecord[],
  compare: Comparator,
): boolean {
  const [lastRecord, previousLastRecord] = [page[previousPage.length - 1], previousPage.at(-1)];
  return (
    lastRecord !== undefined &&
    previousLastRecord !== undefined &&
    compare(lastRecord, previousLastRecord) <= 0
  );
}

export function createRecordsQuery(
  storage: RecordStorage,
  collection: string,
  query: UntypedQuery,
): LiveQuery<UntypedRecord[]> {
  const compare = createRecordComparator(collection, query);

  async function reloadRecords(currentRecords: readonly UntypedRecord[]): Promise<UntypedRecord[]> {
    const recordById = new Map(currentRecords.map((record) => [record.id, record]));
    const storedRecords = await storage.queryRecords(collection, query);
    return storedRecords.map((record) => recordById.get(record.id) ?? record);
  }

  return {
    loadValue: () => storage.queryRecords(collection, query),

    // Merged in memory, so that a write does not reread a subscriber's whole history.
    async updateValue(records, changedRows) {
      const nextRecords = records.filter((record) => !changedRows.has(record.id));
      const hasChangedRecord = nextRecords.length < records.length;
      const matchingRecords = [...changedRows.values()]
        .flatMap(({ id, data }) => (data ? [{ ...data, id }] : []))
        .filter((record) => matchesQuery(collection, record, query));
      if (!hasChangedRecord && matchingRecords.length === 0) return records;

      if (matchingRecords.length > MAX_MERGED_RECORD_COUNT) return reloadRecords(nextRecords);

      for (const record of matchingRecords) {
        nextRecords.splice(findInsertionIndex(nextRecords, record, compare), 0, record);
      }
      const page = nextRecords.slice(0, query.limit);
      // When a record leaves a full page, only the storage holds the one that replaces it.
      const isPageIncomplete =
        records.length === query.limit && !isWithinPage(page, records, compare);
      return isPageIncomplete ? reloadRecords(page) : page;
    },
  };
}

export function createCountQuery(
  storage: RecordStorage,
  collection: string,
  query: UntypedQuery,
): LiveQuery<number> {
  const countRecords = (): Promise<number> => storage.countRecords(collection, query);
  return { loadValue: countRecords, updateValue: countRecords };
}
