import type { CollectionName } from '@all-one/domain/collections';
import { DEFAULT_PROFILE, PROFILE_ID } from '@all-one/domain/profile';
import type { ImportRecord } from '@all-one/importers/import';
import { formatRecordKey, type JsonObject } from '@all-one/sync/protocol';
import {
  buildIncrementWrite,
  getIndexValues,
  type DataStore,
  type ImportConflict,
  type Write,
} from '@all-one/sync/store';

/** Deleting one of these records deletes its children. */
const CASCADING_COLLECTIONS = new Set<CollectionName>([
  'goals',
  'habits',
  'subjects',
  'workoutSessions',
]);

/** The records of a file, compared with those of the account. */
export interface ImportPlan {
  newRecords: ImportRecord[];
  /** The user deleted these, or their parent. */
  deletedRecords: ImportRecord[];
  existingRecords: ImportRecord[];
  /** The settings of a backup that this account still has at their defaults. */
  profilePatch: JsonObject | null;
  conflicts: ReadonlyMap<string, ImportConflict>;
}

function buildProfilePatch(
  backupProfile: JsonObject | undefined,
  profile: JsonObject | null,
): JsonObject | null {
  if (!backupProfile || !profile) return null;
  const defaultProfile: JsonObject = DEFAULT_PROFILE;
  const entries = Object.entries(backupProfile).filter(
    ([field, value]) => profile[field] === defaultProfile[field] && value !== profile[field],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

export async function planImport(
  fileRecords: readonly ImportRecord[],
  dataStore: DataStore,
): Promise<ImportPlan> {
  const backupProfile = fileRecords.find(({ collection }) => collection === 'profile')?.data;
  const records = fileRecords.filter(({ collection }) => collection !== 'profile');
  const conflicts = await dataStore.findImportConflicts(records);
  const deletedParentIds = new Set<string | null>(
    records
      .filter(
        (record) =>
          CASCADING_COLLECTIONS.has(record.collection) &&
          conflicts.get(formatRecordKey(record)) === 'deleted',
      )
      .map(({ id }) => id),
  );
  const profilePatch = buildProfilePatch(
    backupProfile,
    await dataStore.getRecord('profile', PROFILE_ID),
  );
  const plan: ImportPlan = {
    newRecords: [],
    deletedRecords: [],
    existingRecords: [],
    profilePatch,
    conflicts,
  };

  for (const record of records) {
    const conflict = conflicts.get(formatRecordKey(record));
    const hasDeletedParent = deletedParentIds.has(
      getIndexValues(record.collection, record.data).parentId,
    );
    if (conflict === 'existing') plan.existingRecords.push(record);
    else if (conflict === 'deleted' || hasDeletedParent) plan.deletedRecords.push(record);
    else plan.newRecords.push(record);
  }
  return plan;
}

/** `selectedRecords` come from the plan's new and deleted records. */
export function buildImportWrites(
  { conflicts, profilePatch }: ImportPlan,
  selectedRecords: readonly ImportRecord[],
): Write[] {
  const writes: Write[] = [];
  // In id order, so that SQLite fills its indexes sequentially also for the random ids of a backup.
  const sortedRecords = [...selectedRecords].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const record of sortedRecords) {
    writes.push({
      ...record,
      operation: conflicts.get(formatRecordKey(record)) === 'deleted' ? 'set' : 'create',
    });
    if (record.collection !== 'goalEntries') continue;
    // An existing goal is not overwritten, so its value must be incremented by each entry that it gains.
    const { goalId, amount } = record.data;
    if (conflicts.get(formatRecordKey({ collection: 'goals', id: goalId })) === 'existing')
      writes.push(buildIncrementWrite('goals', goalId, 'currentValue', amount));
  }
  if (profilePatch)
    writes.push({ operation: 'update', collection: 'profile', id: PROFILE_ID, data: profilePatch });
  return writes;
}
