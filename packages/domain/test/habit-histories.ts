import { DAILY_SCHEDULE } from '../src/habits';

/** `checks` maps a date to 'done', 'skipped' or an amount. The other options are fields of the habit. */
export function buildHistory({ checks = {}, changes = [], ...fields }) {
  return {
    habit: {
      id: 'read',
      name: 'Read',
      schedule: DAILY_SCHEDULE,
      startDate: '2026-01-01',
      sortIndex: 0,
      ...fields,
    },
    changes,
    checks: Object.entries(checks).map(([date, value]) => ({
      habitId: 'read',
      date,
      isSkipped: value === 'skipped',
      amount: typeof value === 'number' ? value : undefined,
    })),
  };
}

export function buildDoneChecks(...dates) {
  return Object.fromEntries(dates.map((date) => [date, 'done']));
}

export function buildWeeklySchedule(timesPerWeek) {
  return { ...DAILY_SCHEDULE, timesPerWeek };
}
