import type { Write } from '@all-one/sync/store';

export function generateMoodHistory(): Write[] {
  return [];
}
