import { listUnmarkedClasses, type MarkStatus } from '@all-one/domain/attendance';
import type { LocalDate } from '@all-one/domain/dates';
import { getHabitDay } from '@all-one/domain/habits';
import type { DataStore, Write } from '@all-one/sync/store';
import { buildAssignmentDoneWrite } from '../features/assignments/assignment-writes';
import { buildClassMarkWrite } from '../features/attendance/attendance-writes';
import { buildHabitDoneWrite } from '../features/habits/habit-writes';
import { loadAttendanceRecords, loadHabitHistories, type TaskContext } from './task-context';

/**
 * A closed app has not pulled what other devices logged, so `create` goes first and leaves that intact.
 * It has no effect on a local tombstone or partial amount, which the `set` then replaces.
 */
async function createOrSetRecord(dataStore: DataStore, write: Write): Promise<void> {
  if (write.operation !== 'set')
    throw new Error(`write.operation must be set, received ${write.operation}`);
  const { undoWrites } = await dataStore.writeBatch([{ ...write, operation: 'create' }]);
  if (undoWrites.length === 0) await dataStore.writeBatch([write]);
}

export async function logWater(
  { dataStore, now, today }: TaskContext,
  entryId: string,
  volumeMl: number,
): Promise<void> {
  await dataStore.createIfAbsent('waterEntries', entryId, {
    loggedAt: now.toISOString(),
    date: today,
    volumeMl,
  });
}

/** Has no effect when the habit is deleted, or is done, skipped or unscheduled on `date`. */
export async function checkHabit(
  context: TaskContext,
  habitId: string,
  date: LocalDate,
): Promise<void> {
  const histories = await loadHabitHistories(context, { startDate: date, endDate: date });
  const history = histories.find(({ habit }) => habit.id === habitId);
  if (history && getHabitDay(history, date, date).status === 'open')
    await createOrSetRecord(context.dataStore, buildHabitDoneWrite(history.habit, date));
}

/** Has no effect when the class has a mark or has left the timetable. */
export async function markClass(
  context: TaskContext,
  classId: string,
  date: LocalDate,
  status: MarkStatus,
): Promise<void> {
  const range = { startDate: date, endDate: date };
  const timetabledClass = listUnmarkedClasses(
    await loadAttendanceRecords(context, range),
    range,
  ).find(({ id }) => id === classId);
  if (timetabledClass)
    await createOrSetRecord(context.dataStore, buildClassMarkWrite(timetabledClass, status));
}

export async function completeAssignment(
  { dataStore, now, today }: TaskContext,
  assignmentId: string,
): Promise<void> {
  const assignment = await dataStore.getRecord('assignments', assignmentId);
  if (assignment && !assignment.doneAt)
    await dataStore.writeBatch([
      buildAssignmentDoneWrite(assignmentId, { loggedAt: now.toISOString(), date: today }),
    ]);
}
