import type { CollectionName } from '@all-one/domain/collections';
import { buildRemoveWrite, type DataStore, type Write } from '@all-one/sync/store';

interface CascadeRemoval {
  collection: CollectionName;
  id: string;
  /** The collections whose `parentField` refers to `collection`. */
  childCollections: readonly CollectionName[];
}

/** The writes that remove a record and all of its children, for one batch. */
export async function buildCascadeRemoveWrites(
  dataStore: DataStore,
  { collection, id, childCollections }: CascadeRemoval,
): Promise<Write[]> {
  const childWrites = await Promise.all(
    childCollections.map(async (childCollection) => {
      const children = await dataStore.queryRecords(childCollection, { parentIds: [id] });
      return children.map((child) => buildRemoveWrite(childCollection, child.id));
    }),
  );
  return [buildRemoveWrite(collection, id), ...childWrites.flat()];
}
