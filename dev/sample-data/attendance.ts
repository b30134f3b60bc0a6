import {
  buildClassId,
  getExclusionReason,
  type Holiday,
  type MarkStatus,
  type Subject,
  type TimetableSlot,
} from '@all-one/domain/attendance';
import {
  addDays,
  fromMinuteOfDay,
  getElapsedRange,
  getWeekday,
  listDates,
  toInstant,
  type Weekday,
} from '@all-one/domain/dates';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import type { SampleContext } from './sample-context';
import { listSampleTerms, type SampleTerm } from './terms';

interface SubjectTemplate {
  requiredPercent: number;
  /** One class in this many is missed. */
  absenceInterval: number;
  slots: { weekday: Weekday; hour: number; classCount?: number }[];
  /** These two apply to the current term only. */
  hasStartingCounts?: boolean;
  hasUnmarkedWeek?: boolean;
}

/** In the order of a term's subjects. */
const SUBJECT_TEMPLATES: SubjectTemplate[] = [
  {
    requiredPercent: 75,
    absenceInterval: 9,
    slots: [1, 2, 4, 5].map((weekday) => ({ weekday, hour: 9 })),
  },
  {
    requiredPercent: 80,
    absenceInterval: 4,
    slots: [
      { weekday: 1, hour: 11 },
      { weekday: 3, hour: 11 },
      { weekday: 4, hour: 14, classCount: 2 },
      { weekday: 5, hour: 11 },
    ],
  },
  {
    requiredPercent: 75,
    absenceInterval: 5,
    slots: [1, 2, 3, 4].map((weekday) => ({ weekday, hour: 10 })),
  },
  {
    requiredPercent: 75,
    absenceInterval: 7,
    slots: [2, 3, 5].map((weekday) => ({ weekday, hour: 13 })),
    hasStartingCounts: true,
  },
  {
    requiredPercent: 60,
    absenceInterval: 4,
    slots: [2, 6].map((weekday) => ({ weekday, hour: 11 })),
    hasUnmarkedWeek: true,
  },
];

function listHolidays({ startDate, endDate }: SampleTerm): Holiday[] {
  return [
    { name: 'Reading week', startDate: addDays(endDate, -109), endDate: addDays(endDate, -103) },
    { name: 'Founders’ Day', startDate: addDays(endDate, -35), endDate: addDays(endDate, -35) },
  ].filter((holiday) => holiday.startDate >= startDate);
}

function buildSubject(name: string, template: SubjectTemplate, term: SampleTerm): Subject {
  const subject = { name, requiredPercent: template.requiredPercent, termEndDate: term.endDate };
  if (!term.isCurrent) return { ...subject, archivedDate: addDays(term.endDate, 3) };
  if (!template.hasStartingCounts) return subject;
  return {
    ...subject,
    startingCounts: { asOfDate: addDays(term.startDate, 27), presentCount: 10, totalCount: 12 },
  };
}

function buildSlots(
  subjectId: string,
  template: SubjectTemplate,
  { startDate }: SampleTerm,
): TimetableSlot[] {
  return template.slots.map(({ weekday, hour, classCount = 1 }) => ({
    subjectId,
    weekday,
    classCount,
    startDate,
    startTime: fromMinuteOfDay(hour * 60),
    endTime: fromMinuteOfDay((hour + classCount) * 60 - 10),
  }));
}

function generateTerm(term: SampleTerm, { now, today, random }: SampleContext): Write[] {
  const holidays = listHolidays(term);
  const elapsedDates = listDates(getElapsedRange(term, today));

  function generateMarks(
    slot: TimetableSlot,
    subject: Subject,
    template: SubjectTemplate,
  ): Write[] {
    const { subjectId, weekday, startTime, endTime, classCount } = slot;
    // Today's later classes stay unmarked, so that the demo has some to mark at any hour.
    const unmarkedDayCount = startTime === '09:00' ? 0 : 1;
    const lastMarkedDate = addDays(today, template.hasUnmarkedWeek ? -8 : -unmarkedDayCount);
    const absenceIndex = random.nextInteger(0, template.absenceInterval - 1);
    return elapsedDates
      .filter(
        (date) => getWeekday(date) === weekday && !getExclusionReason(date, subject, holidays),
      )
      .filter((date) => date <= lastMarkedDate && toInstant(date, endTime) <= now)
      .map((date, index) => {
        const heldStatus = index % template.absenceInterval === absenceIndex ? 'absent' : 'present';
        const status: MarkStatus = random.nextBoolean(0.03) ? 'cancelled' : heldStatus;
        return buildSetWrite('attendanceMarks', buildClassId(subjectId, date, startTime), {
          subjectId,
          date,
          startTime,
          classCount,
          status,
        });
      });
  }

  const subjectWrites = term.subjects.flatMap(({ id, name }, index) => {
    const template = SUBJECT_TEMPLATES[index];
    if (!template) throw new RangeError(`SUBJECT_TEMPLATES has no index ${index}`);
    const subject = buildSubject(name, template, term);
    const slots = buildSlots(id, template, term);
    return [
      buildSetWrite('subjects', id, subject),
      ...slots.map((slot) => buildSetWrite('timetableSlots', random.nextUuid(), slot)),
      ...slots.flatMap((slot) => generateMarks(slot, subject, template)),
    ];
  });
  return [
    ...holidays.map((holiday) => buildSetWrite('holidays', random.nextUuid(), holiday)),
    ...subjectWrites,
  ];
}

/** About 2.3 records a day. Only the current term's five subjects are active. */
export function generateAttendanceHistory(context: SampleContext): Write[] {
  return listSampleTerms(context).flatMap((term) => generateTerm(term, context));
}
