import type { AssignmentStatus } from '@all-one/domain/assignments';

export const STATUS_LABELS: Record<AssignmentStatus, string> = {
  pending: 'Pending',
  done: 'Done',
  overdue: 'Overdue',
};
