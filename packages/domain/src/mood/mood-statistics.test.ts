import { expect, it } from 'vitest';
import {
  calculateDailyMoods,
  listTagDistributions,
  listWeekdayDistributions,
} from './mood-statistics';

it.each([
  { moods: ['okay', 'angry', 'great'], expected: 'okay' },
  { moods: ['okay', 'bad'], expected: 'bad' },
])('gives a day with $moods the logged mood $expected', ({ moods, expected }) => {
  const entries = moods.map((mood, hour) => ({
    date: '2027-01-14',
    loggedAt: `2027-01-14T0${hour}:00:00.000Z`,
    mood,
  }));

  expect(calculateDailyMoods(entries).get('2027-01-14')).toBe(expected);
});

it('orders weekday distributions from weekStart', () => {
  const [firstDistribution] = listWeekdayDistributions([{ date: '2026-03-01', mood: 'good' }], 0);

  expect(firstDistribution).toMatchObject({ weekday: 0, entryCount: 1, positiveCount: 1 });
});

it('counts an entry under each of its existing tags', () => {
  const entries = [{ date: '2027-01-14', mood: 'sad', tagIds: ['work', 'rain', 'deleted'] }];

  expect(listTagDistributions(entries, [{ id: 'work' }, { id: 'rain' }])).toMatchObject([
    { entryCount: 1 },
    { entryCount: 1 },
  ]);
});
