import { buildClassId } from '../src/attendance';

export function buildSubject(fields = {}) {
  return { id: 'physics', name: 'Physics', requiredPercent: 75, ...fields };
}

export function buildSlot(fields = {}) {
  return {
    subjectId: 'physics',
    weekday: 1,
    startTime: '09:00',
    endTime: '10:00',
    classCount: 1,
    startDate: '2026-01-01',
    ...fields,
  };
}

/** With `startTime`, the mark of a timetabled class. */
export function buildMark({ subjectId = 'physics', date = '2027-01-01', ...fields } = {}) {
  const id = fields.startTime ? buildClassId(subjectId, date, fields.startTime) : 'mark';
  return { id, subjectId, date, status: 'present', classCount: 1, ...fields };
}

export function buildRecords(fields = {}) {
  return { subjects: [buildSubject()], slots: [], marks: [], holidays: [], ...fields };
}
