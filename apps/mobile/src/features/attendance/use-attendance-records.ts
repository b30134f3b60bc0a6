import type { AttendanceRecords } from '@all-one/domain/attendance';
import type { Query } from '@all-one/sync/store';
import { useMemo } from 'react';
import { useRecords } from '../../services';

/** The subjects that match `subjectQuery`, by default the active ones, with all of their slots and marks. */
export function useAttendanceRecords(
  subjectQuery: Query<'subjects'> = { where: { archivedDate: null } },
): AttendanceRecords | undefined {
  const subjects = useRecords('subjects', subjectQuery);
  const holidays = useRecords('holidays');
  const parentIds = subjects?.map(({ id }) => id) ?? [];
  const slots = useRecords('timetableSlots', { parentIds });
  const marks = useRecords('attendanceMarks', { parentIds });
  return useMemo(
    () => subjects && holidays && slots && marks && { subjects, holidays, slots, marks },
    [subjects, holidays, slots, marks],
  );
}
