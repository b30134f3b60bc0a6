import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createIdSequence } from '../../../dev/fakes/id-sequence';
import { openNodeSqlConnection } from '../../../dev/fakes/node-sql-connection';
import { openLocalDatabase } from '../src/sqlite';

export function openTestDatabase({
  uid = 'user-1',
  connection = openNodeSqlConnection(),
  clock = new FakeClock(),
} = {}) {
  return openLocalDatabase({ uid, connection, clock, createId: createIdSequence() });
}

export function buildMoodEntry(fields = {}) {
  return { loggedAt: '2027-01-14T09:00:00.000Z', date: '2027-01-14', mood: 'good', ...fields };
}

export function buildGoal(fields = {}) {
  return {
    title: 'Books',
    category: 'learning',
    unit: 'count',
    startValue: 0,
    currentValue: 0,
    targetValue: 10,
    deadline: '2027-03-02',
    ...fields,
  };
}
