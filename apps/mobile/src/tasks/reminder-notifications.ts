import { formatDate } from '@all-one/domain/dates';
import { REMINDER_TRACKERS, type Reminder, type ReminderTracker } from '@all-one/domain/reminders';
import { localDateSchema } from '@all-one/domain/validation';
import { number, object, string, type InferType } from 'yup';
import type { ScheduledNotification } from '../services/notifications';
import { getDefaultDrink } from './default-drink';
import type { TaskContext } from './task-context';

export const REMINDER_ID_PREFIX = 'reminder_';

const payloadSchema = object({
  uid: string().required(),
  reminderId: string().required(),
  tracker: string().oneOf(REMINDER_TRACKERS).required(),
  date: localDateSchema.required(),
  itemId: string(),
  volumeMl: number(),
}).json();
export type ReminderPayload = InferType<typeof payloadSchema>;

type Content = Pick<ScheduledNotification, 'title' | 'body' | 'actions'>;

const DONE_ACTIONS = [{ id: 'done', label: 'Done' }];
const CLASS_ACTIONS = [
  { id: 'present', label: 'Present' },
  { id: 'absent', label: 'Absent' },
];

const GENERIC_TITLES: Record<ReminderTracker, string> = {
  habits: 'Time for a habit',
  water: 'Time for some water',
  attendance: 'Mark your attendance',
  assignments: 'An assignment is due soon',
  mood: 'How do you feel?',
};

function buildContent({ tracker, date, items }: Reminder, context: TaskContext): Content {
  // No actions, because they would write without authentication.
  if (context.isAppLockEnabled)
    return { title: GENERIC_TITLES[tracker], body: 'Open the app to log it.' };

  const names = items.map(({ name }) => name).join(', ');
  const isMerged = items.length > 1;
  switch (tracker) {
    case 'habits':
      return isMerged
        ? { title: `${items.length} habits to do`, body: names }
        : { title: names, body: 'Have you done it yet?', actions: DONE_ACTIONS };
    case 'attendance':
      return isMerged
        ? { title: `${items.length} classes to mark`, body: names }
        : { title: names, body: 'Were you in class?', actions: CLASS_ACTIONS };
    case 'assignments': {
      const dueDate = formatDate(date, 'weekdayDayMonth', context.locale);
      return isMerged
        ? { title: `${items.length} assignments due ${dueDate}`, body: names }
        : { title: names, body: `Due ${dueDate}`, actions: DONE_ACTIONS };
    }
    case 'water':
      return {
        title: GENERIC_TITLES.water,
        body: 'A glass brings you closer to your goal.',
        actions: [{ id: 'addWater', label: getDefaultDrink(context).label }],
      };
    case 'mood':
      return { title: GENERIC_TITLES.mood, body: 'Take a moment to log your mood.' };
  }
}

/** The id changes with the account and the app lock, so that either change removes the notifications already shown. */
export function buildNotificationId(
  { id }: Reminder,
  { uid, isAppLockEnabled }: TaskContext,
): string {
  return `${REMINDER_ID_PREFIX}${uid}_${isAppLockEnabled ? 'generic' : 'detailed'}_${id}`;
}

export function buildReminderNotification(
  reminder: Reminder,
  context: TaskContext,
): ScheduledNotification {
  const { id, tracker, date, items, triggerTime } = reminder;
  const payload: ReminderPayload = {
    uid: context.uid,
    reminderId: id,
    tracker,
    date,
    itemId: items[0]?.id,
    volumeMl: tracker === 'water' ? getDefaultDrink(context).volumeMl : undefined,
  };
  return {
    id: buildNotificationId(reminder, context),
    channel: 'reminders',
    triggerTime,
    payload: JSON.stringify(payload),
    ...buildContent(reminder, context),
  };
}

export function parseReminderPayload(json: string): ReminderPayload {
  return payloadSchema.validateSync(json);
}
