import { groupBy } from '../arrays';
import type { StoredRecord } from '../collections';
import {
  addDays,
  fromDayNumber,
  getTrailingRange,
  getWeekdayOfDayNumber,
  isDateInRange,
  MAX_DATE,
  toDayNumber,
  toInstant,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../dates';
import { getExclusionReason } from './attendance-counts';
import type { AttendanceRecords } from './attendance-records';
import type { Subject, TimetableSlot } from './schemas';

const UNMARKED_LOOKBACK_DAY_COUNT = 180;

/** One occurrence of a timetable slot. */
export interface TimetabledClass {
  /** The deterministic id that its mark is created with. */
  id: string;
  subjectId: string;
  subjectName: string;
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
  classCount: number;
  mark?: StoredRecord<'attendanceMarks'>;
}

export function buildClassId(subjectId: string, date: LocalDate, startTime: LocalTime): string {
  return `${subjectId}_${date}_${startTime}`;
}

function listSlotDates(slot: TimetableSlot, subject: Subject, range: DateRange): LocalDate[] {
  const startDayNumber = Math.max(toDayNumber(range.startDate), toDayNumber(slot.startDate));
  const endDates = [range.endDate, slot.endDate ?? MAX_DATE, subject.termEndDate ?? MAX_DATE];
  const endDayNumber = Math.min(...endDates.map(toDayNumber));
  const dayOffset = (slot.weekday - getWeekdayOfDayNumber(startDayNumber) + 7) % 7;
  const dates: LocalDate[] = [];
  for (let dayNumber = startDayNumber + dayOffset; dayNumber <= endDayNumber; dayNumber += 7)
    dates.push(fromDayNumber(dayNumber));
  return dates;
}

function compareClasses(a: TimetabledClass, b: TimetabledClass): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  if (a.startTime !== b.startTime) return a.startTime < b.startTime ? -1 : 1;
  return 0;
}

function expandSlots(
  { subjects, slots, holidays }: AttendanceRecords,
  range: DateRange,
): TimetabledClass[] {
  const holidaysInRange = holidays.filter(
    ({ startDate, endDate }) => startDate <= range.endDate && endDate >= range.startDate,
  );
  // Keyed by id, because two offline devices can each add the same slot.
  const classById = new Map<string, TimetabledClass>();
  for (const slot of slots) {
    const { subjectId, startTime, endTime, classCount } = slot;
    const subject = subjects.find(({ id }) => id === subjectId);
    if (!subject || subject.archivedDate) continue;
    for (const date of listSlotDates(slot, subject, range)) {
      if (getExclusionReason(date, subject, holidaysInRange)) continue;
      const id = buildClassId(subjectId, date, startTime);
      classById.set(id, {
        id,
        subjectId,
        subjectName: subject.name,
        date,
        startTime,
        endTime,
        classCount,
      });
    }
  }
  return [...classById.values()].sort(compareClasses);
}

function getSubjectDateKey({ subjectId, date }: { subjectId: string; date: LocalDate }): string {
  return `${subjectId}_${date}`;
}

/**
 * The classes of `range` in chronological order, each with its mark. A mark whose id matches no class,
 * because it predates the slot or a change of its time, is assigned to an unmarked class of the same
 * subject and date. Otherwise that class would be counted twice.
 */
export function listClassesIncludingCancelled(
  records: AttendanceRecords,
  range: DateRange,
): TimetabledClass[] {
  const classes = expandSlots(records, range);
  const classIds = new Set(classes.map(({ id }) => id));
  const marks = records.marks.filter((mark) => isDateInRange(mark.date, range));
  const markById = new Map(marks.map((mark) => [mark.id, mark]));
  const unmatchedMarks = groupBy(
    marks.filter(({ id }) => !classIds.has(id)),
    getSubjectDateKey,
  );
  return classes.map((timetabledClass) => ({
    ...timetabledClass,
    mark:
      markById.get(timetabledClass.id) ??
      unmatchedMarks.get(getSubjectDateKey(timetabledClass))?.shift(),
  }));
}

/**
 * The classes that take place in `range`. It omits cancellations, holidays, archived subjects, and
 * dates after the term end or within the starting counts. `records.marks` need only cover `range`.
 */
export function listTimetabledClasses(
  records: AttendanceRecords,
  range: DateRange,
): TimetabledClass[] {
  return listClassesIncludingCancelled(records, range).filter(
    ({ mark }) => mark?.status !== 'cancelled',
  );
}

export function listUnmarkedClasses(
  records: AttendanceRecords,
  range: DateRange,
): TimetabledClass[] {
  return listTimetabledClasses(records, range).filter(({ mark }) => !mark);
}

export function listPastUnmarkedClasses(
  records: AttendanceRecords,
  today: LocalDate,
): TimetabledClass[] {
  return listUnmarkedClasses(
    records,
    getTrailingRange(addDays(today, -1), UNMARKED_LOOKBACK_DAY_COUNT),
  );
}

/** Of one subject's classes on one date, the one that its card marks at `now`. */
export function findCurrentClass(
  classes: readonly TimetabledClass[],
  now: Date,
): TimetabledClass | undefined {
  const startedClasses = classes.filter(({ date, startTime }) => toInstant(date, startTime) <= now);
  return startedClasses.find(({ mark }) => !mark) ?? startedClasses.at(-1) ?? classes[0];
}
