import type { Write } from '@all-one/sync/store';

export function generateAssignmentHistory(): Write[] {
  return [];
}
