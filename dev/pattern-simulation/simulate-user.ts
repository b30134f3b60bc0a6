import type { DailyTotals } from '@all-one/domain/daily-totals';
import { getWeekday, listDates, type LocalDate } from '@all-one/domain/dates';
import { findPatterns, getPatternRange, type PatternResult } from '@all-one/domain/insights';
import { SeededRandom } from '../sample-data/seeded-random';

const DATES = listDates(getPatternRange('2027-01-04'));

/** The chance that a tracker repeats the previous day's draw, which is also its lag-1 autocorrelation. */
const AUTOCORRELATION = 0.3;
const LOGGING_PROBABILITY = 0.9;
/** What a weekend adds to the chance of a good mood or a workout, and to each amount on its scale of 0 to 1. */
const WEEKEND_EFFECT = 0.15;

/** Returns a function that draws one autocorrelated value a day, uniform in [0, 1). */
function createDailyDraw(random: SeededRandom): () => number {
  let value = random.nextFraction();
  return () => {
    if (!random.nextBoolean(AUTOCORRELATION)) value = random.nextFraction();
    return value;
  };
}

/**
 * 26 weeks of all trackers, which are independent apart from their weekend effects. A good mood is
 * `moodDifference` more likely on a workout day.
 */
export function simulateUser(seed: number, moodDifference: number): DailyTotals[] {
  const random = new SeededRandom(seed);
  const createDraw = (): (() => number) => createDailyDraw(random);
  const draws = {
    mood: createDraw(),
    workout: createDraw(),
    steps: createDraw(),
    water: createDraw(),
    habits: createDraw(),
    spending: createDraw(),
    attendance: createDraw(),
    deadline: createDraw(),
  };
  const isLogged = (): boolean => random.nextBoolean(LOGGING_PROBABILITY);

  function simulateDay(date: LocalDate): DailyTotals {
    const isWeekend = [0, 6].includes(getWeekday(date));
    const weekendEffect = isWeekend ? WEEKEND_EFFECT : 0;
    const drawAmount = (draw: () => number, scale: number): number =>
      Math.ceil((draw() + weekendEffect) * scale) * Number(isLogged());
    const hasWorkout = draws.workout() < 0.4 + weekendEffect;
    const isGoodMood = draws.mood() < 0.4 + weekendEffect + (hasWorkout ? moodDifference : 0);
    const doneHabitCount = drawAmount(draws.habits, 5);
    const amountMinor = drawAmount(draws.spending, 5000);
    const totalClassCount = isWeekend || !isLogged() ? 0 : 1;
    return {
      date,
      stepCount: drawAmount(draws.steps, 12_000),
      waterVolume: drawAmount(draws.water, 3000),
      isWaterGoalMet: false,
      workoutCount: Number(hasWorkout),
      doneHabitIds: Array.from({ length: doneHabitCount }, (_, index) => `habit-${index}`),
      missedHabitCount: 6 - doneHabitCount,
      presentClassCount: draws.attendance() < 0.7 ? totalClassCount : 0,
      totalClassCount,
      doneAssignmentCount: 0,
      dueAssignmentCount: Number(draws.deadline() < 0.2 && !isWeekend),
      expenses: amountMinor > 0 ? [{ amountMinor, currency: 'USD', category: 'food', date }] : [],
      moodEntries: isLogged()
        ? [{ mood: isGoodMood ? 'good' : 'okay', date, loggedAt: `${date}T12:00:00.000Z` }]
        : [],
    };
  }

  return DATES.map(simulateDay);
}

/** Runs `findPatterns` to its end without pausing. */
export function collectPatternResults(days: readonly DailyTotals[]): PatternResult[] {
  const steps = findPatterns(days);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
