import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateBunkResult, calculateTermForecast } from './bunk-calculator';

const countsArbitrary = fc
  .tuple(fc.nat(200), fc.nat(100))
  .map(([presentCount, absentCount]) => ({ presentCount, totalCount: presentCount + absentCount }))
  .filter(({ totalCount }) => totalCount > 0);
const RUN_OPTIONS = { numRuns: 1000 };

function meetsTarget(presentCount, totalCount, requiredPercent) {
  return 100 * presentCount >= requiredPercent * totalCount;
}

function countSkippableByBruteForce({ presentCount, totalCount }, requiredPercent) {
  let skippedCount = 0;
  while (meetsTarget(presentCount, totalCount + skippedCount + 1, requiredPercent))
    skippedCount += 1;
  return skippedCount;
}

function countNeededByBruteForce({ presentCount, totalCount }, requiredPercent) {
  let attendedCount = 0;
  while (!meetsTarget(presentCount + attendedCount, totalCount + attendedCount, requiredPercent))
    attendedCount += 1;
  return attendedCount;
}

function countTermSkippableByBruteForce(
  { presentCount, totalCount },
  requiredPercent,
  remainingCount,
) {
  return Array.from({ length: remainingCount + 1 }, (_, index) => index).findLast((skippedCount) =>
    meetsTarget(
      presentCount + remainingCount - skippedCount,
      totalCount + remainingCount,
      requiredPercent,
    ),
  );
}

describe('calculateBunkResult', () => {
  it.each([
    [9, 10, 75, { kind: 'canSkip', skippableClassCount: 2 }],
    [29, 50, 58, { kind: 'canSkip', skippableClassCount: 0 }],
    [10, 10, 100, { kind: 'canSkip', skippableClassCount: 0 }],
    [6, 10, 75, { kind: 'mustAttend', neededClassCount: 6 }],
    [6, 10, 80, { kind: 'mustAttend', neededClassCount: 10 }],
    [149, 199, 75, { kind: 'mustAttend', neededClassCount: 1 }],
    [9, 10, 100, { kind: 'unreachable' }],
    [0, 0, 75, { kind: 'noClasses' }],
  ])('maps %i of %i at %i percent to %o', (presentCount, totalCount, requiredPercent, expected) => {
    expect(calculateBunkResult({ presentCount, totalCount }, requiredPercent)).toEqual(expected);
  });

  it('matches a brute-force count of skippable classes', () => {
    fc.assert(
      fc.property(countsArbitrary, fc.integer({ min: 1, max: 100 }), (counts, requiredPercent) => {
        fc.pre(meetsTarget(counts.presentCount, counts.totalCount, requiredPercent));

        expect(calculateBunkResult(counts, requiredPercent).skippableClassCount).toBe(
          countSkippableByBruteForce(counts, requiredPercent),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('matches a brute-force count of needed classes', () => {
    fc.assert(
      fc.property(countsArbitrary, fc.integer({ min: 1, max: 99 }), (counts, requiredPercent) => {
        fc.pre(!meetsTarget(counts.presentCount, counts.totalCount, requiredPercent));

        expect(calculateBunkResult(counts, requiredPercent).neededClassCount).toBe(
          countNeededByBruteForce(counts, requiredPercent),
        );
      }),
      RUN_OPTIONS,
    );
  });
});

describe('calculateTermForecast', () => {
  it('returns the best possible counts when the target is unreachable', () => {
    expect(calculateTermForecast({ presentCount: 6, totalCount: 10 }, 75, 5)).toEqual({
      kind: 'unreachable',
      bestCounts: { presentCount: 11, totalCount: 15 },
    });
  });

  it('matches a brute-force count of skippable classes', () => {
    fc.assert(
      fc.property(
        countsArbitrary,
        fc.integer({ min: 1, max: 100 }),
        fc.nat(80),
        (counts, requiredPercent, remainingCount) => {
          expect(
            calculateTermForecast(counts, requiredPercent, remainingCount).skippableClassCount,
          ).toBe(countTermSkippableByBruteForce(counts, requiredPercent, remainingCount));
        },
      ),
      RUN_OPTIONS,
    );
  });
});
