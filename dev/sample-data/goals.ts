import { sumBy } from '@all-one/domain/arrays';
import { addDays, getElapsedRange, listDates, type LocalDate } from '@all-one/domain/dates';
import type { Goal, GoalEntry } from '@all-one/domain/goals';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import { toTimestamp, type SampleContext } from './sample-context';

/** A goal that is set again, under the next of `titles`, each time its deadline passes. */
interface GoalSeries extends Pick<Goal, 'category' | 'unit' | 'currency' | 'targetValue'> {
  titles: string[];
  durationDays: number;
  daysLeft: number;
  entryProbability: number;
  entryAmounts: number[];
}

const GOAL_SERIES: GoalSeries[] = [
  {
    titles: ['Finish SQL course', 'Finish Spanish unit', 'Finish drawing course'],
    category: 'learning',
    unit: 'count',
    targetValue: 60,
    durationDays: 120,
    daysLeft: 17,
    entryProbability: 0.48,
    entryAmounts: [1],
  },
  {
    titles: ['Run 300 km', 'Cycle 300 km'],
    category: 'fitness',
    unit: 'count',
    targetValue: 300,
    durationDays: 180,
    daysLeft: 85,
    entryProbability: 0.45,
    entryAmounts: [3, 5, 5],
  },
  {
    titles: ['Emergency fund', 'Summer trip'],
    category: 'finance',
    unit: 'money',
    currency: 'USD',
    targetValue: 300_000,
    durationDays: 300,
    daysLeft: 106,
    entryProbability: 0.4,
    entryAmounts: [500, 1000, 2500, 7000],
  },
];

function generateGoal(
  series: GoalSeries,
  title: string,
  deadline: LocalDate,
  { today, random }: SampleContext,
): Write[] {
  const { category, unit, currency, targetValue } = series;
  const goalId = random.nextUuid();
  const startDate = addDays(deadline, 1 - series.durationDays);
  const entries: GoalEntry[] = [];
  const sumEntries = (): number => sumBy(entries, (entry) => entry.amount);
  for (const date of listDates(
    getElapsedRange({ startDate, endDate: deadline }, addDays(today, -1)),
  )) {
    if (sumEntries() >= targetValue || !random.nextBoolean(series.entryProbability)) continue;
    entries.push({
      goalId,
      date,
      loggedAt: toTimestamp(date, random.nextInteger(17 * 60, 22 * 60)),
      amount: random.pickItem(series.entryAmounts),
    });
  }
  return [
    buildSetWrite('goals', goalId, {
      title,
      category,
      unit,
      currency,
      startValue: 0,
      currentValue: sumEntries(),
      targetValue,
      startDate,
      deadline,
    }),
    ...entries.map((entry) => buildSetWrite('goalEntries', random.nextUuid(), entry)),
  ];
}

/** About 1.2 records a day. */
export function generateGoalHistory(context: SampleContext): Write[] {
  const manualGoalWrites = GOAL_SERIES.flatMap((series) => {
    const { titles, daysLeft, durationDays } = series;
    const goalCount = Math.floor((context.dates.length + daysLeft) / durationDays);
    const repeatedTitles = Array.from({ length: goalCount }, () => titles)
      .flat()
      .slice(0, goalCount);
    return repeatedTitles.flatMap((title, index) =>
      generateGoal(series, title, addDays(context.today, daysLeft - index * durationDays), context),
    );
  });
  const linkedGoalWrite = buildSetWrite('goals', context.random.nextUuid(), {
    title: 'Work out 50 times',
    category: 'fitness',
    unit: 'count',
    source: 'workouts',
    startValue: 0,
    currentValue: 0,
    targetValue: 50,
    startDate: addDays(context.today, -70),
    deadline: addDays(context.today, 45),
  });
  return [...manualGoalWrites, linkedGoalWrite];
}
