import type { Assignment } from '../assignments';
import { listUnmarkedClasses, type AttendanceRecords } from '../attendance';
import {
  addDays,
  fromMinuteOfDay,
  isDateInRange,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
} from '../dates';
import { isHabitDue, type HabitHistory } from '../habits';
import type { ResolvedProfile } from '../profile';
import { calculateWaterToday, type WaterEntry } from '../water';
import type { ReminderSettings } from './reminder-settings';
import { REMINDER_TRACKERS, type ReminderTracker } from './schemas';

export interface ReminderRecords {
  settings: ReminderSettings;
  profile: ResolvedProfile;
  habitHistories: readonly HabitHistory[];
  attendance: AttendanceRecords;
  unfinishedAssignments: readonly (Assignment & { id: string })[];
  waterEntries: readonly WaterEntry[];
  moodEntries: readonly { date: LocalDate }[];
}

interface Occurrence {
  /** The day that it is about. For an assignment, the due date. */
  date: LocalDate;
  triggerTime: Date;
  /** The habits, classes or assignments that it is about. Empty for water and mood. */
  items: readonly { id: string; name: string }[];
}

export interface Reminder extends Occurrence {
  id: string;
  tracker: ReminderTracker;
}

function listHabitOccurrences(
  { settings, profile, habitHistories }: ReminderRecords,
  range: DateRange,
): Occurrence[] {
  const dates = listDates(range);
  return habitHistories.flatMap((history) => {
    const { id, name } = history.habit;
    const time = settings.timeByHabitId.get(id);
    if (!time) return [];
    return dates
      .filter((date) => isHabitDue(history, date, profile.weekStart))
      .map((date) => ({
        date,
        triggerTime: toInstant(date, time, profile.dayStartHour),
        items: [{ id, name }],
      }));
  });
}

function listWaterTimes(
  { time, endTime, intervalMinutes }: ReminderSettings['water'],
  date: LocalDate,
): Date[] {
  const startMinute = toMinuteOfDay(time);
  const durationMinutes =
    (toMinuteOfDay(endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return Array.from({ length: Math.floor(durationMinutes / intervalMinutes) + 1 }, (_, index) => {
    const minute = startMinute + index * intervalMinutes;
    return toInstant(
      minute < MINUTES_PER_DAY ? date : addDays(date, 1),
      fromMinuteOfDay(minute % MINUTES_PER_DAY),
    );
  });
}

function listWaterOccurrences(
  { settings: { water }, profile, waterEntries }: ReminderRecords,
  range: DateRange,
  now: Date,
): Occurrence[] {
  if (!water.isEnabled) return [];
  const today = toLocalDate(now, profile.dayStartHour);
  const firstDate = calculateWaterToday(waterEntries, today, profile).isGoalMet
    ? addDays(today, 1)
    : today;
  const drinkTimesMs = waterEntries
    .map(({ loggedAt }) => Date.parse(loggedAt))
    .filter((timeMs) => timeMs <= now.getTime());
  // A drink suppresses the reminders before it, and one that follows within half an interval.
  const suppressedUntilMs = Math.max(0, ...drinkTimesMs) + (water.intervalMinutes / 2) * MINUTE_MS;
  return listDates(range)
    .flatMap((date) => listWaterTimes(water, date))
    .map((triggerTime) => ({
      date: toLocalDate(triggerTime, profile.dayStartHour),
      triggerTime,
      items: [],
    }))
    .filter(
      ({ date, triggerTime }) => date >= firstDate && triggerTime.getTime() > suppressedUntilMs,
    );
}

function listClassOccurrences(
  { settings, attendance }: ReminderRecords,
  range: DateRange,
): Occurrence[] {
  if (!settings.attendance.isEnabled) return [];
  return listUnmarkedClasses(attendance, range).map(({ id, subjectName, date, endTime }) => ({
    date,
    triggerTime: toInstant(date, endTime),
    items: [{ id, name: subjectName }],
  }));
}

function listAssignmentOccurrences(
  { settings, unfinishedAssignments }: ReminderRecords,
  range: DateRange,
): Occurrence[] {
  const { isEnabled, time, leadDayCount } = settings.assignments;
  if (!isEnabled) return [];
  const dueRange = {
    startDate: addDays(range.startDate, leadDayCount),
    endDate: addDays(range.endDate, leadDayCount),
  };
  return unfinishedAssignments
    .filter(({ dueDate }) => isDateInRange(dueDate, dueRange))
    .map(({ id, title, dueDate }) => ({
      date: dueDate,
      triggerTime: toInstant(addDays(dueDate, -leadDayCount), time),
      items: [{ id, name: title }],
    }));
}

function listMoodOccurrences(
  { settings: { mood }, profile, moodEntries }: ReminderRecords,
  range: DateRange,
): Occurrence[] {
  if (!mood.isEnabled) return [];
  return listDates(range)
    .filter((date) => !moodEntries.some((entry) => entry.date === date))
    .map((date) => ({
      date,
      triggerTime: toInstant(date, mood.time, profile.dayStartHour),
      items: [],
    }));
}

const OCCURRENCE_LISTERS: Record<
  ReminderTracker,
  (records: ReminderRecords, range: DateRange, now: Date) => Occurrence[]
> = {
  habits: listHabitOccurrences,
  water: listWaterOccurrences,
  attendance: listClassOccurrences,
  assignments: listAssignmentOccurrences,
  mood: listMoodOccurrences,
};

/** One reminder for each thing in `range` that is not done, earliest first. Hidden trackers have none. */
export function listReminders(records: ReminderRecords, range: DateRange, now: Date): Reminder[] {
  // Keyed by id, because two wall-clock times are one instant when daylight saving skips an hour.
  const reminderById = new Map<string, Reminder>();
  for (const tracker of REMINDER_TRACKERS) {
    if (records.profile.hiddenTrackers?.includes(tracker)) continue;
    for (const occurrence of OCCURRENCE_LISTERS[tracker](records, range, now)) {
      const id = [
        tracker,
        occurrence.triggerTime.getTime(),
        ...occurrence.items.map((item) => item.id),
      ].join('_');
      reminderById.set(id, { id, tracker, ...occurrence });
    }
  }
  return [...reminderById.values()].sort(compareTriggerTimes);
}

export function compareTriggerTimes(a: Reminder, b: Reminder): number {
  return a.triggerTime.getTime() - b.triggerTime.getTime();
}
