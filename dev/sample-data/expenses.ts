import type { Write } from '@all-one/sync/store';

export function generateExpenseHistory(): Write[] {
  return [];
}
