import type { LocalSetting } from '@all-one/sync/sqlite';
import { checkHabit, completeAssignment, logWater, markClass } from './log-entries';
import type { ReminderPayload } from './reminder-notifications';
import type { TaskContext } from './task-context';

const MAX_ANSWERED_ID_COUNT = 100;

// The records do not distinguish a second delivery after an undo from a first delivery.
const ANSWERED_REMINDER_IDS: LocalSetting<string[]> = {
  key: 'answeredReminderIds',
  defaultValue: [],
};

async function writeAnswer(
  context: TaskContext,
  { reminderId, tracker, date, itemId, volumeMl }: ReminderPayload,
  actionId: string,
): Promise<void> {
  if (volumeMl !== undefined) return logWater(context, reminderId, volumeMl);
  if (itemId === undefined) return;
  if (tracker === 'habits') return checkHabit(context, itemId, date);
  if (tracker === 'assignments') return completeAssignment(context, itemId);
  if (actionId === 'present' || actionId === 'absent')
    return markClass(context, itemId, date, actionId);
}

/** Writes at most once per reminder, and only to the account that the reminder was planned for. */
export async function answerReminder(
  context: TaskContext,
  payload: ReminderPayload,
  actionId: string,
): Promise<void> {
  const answeredIds = context.localSettings.getValue(ANSWERED_REMINDER_IDS);
  if (payload.uid !== context.uid || answeredIds.includes(payload.reminderId)) return;
  await writeAnswer(context, payload, actionId);
  await context.localSettings.setValue(
    ANSWERED_REMINDER_IDS,
    [...answeredIds, payload.reminderId].slice(-MAX_ANSWERED_ID_COUNT),
  );
}
