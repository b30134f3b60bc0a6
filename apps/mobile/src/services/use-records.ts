import type { CollectionName, StoredRecord } from '@all-one/domain/collections';
import type { CountQuery, Observer, Query, Unsubscribe } from '@all-one/sync/store';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from './contexts';

const PAGE_SIZE = 100;

type QueryResult<Value> = { key: string; value: Value } | { key: string; error: unknown };

/** A value loaded for another `key` is never returned. One loaded for another `limit` is, until the new one arrives. */
function useSubscription<Value>(
  key: string,
  limit: number | undefined,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
): Value | undefined {
  const [result, setResult] = useState<QueryResult<Value>>();
  const startSubscription = useEffectEvent(subscribe);
  useEffect(
    () =>
      startSubscription({
        onChange: (value) => setResult({ key, value }),
        onError: (error) => setResult({ key, error }),
      }),
    [key, limit],
  );

  if (result?.key !== key) return undefined;
  if ('error' in result) throw new Error(`query ${key} failed`, { cause: result.error });
  return result.value;
}

/** The live result of `query`, or undefined while it loads. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  query: Query<Name> = {},
): StoredRecord<Name>[] | undefined {
  const { dataStore } = useSession();
  const { limit, ...filters } = query;
  return useSubscription<StoredRecord<Name>[]>(
    JSON.stringify([collection, filters]),
    limit,
    (observer) => dataStore.subscribe(collection, query, observer),
  );
}

type RecordSet<Name extends CollectionName> = { [Key in Name]: StoredRecord<Key>[] };

/** The live results of one query per collection, in a single render once all have loaded. */
export function useRecordSet<Name extends CollectionName>(queries: { [Key in Name]: Query<Key> }):
  RecordSet<Name> | undefined {
  const { dataStore } = useSession();
  return useSubscription<RecordSet<Name>>(
    JSON.stringify(queries),
    undefined,
    ({ onChange, onError }) => {
      const collections = Object.keys(queries) as Name[];
      const recordsByCollection = new Map<string, unknown>();

      function setRecords(collection: Name, records: unknown): void {
        recordsByCollection.set(collection, records);
        if (recordsByCollection.size === collections.length)
          onChange(Object.fromEntries(recordsByCollection) as RecordSet<Name>);
      }

      const unsubscribers = collections.map((collection) =>
        dataStore.subscribe(collection, queries[collection], {
          onChange: (records) => setRecords(collection, records),
          onError,
        }),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  );
}

/** Undefined while it loads, and null when the record does not exist. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): StoredRecord<Name> | null | undefined {
  const records = useRecords(collection, { ids: [id] });
  return records && (records[0] ?? null);
}

export function useRecordCount<Name extends CollectionName>(
  collection: Name,
  query: CountQuery<Name> = {},
): number | undefined {
  const { dataStore } = useSession();
  return useSubscription<number>(JSON.stringify([collection, query]), undefined, (observer) =>
    dataStore.subscribeToCount(collection, query, observer),
  );
}

export interface PagedRecords<Name extends CollectionName> {
  records: StoredRecord<Name>[] | undefined;
  loadNextPage: () => void;
}

/** For a list with no bound on its length. */
export function usePagedRecords<Name extends CollectionName>(
  collection: Name,
  query: Query<Name>,
): PagedRecords<Name> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const records = useRecords(collection, { ...query, limit });

  function loadNextPage(): void {
    if (records?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { records, loadNextPage };
}
