import type { MarkStatus, TimetabledClass, TimetableSlot } from '@all-one/domain/attendance';
import { addDays } from '@all-one/domain/dates';
import {
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
  type DataStore,
  type Write,
} from '@all-one/sync/store';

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
export async function buildSubjectRemovalWrites(
  dataStore: DataStore,
  subjectId: string,
): Promise<Write[]> {
  const slots = await dataStore.queryRecords('timetableSlots', { parentIds: [subjectId] });
  const marks = await dataStore.queryRecords('attendanceMarks', { parentIds: [subjectId] });
  return [
    buildRemoveWrite('subjects', subjectId),
    ...slots.map(({ id }) => buildRemoveWrite('timetableSlots', id)),
    ...marks.map(({ id }) => buildRemoveWrite('attendanceMarks', id)),
  ];
}
