import { expect, it } from 'vitest';
import {
  calculateDailyMoods,
  listTagDistributions,
  listWeekdayDistributions,
} from './mood-statistics';

it('averages okay and great on one day to good', () => {
  const entries = [
    { date: '2027-01-14', mood: 'okay' },
    { date: '2027-01-14', mood: 'great' },
  ];

  expect(calculateDailyMoods(entries).get('2027-01-14')).toBe('good');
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
