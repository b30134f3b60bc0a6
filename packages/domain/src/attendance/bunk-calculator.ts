import type { AttendanceCounts } from './attendance-counts';

export type BunkResult =
  | { kind: 'noClasses' }
  | { kind: 'canSkip'; skippableClassCount: number }
  | { kind: 'mustAttend'; neededClassCount: number }
  | { kind: 'unreachable' };

export type TermForecast =
  | { kind: 'reachable'; remainingClassCount: number; skippableClassCount: number }
  | { kind: 'unreachable'; bestCounts: AttendanceCounts };

/** In hundredths of a class, which keeps every comparison in integers. */
function calculateSurplus(
  { presentCount, totalCount }: AttendanceCounts,
  requiredPercent: number,
): number {
  return 100 * presentCount - requiredPercent * totalCount;
}

export function isBelowTarget(counts: AttendanceCounts, requiredPercent: number): boolean {
  return calculateSurplus(counts, requiredPercent) < 0;
}

/** How many consecutive classes can be skipped, or must be attended, starting with the next one. */
export function calculateBunkResult(counts: AttendanceCounts, requiredPercent: number): BunkResult {
  if (counts.totalCount === 0) return { kind: 'noClasses' };
  const surplus = calculateSurplus(counts, requiredPercent);
  if (surplus >= 0)
    return { kind: 'canSkip', skippableClassCount: Math.floor(surplus / requiredPercent) };
  if (requiredPercent === 100) return { kind: 'unreachable' };
  return { kind: 'mustAttend', neededClassCount: Math.ceil(-surplus / (100 - requiredPercent)) };
}

/** How many of `remainingClassCount` can be skipped while ending the term at `requiredPercent` or above. */
export function calculateTermForecast(
  counts: AttendanceCounts,
  requiredPercent: number,
  remainingClassCount: number,
): TermForecast {
  const bestCounts = {
    presentCount: counts.presentCount + remainingClassCount,
    totalCount: counts.totalCount + remainingClassCount,
  };
  const surplus = calculateSurplus(bestCounts, requiredPercent);
  if (surplus < 0) return { kind: 'unreachable', bestCounts };
  return {
    kind: 'reachable',
    remainingClassCount,
    skippableClassCount: Math.min(remainingClassCount, Math.floor(surplus / 100)),
  };
}
