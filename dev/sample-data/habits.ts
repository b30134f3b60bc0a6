import type { Write } from '@all-one/sync/store';

export function generateHabitHistory(): Write[] {
  return [];
}
