import type { StoredRecord } from '@all-one/domain/collections';

export type AssignmentRoutes = {
  Assignments: undefined;
  AssignmentForm: { assignment: StoredRecord<'assignments'> } | undefined;
  AssignmentHistory: undefined;
};
