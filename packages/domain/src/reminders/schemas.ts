import { boolean, number, object, type InferType } from 'yup';
import { localTimeSchema, type CollectionDefinitions } from '../validation';

export const REMINDER_TRACKERS = ['habits', 'water', 'attendance', 'assignments', 'mood'] as const;
export type ReminderTracker = (typeof REMINDER_TRACKERS)[number];

/** Its id is the tracker's name. An absent field has its default. */
const trackerReminderSchema = object({
  isEnabled: boolean(),
  time: localTimeSchema,
  endTime: localTimeSchema,
  intervalMinutes: number().integer().min(30).max(720),
  leadDayCount: number().integer().min(0).max(7),
});
export type TrackerReminder = InferType<typeof trackerReminderSchema>;

/** Its id is the habit's id. It exists while the reminder is on. */
const habitReminderSchema = object({ time: localTimeSchema.required() });
export type HabitReminder = InferType<typeof habitReminderSchema>;

export const reminderCollections = {
  trackerReminders: { schema: trackerReminderSchema },
  habitReminders: { schema: habitReminderSchema },
} satisfies CollectionDefinitions;
