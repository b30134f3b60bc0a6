import { expect, it } from 'vitest';
import { buildRecords, buildSlot } from '../../test/attendance-builders';
import { buildHistory } from '../../test/habit-histories';
import { listUpNextItems, selectUpNextItems } from './up-next';

const MONDAY = '2027-03-01';

function listItemIds(records, time = '12:00') {
  return listUpNextItems(
    { attendance: buildRecords(), unfinishedAssignments: [], habitHistories: [], ...records },
    new Date(`${MONDAY}T${time}`),
    { today: MONDAY, weekStart: 1 },
  ).map(({ id }) => id);
}

it.each([
  ['08:59', 0],
  ['09:00', 1],
])('at %s lists %i classes that start at 09:00', (time, expected) => {
  const attendance = buildRecords({ slots: [buildSlot({ startTime: '09:00' })] });

  expect(listItemIds({ attendance }, time)).toHaveLength(expected);
});

it('lists the assignments due by tomorrow, overdue ones last', () => {
  const unfinishedAssignments = [
    { id: 'overdue', dueDate: '2027-02-20' },
    { id: 'today', dueDate: MONDAY },
    { id: 'tomorrow', dueDate: '2027-03-02' },
    { id: 'later', dueDate: '2027-03-03' },
  ];

  expect(listItemIds({ unfinishedAssignments })).toEqual(['today', 'tomorrow', 'overdue']);
});

it.each(['done', 'skipped'])('omits a habit that is %s', (status) => {
  expect(listItemIds({ habitHistories: [buildHistory({ checks: { [MONDAY]: status } })] })).toEqual(
    [],
  );
});

it('selects an item of each tracker before a second of any', () => {
  const items = ['attendance', 'attendance', 'attendance', 'habits'].map((tracker, id) => ({
    id,
    tracker,
  }));

  expect(selectUpNextItems(items, 3).map(({ id }) => id)).toEqual([0, 1, 3]);
});
