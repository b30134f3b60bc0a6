import type { Write } from '@all-one/sync/store';

export function generateWorkoutHistory(): Write[] {
  return [];
}
