import type { Write } from '@all-one/sync/store';

export function generateStepHistory(): Write[] {
  return [];
}
