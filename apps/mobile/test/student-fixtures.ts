import { buildSetWrite } from '@all-one/sync/store';

/** The weekdays of DEFAULT_NOW, Thursday 2027-01-14, and of the next day. */
export const TODAY_WEEKDAY = 4;
export const TOMORROW_WEEKDAY = 5;

export function buildSubject(fields = {}) {
  return buildSetWrite('subjects', 'physics', { name: 'Physics', requiredPercent: 75, ...fields });
}

export function buildSlot(fields = {}) {
  return buildSetWrite('timetableSlots', 'slot', {
    subjectId: 'physics',
    weekday: TODAY_WEEKDAY,
    startTime: '09:00',
    endTime: '10:00',
    classCount: 1,
    startDate: '2027-01-14',
    ...fields,
  });
}

export function buildMarks({ presentCount, totalCount, date = '2027-01-04' }) {
  return Array.from({ length: totalCount }, (_, index) =>
    buildSetWrite('attendanceMarks', `${date}-${index}`, {
      subjectId: 'physics',
      date,
      classCount: 1,
      status: index < presentCount ? 'present' : 'absent',
    }),
  );
}

export function buildAssignment({ title = 'Essay', dueDate = '2027-01-15', ...fields } = {}) {
  const doneAt = fields.doneDate && `${fields.doneDate}T12:00:00.000Z`;
  return buildSetWrite('assignments', title, { title, dueDate, doneAt, ...fields });
}
