import type { LocalDate } from '../dates';
import { roundNumber } from '../numbers';
import type { Exercise, ExerciseSet } from './schemas';
import { isWorkingSet } from './sets';

/** In order of precedence, for a set that breaks several records and for the progress chart. */
export const RECORD_METRICS = [
  'distanceKm',
  'weightKg',
  'oneRepMaxKg',
  'repCount',
  'durationSeconds',
] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];

export interface DatedValue {
  date: LocalDate;
  value: number;
}
export type PersonalRecords = Partial<Record<RecordMetric, DatedValue>>;

type DatedSets = Pick<Exercise, 'date' | 'sets'>;

/** Epley's formula overestimates beyond this. */
const MAX_ESTIMATE_REP_COUNT = 15;

export function estimateOneRepMaxKg({ weightKg, repCount }: ExerciseSet): number | undefined {
  if (!weightKg || !repCount || repCount > MAX_ESTIMATE_REP_COUNT) return undefined;
  return repCount === 1 ? weightKg : roundNumber(weightKg * (1 + repCount / 30), 3);
}

function getMetricValue(set: ExerciseSet, metric: RecordMetric): number {
  if (metric === 'oneRepMaxKg') return estimateOneRepMaxKg(set) ?? 0;
  // More reps with a lighter weight, or more time over a distance, is no improvement.
  if (metric === 'repCount' && set.weightKg) return 0;
  if (metric === 'durationSeconds' && set.distanceKm) return 0;
  return set[metric] ?? 0;
}

function getBestValue(sets: readonly ExerciseSet[], metric: RecordMetric): number {
  let bestValue = 0;
  for (const set of sets) {
    if (isWorkingSet(set)) bestValue = Math.max(bestValue, getMetricValue(set, metric));
  }
  return bestValue;
}

/** Each exercise's best value of `metric`, oldest first. `history` is newest first. */
export function listBestValues(history: readonly DatedSets[], metric: RecordMetric): DatedValue[] {
  return history
    .map(({ date, sets }) => ({ date, value: getBestValue(sets, metric) }))
    .filter(({ value }) => value > 0)
    .reverse();
}

/** `history` is newest first. A tied record keeps the date on which it was first reached. */
export function findPersonalRecords(history: readonly DatedSets[]): PersonalRecords {
  const records: PersonalRecords = {};
  for (const metric of RECORD_METRICS) {
    for (const candidate of listBestValues(history, metric)) {
      if (candidate.value > (records[metric]?.value ?? 0)) records[metric] = candidate;
    }
  }
  return records;
}

/** The metric in which `sets[index]` exceeds both `earlierRecords` and the sets before it. */
export function findBrokenRecord(
  sets: readonly ExerciseSet[],
  index: number,
  earlierRecords: PersonalRecords,
): RecordMetric | undefined {
  return RECORD_METRICS.find((metric) => {
    const record = earlierRecords[metric];
    if (!record) return false;
    const previousBest = Math.max(record.value, getBestValue(sets.slice(0, index), metric));
    return getBestValue(sets.slice(index, index + 1), metric) > previousBest;
  });
}
