import type { Write } from '@all-one/sync/store';

export function generateAttendanceHistory(): Write[] {
  return [];
}
