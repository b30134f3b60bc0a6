import type { MarkStatus, TimetabledClass, TimetableSlot } from '@all-one/domain/attendance';
import { addDays } from '@all-one/domain/dates';
import { buildSetWrite, buildUpdateWrite, type DataStore, type Write } from '@all-one/sync/store';
import { buildCascadeRemoveWrites } from '../../services/cascade-remove-writes';

/** Idempotent: every call for one class sets the same record. */
export function buildClassMarkWrite(
  timetabledClass: Omit<TimetabledClass, 'subjectName' | 'endTime'>,
  status: MarkStatus,
): Write {
  const { subjectId, date, startTime, mark } = timetabledClass;
  const { id, classCount } = mark ?? timetabledClass;
  return buildSetWrite('attendanceMarks', id, { subjectId, date, startTime, classCount, status });
}

/** Ends the slot `slotId` on the day before `newSlot` starts, so that earlier weeks keep their timetable. */
export function buildSlotReplacementWrites(
  slotId: string,
  newSlotId: string,
  newSlot: TimetableSlot,
): Write[] {
  return [
    buildUpdateWrite('timetableSlots', slotId, { endDate: addDays(newSlot.startDate, -1) }),
    buildSetWrite('timetableSlots', newSlotId, newSlot),
  ];
}

/** Removes the subject with its slots and marks. Its assignments stay. */
export function buildSubjectRemoveWrites(
  dataStore: DataStore,
  subjectId: string,
): Promise<Write[]> {
  return buildCascadeRemoveWrites(dataStore, {
    collection: 'subjects',
    id: subjectId,
    childCollections: ['timetableSlots', 'attendanceMarks'],
  });
}
