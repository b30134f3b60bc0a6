import { addDays, getWeekday, type LocalDate } from '@all-one/domain/dates';
import {
  buildHabitDateId,
  DAILY_SCHEDULE,
  WEEKDAYS_SCHEDULE,
  type HabitRules,
} from '@all-one/domain/habits';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import type { SampleContext } from './sample-context';

const SKIP_PROBABILITY = 0.03;

interface SampleHabit {
  name: string;
  rules: HabitRules;
  checkProbability: number;
  /** Today has a check only from this hour on. */
  checkHour: number;
  amounts?: number[];
  change?: { daysAgo: number; previousRules: HabitRules };
}

const SAMPLE_HABITS: SampleHabit[] = [
  {
    name: 'Morning stretch',
    rules: { schedule: DAILY_SCHEDULE },
    checkProbability: 0.93,
    checkHour: 7,
    change: { daysAgo: 45, previousRules: { schedule: WEEKDAYS_SCHEDULE } },
  },
  {
    name: 'Read',
    rules: {
      schedule: DAILY_SCHEDULE,
      target: { comparison: 'atLeast', amount: 20, unit: 'pages' },
    },
    checkProbability: 0.93,
    checkHour: 23,
    amounts: [12, 20, 20, 20, 22, 24, 25, 30, 35, 42],
  },
  {
    name: 'Review notes',
    rules: { schedule: WEEKDAYS_SCHEDULE },
    checkProbability: 0.85,
    checkHour: 23,
  },
  {
    name: 'Coffee',
    rules: { schedule: DAILY_SCHEDULE, target: { comparison: 'atMost', amount: 2, unit: 'cups' } },
    checkProbability: 0.98,
    checkHour: 14,
    amounts: [0, 1, 1, 1, 2, 2, 2, 2, 2, 3],
  },
  {
    name: 'Cook dinner',
    rules: { schedule: { ...DAILY_SCHEDULE, timesPerWeek: 3 } },
    checkProbability: 0.62,
    checkHour: 19,
  },
  {
    name: 'Practise guitar',
    rules: { schedule: { weekdays: [0, 2, 4, 6] } },
    checkProbability: 0.82,
    checkHour: 18,
  },
  {
    name: 'Cold shower',
    rules: { schedule: DAILY_SCHEDULE, isArchived: true },
    checkProbability: 0.4,
    checkHour: 7,
    change: { daysAgo: 90, previousRules: { schedule: DAILY_SCHEDULE } },
  },
];

function generateHabit(
  { name, rules, checkProbability, checkHour, amounts, change }: SampleHabit,
  sortIndex: number,
  { now, today, dates, random }: SampleContext,
): Write[] {
  const habitId = random.nextUuid();
  const changes = change
    ? [{ habitId, date: addDays(today, -change.daysAgo), previousRules: change.previousRules }]
    : [];

  function isScheduled(date: LocalDate): boolean {
    const { schedule, isArchived } =
      changes.find((laterChange) => laterChange.date > date)?.previousRules ?? rules;
    return !isArchived && schedule.weekdays.includes(getWeekday(date));
  }

  const checks = dates
    .filter((date) => isScheduled(date) && (date < today || now.getHours() >= checkHour))
    .filter(() => random.nextBoolean(checkProbability))
    .map((date) =>
      random.nextBoolean(SKIP_PROBABILITY)
        ? { habitId, date, isSkipped: true }
        : { habitId, date, amount: amounts && random.pickItem(amounts) },
    );
  return [
    buildSetWrite('habits', habitId, { ...rules, name, sortIndex, startDate: dates[0] ?? today }),
    ...changes.map((data) =>
      buildSetWrite('habitChanges', buildHabitDateId(habitId, data.date), data),
    ),
    ...checks.map((data) =>
      buildSetWrite('habitChecks', buildHabitDateId(habitId, data.date), data),
    ),
  ];
}

/** About 4.5 records a day. */
export function generateHabitHistory(context: SampleContext): Write[] {
  return SAMPLE_HABITS.flatMap((habit, index) => generateHabit(habit, index, context));
}
