import type { LocalTime } from '../dates';
import type { HabitReminder, TrackerReminder } from './schemas';

export interface TrackerReminderSettings {
  /** An `endTime` before `time` is on the next day. */
  water: { isEnabled: boolean; time: LocalTime; endTime: LocalTime; intervalMinutes: number };
  attendance: { isEnabled: boolean };
  assignments: { isEnabled: boolean; time: LocalTime; leadDayCount: number };
  mood: { isEnabled: boolean; time: LocalTime };
}

export interface ReminderSettings extends TrackerReminderSettings {
  timeByHabitId: ReadonlyMap<string, LocalTime>;
}

export function resolveReminderSettings(
  trackerReminders: readonly (TrackerReminder & { id: string })[],
  habitReminders: readonly (HabitReminder & { id: string })[],
): ReminderSettings {
  const recordById = new Map(trackerReminders.map((record) => [record.id, record]));
  return {
    water: {
      isEnabled: false,
      time: '09:00',
      endTime: '21:00',
      intervalMinutes: 120,
      ...recordById.get('water'),
    },
    attendance: { isEnabled: false, ...recordById.get('attendance') },
    assignments: {
      isEnabled: false,
      time: '18:00',
      leadDayCount: 1,
      ...recordById.get('assignments'),
    },
    mood: { isEnabled: false, time: '20:00', ...recordById.get('mood') },
    timeByHabitId: new Map(habitReminders.map(({ id, time }) => [id, time])),
  };
}

export function hasEnabledReminder({
  timeByHabitId,
  ...trackerSettings
}: ReminderSettings): boolean {
  return (
    timeByHabitId.size > 0 || Object.values(trackerSettings).some(({ isEnabled }) => isEnabled)
  );
}
