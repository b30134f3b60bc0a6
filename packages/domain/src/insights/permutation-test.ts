import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';
import { splitIntoChunks } from '../arrays';
import type { DailySeries } from './day-variables';

const PERMUTATION_COUNT = 5999;
const PERMUTATIONS_PER_STEP = 100;
const SEED = 1;

/** Counts the days on which both values are known, by whether the condition held. */
export interface ContingencyTable {
  conditionDayCount: number;
  conditionOutcomeCount: number;
  otherDayCount: number;
  otherOutcomeCount: number;
}

function createEmptyTable(): ContingencyTable {
  return { conditionDayCount: 0, conditionOutcomeCount: 0, otherDayCount: 0, otherOutcomeCount: 0 };
}

export function buildContingencyTable(
  conditions: DailySeries,
  outcomes: DailySeries,
): ContingencyTable {
  const table = createEmptyTable();
  outcomes.forEach((outcome, index) => {
    if (outcome === undefined) return;
    if (conditions[index] === true) {
      table.conditionDayCount += 1;
      table.conditionOutcomeCount += Number(outcome);
    } else if (conditions[index] === false) {
      table.otherDayCount += 1;
      table.otherOutcomeCount += Number(outcome);
    }
  });
  return table;
}

/** NaN when either group is empty. */
export function calculateRateDifference(table: ContingencyTable): number {
  return (
    table.conditionOutcomeCount / table.conditionDayCount -
    table.otherOutcomeCount / table.otherDayCount
  );
}

/** Pairs each outcome week with a different, random condition week, and adds up the tables of those pairs. */
function sampleTable(
  tablesByWeekPair: readonly ContingencyTable[][],
  random: RandomGenerator,
): ContingencyTable {
  const unusedWeekIndexes = tablesByWeekPair.map((_, index) => index);
  const total = createEmptyTable();
  for (const tables of tablesByWeekPair) {
    const [weekIndex = 0] = unusedWeekIndexes.splice(
      unsafeUniformIntDistribution(0, unusedWeekIndexes.length - 1, random),
      1,
    );
    const table = tables[weekIndex] ?? createEmptyTable();
    total.conditionDayCount += table.conditionDayCount;
    total.conditionOutcomeCount += table.conditionOutcomeCount;
    total.otherDayCount += table.otherDayCount;
    total.otherOutcomeCount += table.otherOutcomeCount;
  }
  return total;
}

/**
 * A two-sided permutation test of the difference in outcome rates. It shuffles whole weeks, which
 * preserves weekday effects and most day-to-day autocorrelation. It yields between short steps, and
 * returns whether the difference is significant.
 */
export function* runPermutationTest(
  conditions: DailySeries,
  outcomes: DailySeries,
  significanceLevel: number,
): Generator<void, boolean> {
  const observedDifference = calculateRateDifference(buildContingencyTable(conditions, outcomes));
  const conditionWeeks = splitIntoChunks(conditions, 7);
  const tablesByWeekPair = splitIntoChunks(outcomes, 7).map((outcomeWeek) =>
    conditionWeeks.map((conditionWeek) => buildContingencyTable(conditionWeek, outcomeWeek)),
  );
  const random = xoroshiro128plus(SEED);
  const maxExtremeCount = (significanceLevel / 2) * (PERMUTATION_COUNT + 1);

  // The observed order counts as one of the permutations.
  let extremeCount = 1;
  for (let index = 0; index < PERMUTATION_COUNT; index += 1) {
    if (index % PERMUTATIONS_PER_STEP === 0) yield;
    const difference = calculateRateDifference(sampleTable(tablesByWeekPair, random));
    const isLessExtreme =
      observedDifference > 0 ? difference < observedDifference : difference > observedDifference;
    if (!isLessExtreme) extremeCount += 1;
    if (extremeCount > maxExtremeCount) return false;
  }
  return true;
}
