import type { MarkStatus, TimetabledClass } from '@all-one/domain/attendance';
import type { StoredRecord } from '@all-one/domain/collections';
import { buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import { useCommitWrites, useEntryTimeFactory, useServices } from '../../services';
import { buildClassMarkWrite } from './attendance-writes';

interface MarkActions {
  markClass: (timetabledClass: TimetabledClass, status: MarkStatus) => Promise<boolean>;
  markAllPresent: (classes: readonly TimetabledClass[]) => Promise<boolean>;
  /** Adds a class that is not in the timetable, dated today. */
  addMark: (subject: StoredRecord<'subjects'>, status: MarkStatus) => Promise<boolean>;
  deleteMark: (mark: StoredRecord<'attendanceMarks'>) => Promise<boolean>;
}

export function useMarkActions(): MarkActions {
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();

  return {
    markClass: (timetabledClass, status) =>
      commitWrites([buildClassMarkWrite(timetabledClass, status)], {
        undoMessage: `${timetabledClass.subjectName}: marked ${status}`,
      }),
    markAllPresent: (classes) =>
      commitWrites(
        classes.map((timetabledClass) => buildClassMarkWrite(timetabledClass, 'present')),
        { undoMessage: 'Marked all present' },
      ),
    addMark(subject, status) {
      const mark = { subjectId: subject.id, date: createEntryTime().date, status, classCount: 1 };
      return commitWrites([buildSetWrite('attendanceMarks', createId(), mark)], {
        undoMessage: `${subject.name}: marked ${status}`,
      });
    },
    deleteMark: ({ id, status }) =>
      commitWrites([buildRemoveWrite('attendanceMarks', id)], {
        undoMessage: status === 'cancelled' ? 'No longer cancelled' : 'Mark deleted',
      }),
  };
}
