import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { addDays, getWeekday, getWeekRange, listDates } from '../dates';
import { listAllHabitIntervals } from './habit-intervals';
import { DAILY_SCHEDULE, WEEKDAYS_SCHEDULE } from './schedules';
import { calculateStreaks } from './streaks';
import { buildHistory, buildWeeklySchedule } from '../../test/habit-histories';

// Spans the daylight-saving changes of each time zone below.
const DATES = listDates({ startDate: '2026-02-25', endDate: '2026-04-12' });
const PADDED_DATES = listDates({ startDate: DATES[0], endDate: addDays(DATES.at(-1), 7) });

const dateArbitrary = fc.constantFrom(...DATES);
const rulesArbitrary = fc.record({
  schedule: fc.oneof(
    fc.constantFrom(DAILY_SCHEDULE, WEEKDAYS_SCHEDULE),
    fc.record({ weekdays: fc.subarray(DAILY_SCHEDULE.weekdays, { minLength: 1 }) }),
    fc.integer({ min: 1, max: 7 }).map(buildWeeklySchedule),
  ),
  target: fc.constantFrom(
    undefined,
    { comparison: 'atLeast', amount: 2 },
    { comparison: 'atMost', amount: 2 },
  ),
  isArchived: fc.constantFrom(false, false, false, false, true),
});
const scenarioArbitrary = fc.record({
  startDate: dateArbitrary,
  today: fc.constantFrom(...DATES.slice(20)),
  weekStart: fc.integer({ min: 0, max: 6 }),
  initialRules: rulesArbitrary,
  edits: fc
    .uniqueArray(fc.record({ date: dateArbitrary, rules: rulesArbitrary }), {
      maxLength: 3,
      selector: (edit) => edit.date,
    })
    .map((edits) => edits.toSorted((a, b) => a.date.localeCompare(b.date))),
  checks: fc
    .tuple(
      ...DATES.map(() =>
        fc.constantFrom('done', 'done', 'done', 'done', 'skipped', 1.5, 2, 3, null, null),
      ),
    )
    .map((values) =>
      Object.fromEntries(
        values.map((value, index) => [DATES[index], value]).filter(([, value]) => value),
      ),
    ),
});

function toHistory({ startDate, initialRules, edits, checks }) {
  const versions = [initialRules, ...edits.map((edit) => edit.rules)];
  const changes = edits.map(({ date }, index) => ({ date, previousRules: versions[index] }));
  return buildHistory({ ...versions.at(-1), startDate, changes, checks });
}

function describeDate({ startDate, today, weekStart, initialRules, edits, checks }, date) {
  const { schedule, target, isArchived } =
    edits.findLast((edit) => edit.date <= date)?.rules ?? initialRules;
  const hasStarted = [startDate, ...Object.keys(checks)].some((otherDate) => otherDate <= date);
  const isScheduled = hasStarted && !isArchived && schedule.weekdays.includes(getWeekday(date));
  const value = isScheduled && date <= today ? checks[date] : undefined;
  const failingAmount = { atLeast: 1.5, atMost: 3 }[target?.comparison];
  return {
    date,
    isScheduled,
    isSkipped: value === 'skipped',
    isDone: ![undefined, 'skipped', failingAmount].includes(value),
    isFinal: date < today || (!schedule.timesPerWeek && value === 3 && failingAmount === 3),
    quota: schedule.timesPerWeek ?? 1,
    unit: schedule.timesPerWeek ? 'week' : 'day',
    groupKey: schedule.timesPerWeek ? `week ${getWeekRange(date, weekStart).startDate}` : date,
  };
}

/** Walks back from `index`, a day or a week at a time, until one fails. */
function countStreakAt(days, index, unit) {
  if (days[index]?.unit !== unit) return 0;
  let [firstIndex, lastIndex] = [index, index];
  while (days[firstIndex - 1]?.groupKey === days[index].groupKey) firstIndex -= 1;
  while (days[lastIndex + 1]?.groupKey === days[index].groupKey) lastIndex += 1;

  const scheduledDays = days.slice(firstIndex, lastIndex + 1).filter((day) => day.isScheduled);
  const coveredCount = scheduledDays.filter((day) => day.isDone || day.isSkipped).length;
  const isCovered = coveredCount >= days[lastIndex].quota || coveredCount === scheduledDays.length;
  if (!isCovered && days[lastIndex].isFinal) return 0;
  return (
    Number(isCovered && scheduledDays.some((day) => day.isDone)) +
    countStreakAt(days, firstIndex - 1, unit)
  );
}

function countStreaksByBruteForce(scenario) {
  const days = PADDED_DATES.map((date) => describeDate(scenario, date));
  const dayCounts = days
    .filter((day) => day.date <= scenario.today)
    .map(({ unit }, index) => toDayCount({ unit, length: countStreakAt(days, index, unit) }));
  return { current: dayCounts.at(-1), best: Math.max(...dayCounts) };
}

function toDayCount(streak) {
  return streak ? streak.length * { day: 1, week: 7 }[streak.unit] : 0;
}

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Europe/Amsterdam', 'Pacific/Auckland'])(
  'matches a brute-force count of both streaks in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const { current, ranked } = calculateStreaks(
          listAllHabitIntervals(toHistory(scenario), scenario),
        );

        expect({ current: toDayCount(current), best: toDayCount(ranked[0]) }).toEqual(
          countStreaksByBruteForce(scenario),
        );
      }),
      { numRuns: 1000 },
    );
  },
);
