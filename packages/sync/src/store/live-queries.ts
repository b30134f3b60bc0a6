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

export function createRecordsQuery(
  storage: RecordStorage,
  collection: string,
  query: UntypedQuery,
): LiveQuery<UntypedRecord[]> {
  const compare = createRecordComparator(collection, query);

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

      // A record that leaves a full page is replaced by one that only the storage holds.
      const needsReplacement = hasChangedRecord && records.length === query.limit;
      if (needsReplacement || matchingRecords.length > MAX_MERGED_RECORD_COUNT) {
        const unchangedById = new Map(nextRecords.map((record) => [record.id, record]));
        const storedRecords = await storage.queryRecords(collection, query);
        return storedRecords.map((record) => unchangedById.get(record.id) ?? record);
      }

      for (const record of matchingRecords) {
        nextRecords.splice(findInsertionIndex(nextRecords, record, compare), 0, record);
      }
      return nextRecords.slice(0, query.limit);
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
