import {
  getReminderRange,
  hasEnabledReminder,
  planReminders,
  resolveReminderSettings,
  type ReminderPlan,
} from '@all-one/domain/reminders';
import type { Notifications } from '../services/notifications';
import {
  buildNotificationId,
  buildReminderNotification,
  REMINDER_ID_PREFIX,
} from './reminder-notifications';
import { loadAttendanceRecords, loadHabitHistories, type TaskContext } from './task-context';

async function loadPlan(context: TaskContext, notifications: Notifications): Promise<ReminderPlan> {
  const { dataStore, profile, now, today } = context;
  const settings = resolveReminderSettings(
    await dataStore.queryRecords('trackerReminders'),
    await dataStore.queryRecords('habitReminders'),
  );
  if (!hasEnabledReminder(settings) || (await notifications.getPermission()) !== 'granted')
    return { upcoming: [], unanswered: [] };

  const dateRange = getReminderRange(today);
  const records = {
    settings,
    profile,
    habitHistories: await loadHabitHistories(context, dateRange),
    attendance: await loadAttendanceRecords(context, dateRange),
    unfinishedAssignments: await dataStore.queryRecords('assignments', {
      dateRange: { startDate: dateRange.startDate },
      where: { doneAt: null },
    }),
    waterEntries: await dataStore.queryRecords('waterEntries', { dateRange }),
    moodEntries: await dataStore.queryRecords('moodEntries', { dateRange }),
  };
  return planReminders(records, now, notifications.maxPendingCount);
}

/** Returns a function that makes the system's notifications match the plan. Its calls must not overlap. */
export function createReminderScheduler(
  notifications: Notifications,
): (context: TaskContext) => Promise<void> {
  // Not persisted: a force stop on Android cancels the alarms but leaves them listed, so each process schedules them again.
  let scheduledJsonById = new Map<string, string>();

  return async (context) => {
    const { upcoming, unanswered } = await loadPlan(context, notifications);
    const plannedIds = new Set(
      [...upcoming, ...unanswered].map((reminder) => buildNotificationId(reminder, context)),
    );
    const existingIds = new Set(await notifications.listNotificationIds());
    // Cancels first, so that the pending count never exceeds the system's limit.
    for (const id of existingIds) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id))
        await notifications.cancelNotification(id);
    }

    const previousJsonById = scheduledJsonById;
    scheduledJsonById = new Map();
    for (const reminder of upcoming) {
      const notification = buildReminderNotification(reminder, context);
      const json = JSON.stringify(notification);
      if (!existingIds.has(notification.id) || previousJsonById.get(notification.id) !== json)
        await notifications.scheduleNotification(notification);
      scheduledJsonById.set(notification.id, json);
    }
  };
}
