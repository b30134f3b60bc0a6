import {
  countAssignments,
  type Assignment,
  type AssignmentCounts,
} from '@all-one/domain/assignments';
import type { StoredRecord } from '@all-one/domain/collections';
import { buildDiffWrite, buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import { useMemo } from 'react';
import {
  useCommitWrites,
  useEntryTimeFactory,
  useRecordCount,
  useRecords,
  useServices,
  useToday,
} from '../../services';
import { buildAssignmentDoneWrite, buildAssignmentReopenWrite } from './assignment-writes';

/** The pending and overdue assignments, earliest due date first. */
export function useUnfinishedAssignments(): StoredRecord<'assignments'>[] | undefined {
  return useRecords('assignments', { where: { doneAt: null } });
}

export interface AssignmentOverview {
  unfinishedAssignments: StoredRecord<'assignments'>[];
  counts: AssignmentCounts;
}

/** Counts the done assignments without loading them. */
export function useAssignmentOverview(): AssignmentOverview | undefined {
  const today = useToday();
  const unfinishedAssignments = useUnfinishedAssignments();
  const totalCount = useRecordCount('assignments');
  if (!unfinishedAssignments || totalCount === undefined) return undefined;
  return {
    unfinishedAssignments,
    counts: countAssignments(unfinishedAssignments, today, totalCount),
  };
}

export type SubjectNameById = ReadonlyMap<string, string>;

export function useSubjectNames(): SubjectNameById | undefined {
  const subjects = useRecords('subjects');
  return useMemo(() => subjects && new Map(subjects.map(({ id, name }) => [id, name])), [subjects]);
}

interface AssignmentActions {
  /** Creates an assignment when `before` is undefined. */
  saveAssignment: (
    before: StoredRecord<'assignments'> | undefined,
    after: Assignment,
  ) => Promise<boolean>;
  toggleDone: (assignment: StoredRecord<'assignments'>) => Promise<boolean>;
  deleteAssignment: (assignment: StoredRecord<'assignments'>) => Promise<boolean>;
}

export function useAssignmentActions(): AssignmentActions {
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();

  return {
    saveAssignment: (before, after) =>
      commitWrites([
        before
          ? buildDiffWrite('assignments', before.id, { before, after })
          : buildSetWrite('assignments', createId(), after),
      ]),
    toggleDone({ id, title, doneAt }) {
      if (doneAt)
        return commitWrites([buildAssignmentReopenWrite(id)], {
          undoMessage: `Not done: ${title}`,
        });
      return commitWrites([buildAssignmentDoneWrite(id, createEntryTime())], {
        undoMessage: `Done: ${title}`,
      });
    },
    deleteAssignment: ({ id, title }) =>
      commitWrites([buildRemoveWrite('assignments', id)], { undoMessage: `Deleted ${title}` }),
  };
}
