import type { LocalDate, Timestamp } from '@all-one/domain/dates';
import { buildUpdateWrite, type Write } from '@all-one/sync/store';

export function buildAssignmentDoneWrite(
  id: string,
  { loggedAt, date }: { loggedAt: Timestamp; date: LocalDate },
): Write {
  return buildUpdateWrite('assignments', id, { doneAt: loggedAt, doneDate: date });
}

export function buildAssignmentReopenWrite(id: string): Write {
  return buildUpdateWrite('assignments', id, { doneAt: null, doneDate: null });
}
