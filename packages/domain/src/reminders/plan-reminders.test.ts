import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildMark, buildRecords, buildSlot } from '../../test/attendance-builders';
import { buildDoneChecks, buildHistory, buildWeeklySchedule } from '../../test/habit-histories';
import { toLocalDate, toLocalTime } from '../dates';
import { DEFAULT_PROFILE } from '../profile';
import { planReminders } from './plan-reminders';
import { resolveReminderSettings } from './reminder-settings';

const IOS_MAX_PENDING_COUNT = 64;
const MONDAY = '2027-03-01';

/** `trackers` maps each tracker whose reminder is on to its settings. `habitTime` applies to every habit. */
function buildPlan({
  now = `${MONDAY}T08:00`,
  trackers = {},
  habitTime = undefined,
  habitHistories = [buildHistory({})],
  profile = {},
  ...records
}) {
  const settings = resolveReminderSettings(
    Object.entries(trackers).map(([id, fields]) => ({ id, isEnabled: true, ...fields })),
    habitTime ? habitHistories.map(({ habit }) => ({ id: habit.id, time: habitTime })) : [],
  );
  return planReminders(
    {
      settings,
      habitHistories,
      profile: { ...DEFAULT_PROFILE, weekStart: 1, dayStartHour: 0, ...profile },
      attendance: buildRecords({ slots: [buildSlot()] }),
      unfinishedAssignments: [],
      waterEntries: [],
      moodEntries: [],
      ...records,
    },
    new Date(now),
    IOS_MAX_PENDING_COUNT,
  );
}

function listLocalTimes({ upcoming }) {
  return upcoming.map(
    ({ triggerTime }) => `${toLocalDate(triggerTime).slice(5)} ${toLocalTime(triggerTime)}`,
  );
}

function buildDrink(time, volumeMl) {
  return { date: MONDAY, loggedAt: new Date(`${MONDAY}T${time}`).toISOString(), volumeMl };
}

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Amsterdam');
});

it('plans nothing by default', () => {
  expect(buildPlan({})).toEqual({ upcoming: [], unanswered: [] });
});

it('plans nothing for a hidden tracker', () => {
  expect(
    buildPlan({ trackers: { mood: {} }, profile: { hiddenTrackers: ['mood'] } }).upcoming,
  ).toEqual([]);
});

describe('habits', () => {
  it('plans only the scheduled weekdays', () => {
    const plan = buildPlan({
      habitTime: '09:00',
      habitHistories: [buildHistory({ schedule: { weekdays: [1, 3] } })],
    });

    expect(listLocalTimes(plan)).toEqual(['03-01 09:00', '03-03 09:00', '03-08 09:00']);
  });

  it.each(['done', 'skipped'])('omits a day that is %s', (status) => {
    const plan = buildPlan({
      habitTime: '09:00',
      habitHistories: [buildHistory({ checks: { [MONDAY]: status } })],
    });

    expect(listLocalTimes(plan)[0]).toBe('03-02 09:00');
  });

  it('omits the rest of a week whose quota is met', () => {
    const history = buildHistory({
      schedule: buildWeeklySchedule(1),
      checks: buildDoneChecks(MONDAY),
    });

    expect(listLocalTimes(buildPlan({ habitTime: '09:00', habitHistories: [history] }))).toEqual([
      '03-08 09:00',
    ]);
  });

  it('assigns a time before dayStartHour to the previous day', () => {
    const { upcoming } = buildPlan({ habitTime: '01:00', profile: { dayStartHour: 4 } });

    expect(upcoming[0]).toMatchObject({ date: MONDAY, triggerTime: new Date('2027-03-02T01:00') });
  });

  it('keeps the unanswered reminder of yesterday', () => {
    expect(buildPlan({ habitTime: '22:00' }).unanswered).toMatchObject([{ date: '2027-02-28' }]);
  });
});

describe('water', () => {
  it.each([
    ['09:00', '18:00', ['03-01 09:00', '03-01 13:00', '03-01 17:00', '03-02 09:00']],
    ['18:00', '02:00', ['03-01 18:00', '03-01 22:00', '03-02 02:00', '03-02 18:00']],
  ])('repeats from %s until %s', (time, endTime, expected) => {
    const plan = buildPlan({ trackers: { water: { time, endTime, intervalMinutes: 240 } } });

    expect(listLocalTimes(plan).slice(0, 4)).toEqual(expected);
  });

  it('resumes tomorrow once the goal is met', () => {
    const plan = buildPlan({
      trackers: { water: {} },
      profile: { waterGoalMl: 2000 },
      waterEntries: [buildDrink('07:00', 2000)],
    });

    expect(listLocalTimes(plan)[0]).toBe('03-02 09:00');
  });

  it('omits a reminder within half an interval after a drink', () => {
    const plan = buildPlan({
      now: `${MONDAY}T08:45`,
      trackers: { water: { time: '09:00', intervalMinutes: 120 } },
      waterEntries: [buildDrink('08:40', 250)],
    });

    expect(listLocalTimes(plan)[0]).toBe('03-01 11:00');
  });
});

it('plans the end of each unmarked class', () => {
  const attendance = buildRecords({
    slots: [buildSlot({ endTime: '10:00' })],
    marks: [buildMark({ date: MONDAY, startTime: '09:00' })],
  });

  expect(listLocalTimes(buildPlan({ trackers: { attendance: {} }, attendance }))).toEqual([
    '03-08 10:00',
  ]);
});

it('plans an assignment leadDayCount days before its due date', () => {
  const plan = buildPlan({
    trackers: { assignments: { leadDayCount: 7, time: '18:00' } },
    unfinishedAssignments: [{ id: 'essay', title: 'Essay', dueDate: '2027-03-12' }],
  });

  expect(listLocalTimes(plan)).toEqual(['03-05 18:00']);
});

it('omits the mood prompt of a day that has an entry', () => {
  const plan = buildPlan({
    trackers: { mood: { time: '20:00' } },
    moodEntries: [{ date: MONDAY }],
  });

  expect(listLocalTimes(plan)[0]).toBe('03-02 20:00');
});

describe('clock changes', () => {
  it.each([
    ['2027-03-27', ['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']],
    ['2027-10-30', ['2027-10-30T07:00:00.000Z', '2027-10-31T08:00:00.000Z']],
  ])('keeps 09:00 across the daylight saving change after %s', (date, expected) => {
    const { upcoming } = buildPlan({ now: `${date}T08:00`, habitTime: '09:00' });

    expect(upcoming.slice(0, 2).map(({ triggerTime }) => triggerTime.toISOString())).toEqual(
      expected,
    );
  });

  it('plans one reminder for the skipped hour and the hour after it', () => {
    const plan = buildPlan({
      now: '2027-03-28T00:30',
      trackers: { water: { time: '01:00', endTime: '04:00', intervalMinutes: 60 } },
    });

    expect(listLocalTimes(plan).slice(0, 3)).toEqual(['03-28 01:00', '03-28 03:00', '03-28 04:00']);
  });

  it.each([
    ['Europe/Amsterdam', '2027-03-01T19:00:00.000Z'],
    ['America/New_York', '2027-03-02T01:00:00.000Z'],
    ['Asia/Tokyo', '2027-03-02T11:00:00.000Z'],
  ])('plans the next 20:00 after the time zone changes to %s', (timeZone, expected) => {
    vi.stubEnv('TZ', timeZone);

    const { upcoming } = buildPlan({ now: '2027-03-01T12:00Z', habitTime: '20:00' });

    expect(upcoming[0].triggerTime.toISOString()).toBe(expected);
  });
});

describe('30 habits and every other reminder', () => {
  function buildFullPlan() {
    const weekdays = [0, 1, 2, 3, 4, 5, 6];
    return buildPlan({
      habitTime: '09:00',
      habitHistories: Array.from({ length: 30 }, (_, index) =>
        buildHistory({ id: `habit-${index}` }),
      ),
      trackers: { water: { intervalMinutes: 30 }, attendance: {}, assignments: {}, mood: {} },
      attendance: buildRecords({
        slots: weekdays.flatMap((weekday) => [
          buildSlot({ weekday }),
          buildSlot({ weekday, startTime: '15:00', endTime: '16:00' }),
        ]),
      }),
      unfinishedAssignments: weekdays.map((index) => ({
        id: `essay-${index}`,
        title: 'Essay',
        dueDate: `2027-03-0${index + 2}`,
      })),
    });
  }

  function listTrackerReminders(trackerName) {
    return buildFullPlan().upcoming.filter(({ tracker }) => tracker === trackerName);
  }

  it('leaves one of the 64 notifications for the rest timer', () => {
    expect(buildFullPlan().upcoming).toHaveLength(63);
  });

  it('names every habit today and on each of the next seven days', () => {
    expect(listTrackerReminders('habits').flatMap(({ items }) => items)).toHaveLength(30 * 8);
  });

  it('keeps the earliest reminders separate', () => {
    expect(listTrackerReminders('habits')[0].items).toHaveLength(1);
  });

  it('times merged classes by the end of the last one', () => {
    expect(listTrackerReminders('attendance').at(-1).triggerTime).toEqual(
      new Date('2027-03-08T16:00'),
    );
  });
});
