import type { LocalTime } from '@all-one/domain/dates';
import {
  resolveReminderSettings,
  type ReminderSettings,
  type TrackerReminder,
  type TrackerReminderSettings,
} from '@all-one/domain/reminders';
import { buildRemoveWrite, buildSetWrite, buildUpdateWrite } from '@all-one/sync/store';
import { useCommitWrites, useRecords, useSession } from '../../services';

export function useReminderSettings(): ReminderSettings | undefined {
  const trackerReminders = useRecords('trackerReminders');
  const habitReminders = useRecords('habitReminders');
  return (
    trackerReminders && habitReminders && resolveReminderSettings(trackerReminders, habitReminders)
  );
}

interface ReminderActions {
  updateReminder: (
    tracker: keyof TrackerReminderSettings,
    patch: TrackerReminder,
  ) => Promise<boolean>;
  /** A null `time` turns the reminder off. */
  setHabitTime: (habitId: string, time: LocalTime | null) => Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  return {
    async updateReminder(tracker, patch) {
      const storedReminder = await dataStore.getRecord('trackerReminders', tracker);
      return commitWrites([
        storedReminder
          ? buildUpdateWrite('trackerReminders', tracker, patch)
          : buildSetWrite('trackerReminders', tracker, patch),
      ]);
    },
    setHabitTime: (habitId, time) =>
      commitWrites([
        time
          ? buildSetWrite('habitReminders', habitId, { time })
          : buildRemoveWrite('habitReminders', habitId),
      ]),
  };
}
