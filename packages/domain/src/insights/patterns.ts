import type { DailyTotals } from '../daily-totals';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../dates';
import { buildDayVariables, type DailySeries, type VariableName } from './day-variables';
import {
  buildContingencyTable,
  calculateRateDifference,
  runPermutationTest,
  type ContingencyTable,
} from './permutation-test';

export const PATTERN_WEEK_COUNT = 26;
export const MIN_PATTERN_DAY_COUNT = 50;
const MIN_GROUP_DAY_COUNT = 10;
const MIN_RATE_DIFFERENCE = 0.1;

/** For all questions together. Below 5%, because autocorrelation also crosses the boundaries between weeks. */
const FAMILY_SIGNIFICANCE_LEVEL = 0.04;

/** Is `outcome` more or less frequent when `condition` holds, on the same day or the day before? */
export interface PatternQuestion {
  outcome: Exclude<VariableName, 'assignments' | 'steps'>;
  condition: Exclude<VariableName, 'attendance' | 'expenses'>;
  usesPreviousDay?: boolean;
}

const PATTERN_QUESTIONS: readonly PatternQuestion[] = [
  { outcome: 'mood', condition: 'workouts' },
  { outcome: 'mood', condition: 'steps' },
  { outcome: 'mood', condition: 'water' },
  { outcome: 'mood', condition: 'habits' },
  { outcome: 'mood', condition: 'assignments' },
  { outcome: 'mood', condition: 'workouts', usesPreviousDay: true },
  { outcome: 'expenses', condition: 'mood' },
  { outcome: 'attendance', condition: 'mood', usesPreviousDay: true },
  { outcome: 'attendance', condition: 'assignments' },
  { outcome: 'habits', condition: 'workouts' },
  { outcome: 'water', condition: 'workouts' },
  { outcome: 'workouts', condition: 'assignments' },
];

export interface PatternResult {
  question: PatternQuestion;
  status: 'found' | 'not_found' | 'insufficient_data';
  table: ContingencyTable;
}

/** Whole weeks that end yesterday, because today's totals are incomplete. */
export function getPatternRange(today: LocalDate): DateRange {
  return getTrailingRange(addDays(today, -1), PATTERN_WEEK_COUNT * 7);
}

export function countComparedDays(table: ContingencyTable): number {
  return table.conditionDayCount + table.otherDayCount;
}

/** Shuffling a week that one series lacks would shrink the permuted samples and hide real patterns. */
function removeUnpairedWeeks(
  conditions: DailySeries,
  outcomes: DailySeries,
): [DailySeries, DailySeries] {
  const toWeekIndex = (dayIndex: number): number => Math.floor(dayIndex / 7);
  const pairedWeekIndexes = new Set(
    outcomes.flatMap((outcome, index) =>
      outcome !== undefined && conditions[index] !== undefined ? [toWeekIndex(index)] : [],
    ),
  );
  const isInPairedWeek = (_: unknown, index: number): boolean =>
    pairedWeekIndexes.has(toWeekIndex(index));
  return [conditions.filter(isInPairedWeek), outcomes.filter(isInPairedWeek)];
}

function* evaluateQuestion(
  question: PatternQuestion,
  variables: Record<VariableName, DailySeries>,
): Generator<void, PatternResult> {
  const conditionSeries = variables[question.condition];
  const alignedConditions = question.usesPreviousDay
    ? [undefined, ...conditionSeries.slice(0, -1)]
    : conditionSeries;
  const [conditions, outcomes] = removeUnpairedWeeks(
    alignedConditions,
    variables[question.outcome],
  );
  const table = buildContingencyTable(conditions, outcomes);

  if (
    countComparedDays(table) < MIN_PATTERN_DAY_COUNT ||
    Math.min(table.conditionDayCount, table.otherDayCount) < MIN_GROUP_DAY_COUNT
  ) {
    return { question, table, status: 'insufficient_data' };
  }
  // The Bonferroni correction.
  const significanceLevel = FAMILY_SIGNIFICANCE_LEVEL / PATTERN_QUESTIONS.length;
  const isFound =
    Math.abs(calculateRateDifference(table)) >= MIN_RATE_DIFFERENCE &&
    (yield* runPermutationTest(conditions, outcomes, significanceLevel));
  return { question, table, status: isFound ? 'found' : 'not_found' };
}

/** Evaluates every question. It yields after each short step, so that the caller can handle input in between. */
export function* findPatterns(days: readonly DailyTotals[]): Generator<void, PatternResult[]> {
  const variables = buildDayVariables(days);
  const results: PatternResult[] = [];
  for (const question of PATTERN_QUESTIONS) {
    yield;
    results.push(yield* evaluateQuestion(question, variables));
  }
  return results;
}
