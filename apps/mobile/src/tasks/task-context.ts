import { toLocalDate, type DateRange, type LocalDate } from '@all-one/domain/dates';
import type { AttendanceRecords } from '@all-one/domain/attendance';
import { buildHabitHistories, expandToWholeWeeks, type HabitHistory } from '@all-one/domain/habits';
import { PROFILE_ID, resolveProfile, type ResolvedProfile } from '@all-one/domain/profile';
import { IS_APP_LOCK_ENABLED } from '../services/device-lock';
import type { DeviceServices } from '../services/device-services';
import type { Session } from '../services/session-manager';

/** What screens read from React contexts, as of the start of one task. */
export interface TaskContext extends Pick<Session, 'uid' | 'dataStore' | 'localSettings'> {
  profile: ResolvedProfile;
  locale: string;
  now: Date;
  today: LocalDate;
  isAppLockEnabled: boolean;
}

export async function loadTaskContext(
  { clock, deviceLocale }: DeviceServices,
  { uid, dataStore, localSettings }: Session,
): Promise<TaskContext> {
  const profile = resolveProfile(
    await dataStore.getRecord('profile', PROFILE_ID),
    deviceLocale.getState(),
  );
  const now = clock.now();
  return {
    uid,
    dataStore,
    localSettings,
    profile,
    locale: deviceLocale.getState().languageTag,
    now,
    today: toLocalDate(now, profile.dayStartHour),
    isAppLockEnabled: localSettings.getValue(IS_APP_LOCK_ENABLED),
  };
}

export async function loadHabitHistories(
  { dataStore, profile }: TaskContext,
  range: DateRange,
): Promise<HabitHistory[]> {
  const habits = await dataStore.queryRecords('habits');
  return buildHabitHistories(
    habits.filter((habit) => !habit.isArchived),
    await dataStore.queryRecords('habitChanges'),
    await dataStore.queryRecords('habitChecks', {
      dateRange: expandToWholeWeeks(range, profile.weekStart),
    }),
  );
}

export async function loadAttendanceRecords(
  { dataStore }: TaskContext,
  dateRange: DateRange,
): Promise<AttendanceRecords> {
  const subjects = await dataStore.queryRecords('subjects', { where: { archivedDate: null } });
  return {
    subjects,
    slots: await dataStore.queryRecords('timetableSlots', {
      parentIds: subjects.map(({ id }) => id),
    }),
    marks: await dataStore.queryRecords('attendanceMarks', { dateRange }),
    holidays: await dataStore.queryRecords('holidays'),
  };
}
