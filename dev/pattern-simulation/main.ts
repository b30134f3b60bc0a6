import type { PatternQuestion } from '@all-one/domain/insights';
import { collectPatternResults, simulateUser } from './simulate-user';

const USER_COUNT = 1000;
const MAX_FALSE_PERCENT = 5;
const MIN_DETECTION_PERCENT = 70;

function calculateFindingPercent(
  moodDifference: number,
  isCounted: (question: PatternQuestion) => boolean,
): number {
  const seeds = Array.from({ length: USER_COUNT }, (_, index) => index + 1);
  const seedsWithFinding = seeds.filter((seed) =>
    collectPatternResults(simulateUser(seed, moodDifference)).some(
      ({ status, question }) => status === 'found' && isCounted(question),
    ),
  );
  return (seedsWithFinding.length * 100) / USER_COUNT;
}

const falsePercent = calculateFindingPercent(0, () => true);
console.log(
  `No real link: ${falsePercent}% of ${USER_COUNT} users see a pattern (target: at most ${MAX_FALSE_PERCENT}%)`,
);

const detectionPercent = calculateFindingPercent(
  0.3,
  ({ outcome, condition, usesPreviousDay }) =>
    outcome === 'mood' && condition === 'workouts' && !usesPreviousDay,
);
console.log(
  `A 30-point difference: found for ${detectionPercent}% (target: at least ${MIN_DETECTION_PERCENT}%)`,
);

if (falsePercent > MAX_FALSE_PERCENT || detectionPercent < MIN_DETECTION_PERCENT)
  process.exitCode = 1;
