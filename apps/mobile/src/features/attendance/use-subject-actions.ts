import type { StoredRecord } from '@all-one/domain/collections';
import { buildUpdateWrite } from '@all-one/sync/store';
import { useCommitWrites, useSession, useToday } from '../../services';
import { useRequestConfirmation } from '../../ui';
import { buildSubjectRemoveWrites } from './attendance-writes';

interface SubjectActions {
  archiveSubject: () => Promise<boolean>;
  restoreSubject: () => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteSubject: () => Promise<boolean>;
}

export function useSubjectActions({ id, name }: StoredRecord<'subjects'>): SubjectActions {
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  const requestConfirmation = useRequestConfirmation();
  const today = useToday();

  return {
    archiveSubject: () =>
      commitWrites([buildUpdateWrite('subjects', id, { archivedDate: today })], {
        undoMessage: `Archived ${name}`,
      }),
    restoreSubject: () =>
      commitWrites([buildUpdateWrite('subjects', id, { archivedDate: null })], {
        undoMessage: `Restored ${name}`,
      }),
    async deleteSubject() {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${name}?`,
        message: 'Its timetable and attendance history are deleted too. Its assignments are kept.',
        confirmLabel: 'Delete',
      });
      return isConfirmed && commitWrites(await buildSubjectRemoveWrites(dataStore, id));
    },
  };
}
