import { groupBy } from '../arrays';
import { addDays, toLocalDate, type DateRange, type LocalDate } from '../dates';
import {
  compareTriggerTimes,
  listReminders,
  type Reminder,
  type ReminderRecords,
} from './list-reminders';

const PLANNED_DAY_COUNT = 7;
const REST_TIMER_NOTIFICATION_COUNT = 1;

export interface ReminderPlan {
  /** To be scheduled, earliest first. */
  upcoming: Reminder[];
  /** Past their time and still not done, so their notifications must not be removed. */
  unanswered: Reminder[];
}

/** The dates whose records `planReminders` needs. Yesterday's reminders can still be answered. */
export function getReminderRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, -1), endDate: addDays(today, PLANNED_DAY_COUNT) };
}

function getGroupKey({ tracker, date }: Reminder): string {
  return `${tracker}_${date}`;
}

// Classes can be marked only after the last has ended. The other trackers keep the earlier time.
function mergeReminders(earlier: Reminder, later: Reminder): Reminder {
  return {
    ...(earlier.tracker === 'attendance' ? later : earlier),
    items: [...earlier.items, ...later.items],
  };
}

/** Merges the latest reminders into one per tracker and day, until at most `maxCount` remain. */
function fitReminders(reminders: readonly Reminder[], maxCount: number): Reminder[] {
  const mergedKeys = new Set<string>();
  let separateCount = reminders.length;
  for (const reminder of [...reminders].reverse()) {
    if (separateCount + mergedKeys.size <= maxCount) break;
    mergedKeys.add(getGroupKey(reminder));
    separateCount -= 1;
  }
  const groups = [...groupBy(reminders.slice(separateCount), getGroupKey).values()];
  return [
    ...reminders.slice(0, separateCount),
    ...groups.map((group) => group.reduce(mergeReminders)),
  ].sort(compareTriggerTimes);
}

/** Plans today and the next seven days. `maxPendingCount` is the system's limit on pending notifications. */
export function planReminders(
  records: ReminderRecords,
  now: Date,
  maxPendingCount: number,
): ReminderPlan {
  const range = getReminderRange(toLocalDate(now, records.profile.dayStartHour));
  const reminders = listReminders(records, range, now);
  return {
    upcoming: fitReminders(
      reminders.filter(({ triggerTime }) => triggerTime > now),
      maxPendingCount - REST_TIMER_NOTIFICATION_COUNT,
    ),
    unanswered: reminders.filter(({ triggerTime }) => triggerTime <= now),
  };
}
