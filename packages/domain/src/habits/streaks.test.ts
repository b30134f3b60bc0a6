import { afterEach, describe, expect, it, vi } from 'vitest';
import { getTrailingRange, listDates, toLocalDate } from '../dates';
import { countDoneHabitsByDate } from './completion';
import { listAllHabitIntervals } from './habit-intervals';
import { DAILY_SCHEDULE, WEEKDAYS_SCHEDULE } from './schedules';
import { calculateStreaks, calculateStrengthPercent } from './streaks';
import { buildDoneChecks, buildHistory, buildWeeklySchedule } from '../../test/habit-histories';

// 2026-03-02 is a Monday.
function listIntervals(history, today) {
  return listAllHabitIntervals(history, { today, weekStart: 1 });
}

function getCurrentLength(history, today) {
  return calculateStreaks(listIntervals(history, today)).current?.length ?? 0;
}

describe('a streak in days', () => {
  it.each([
    { today: '2026-03-07', expected: 2 },
    { today: '2026-03-08', expected: 2 },
    { today: '2026-03-09', expected: 2 },
    { today: '2026-03-10', expected: 0 },
  ])(
    'is $expected on $today for a weekdays habit checked Thursday and Friday',
    ({ today, expected }) => {
      const history = buildHistory({
        schedule: WEEKDAYS_SCHEDULE,
        checks: buildDoneChecks('2026-03-05', '2026-03-06'),
      });

      expect(getCurrentLength(history, today)).toBe(expected);
    },
  );

  it('continues across a skipped day without counting it', () => {
    const history = buildHistory({
      checks: { '2026-03-02': 'done', '2026-03-03': 'skipped', '2026-03-04': 'done' },
    });

    expect(getCurrentLength(history, '2026-03-04')).toBe(2);
  });

  it('counts checks before startDate, and ends at a gap between them', () => {
    const history = buildHistory({
      startDate: '2026-03-06',
      checks: buildDoneChecks('2026-03-02', '2026-03-04', '2026-03-05'),
    });

    expect(getCurrentLength(history, '2026-03-06')).toBe(2);
  });

  it('ignores the weekend before a change from weekdays to daily', () => {
    const history = buildHistory({
      changes: [{ date: '2026-03-09', previousRules: { schedule: WEEKDAYS_SCHEDULE } }],
      checks: buildDoneChecks('2026-03-06', '2026-03-09'),
    });

    expect(getCurrentLength(history, '2026-03-09')).toBe(2);
  });
});

describe('a streak in weeks', () => {
  it.each([
    { today: '2026-03-15', expected: 1 },
    { today: '2026-03-16', expected: 0 },
  ])('is $expected on $today when the week from 03-09 has no check', ({ today, expected }) => {
    const history = buildHistory({
      schedule: buildWeeklySchedule(2),
      checks: buildDoneChecks('2026-03-02', '2026-03-08'),
    });

    expect(getCurrentLength(history, today)).toBe(expected);
  });

  it('lets a skip replace one check', () => {
    const history = buildHistory({
      schedule: buildWeeklySchedule(2),
      checks: { '2026-03-02': 'done', '2026-03-03': 'skipped' },
    });

    expect(getCurrentLength(history, '2026-03-09')).toBe(1);
  });

  it('leaves an earlier best streak in days', () => {
    const history = buildHistory({
      schedule: buildWeeklySchedule(1),
      changes: [{ date: '2026-03-09', previousRules: { schedule: DAILY_SCHEDULE } }],
      checks: buildDoneChecks(...listDates({ startDate: '2026-03-01', endDate: '2026-03-09' })),
    });

    expect(calculateStreaks(listIntervals(history, '2026-03-09')).ranked).toMatchObject([
      { length: 8, unit: 'day' },
      { length: 1, unit: 'week' },
    ]);
  });
});

describe('time zones', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    { timeZone: 'Europe/Amsterdam', now: '2026-03-30T00:30+02:00', today: '2026-03-30' },
    { timeZone: 'Europe/Amsterdam', now: '2026-10-25T23:30+01:00', today: '2026-10-25' },
    { timeZone: 'America/Los_Angeles', now: '2026-03-09T00:30-07:00', today: '2026-03-09' },
    { timeZone: 'America/Los_Angeles', now: '2026-11-01T23:30-08:00', today: '2026-11-01' },
    { timeZone: 'America/Santiago', now: '2026-09-06T01:00-03:00', today: '2026-09-06' },
    { timeZone: 'Pacific/Auckland', now: '2026-09-28T00:30+13:00', today: '2026-09-28' },
  ])(
    'counts 4 checks across the clock change before $now in $timeZone',
    ({ timeZone, now, today }) => {
      vi.stubEnv('TZ', timeZone);
      const history = buildHistory({
        checks: buildDoneChecks(...listDates(getTrailingRange(today, 4))),
      });

      expect(getCurrentLength(history, toLocalDate(new Date(now)))).toBe(4);
    },
  );

  it('charts each of the 7 days across a clock change once', () => {
    vi.stubEnv('TZ', 'Europe/Amsterdam');
    const today = toLocalDate(new Date('2026-03-30T00:30+02:00'));

    const days = countDoneHabitsByDate([], getTrailingRange(today, 7), today);

    expect(days.map(({ date }) => date.slice(5))).toEqual([
      '03-24',
      '03-25',
      '03-26',
      '03-27',
      '03-28',
      '03-29',
      '03-30',
    ]);
  });

  it.each([
    { now: '2026-04-11T20:00-07:00', expected: 1 },
    { now: '2026-04-12T08:00-07:00', expected: 2 },
  ])('counts $expected of 2 checks from Singapore at $now in Los Angeles', ({ now, expected }) => {
    vi.stubEnv('TZ', 'Asia/Singapore');
    const dates = ['2026-04-11T07:00+08:00', '2026-04-12T07:00+08:00'].map((time) =>
      toLocalDate(new Date(time)),
    );
    const history = buildHistory({ checks: buildDoneChecks(...dates) });

    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(getCurrentLength(history, toLocalDate(new Date(now)))).toBe(expected);
  });
});

describe('calculateStrengthPercent', () => {
  const checks = buildDoneChecks(...listDates({ startDate: '2026-01-01', endDate: '2026-06-30' }));

  it('stays at 100 while today is open', () => {
    expect(calculateStrengthPercent(listIntervals(buildHistory({ checks }), '2026-07-01'))).toBe(
      100,
    );
  });

  it('falls to 95 after one missed day', () => {
    expect(calculateStrengthPercent(listIntervals(buildHistory({ checks }), '2026-07-02'))).toBe(
      95,
    );
  });

  it('stays at 100 after a skipped day', () => {
    const history = buildHistory({ checks: { ...checks, '2026-07-01': 'skipped' } });

    expect(calculateStrengthPercent(listIntervals(history, '2026-07-02'))).toBe(100);
  });
});
