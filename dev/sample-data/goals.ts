import type { Write } from '@all-one/sync/store';

export function generateGoalHistory(): Write[] {
  return [];
}
