import { COLLECTION_NAMES } from '@all-one/domain/collections';
import type { Write } from '@all-one/sync/store';
import type { Session } from '../services/session-manager';

/** Copies every record, without overwriting any that `target` has apart from its profile. */
export async function copyRecords(source: Session, target: Session): Promise<void> {
  // The profile can be updated only after the first pull has delivered it.
  await target.syncNow();
  const writes: Write[] = [];
  for (const collection of COLLECTION_NAMES) {
    const operation = collection === 'profile' ? 'update' : 'create';
    for (const { id, ...data } of await source.dataStore.queryRecords(collection)) {
      writes.push({ operation, collection, id, data, isRestore: true });
    }
  }
  await target.dataStore.writeBatch(writes);
}
