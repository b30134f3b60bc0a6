import { DAILY_SCHEDULE } from '@all-one/domain/habits';
import { buildSetWrite } from '@all-one/sync/store';
import { buildHabitCheckWrite } from '../src/features/habits/habit-writes';

/** The writes of a habit, whose id is its name, and of a check on each of `checkedDates`. */
export function buildHabit(name, { checkedDates = [], ...fields } = {}) {
  return [
    buildSetWrite('habits', name, {
      name,
      schedule: DAILY_SCHEDULE,
      startDate: '2026-01-01',
      sortIndex: 0,
      ...fields,
    }),
    ...checkedDates.map((date) => buildHabitCheckWrite(name, date)),
  ];
}
