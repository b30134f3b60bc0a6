import { isIntervalMet, type HabitInterval } from './habit-intervals';
import type { StreakUnit } from './schedules';

const DAYS_PER_UNIT: Record<StreakUnit, number> = { day: 1, week: 7 };

/** The share of the strength that the newest interval decides. */
const STRENGTH_WEIGHTS: Record<StreakUnit, number> = { day: 0.05, week: 0.2 };

export interface Streak {
  unit: StreakUnit;
  length: number;
  startDayNumber: number;
  endDayNumber: number;
}

export interface HabitStreaks {
  current: Streak | undefined;
  /** Every streak, the best first. A week ranks as seven days, and the later streak wins a tie. */
  ranked: Streak[];
}

export function countStreakDays({ length, unit }: Streak): number {
  return length * DAYS_PER_UNIT[unit];
}

/** A missed interval ends a streak, and so does a change of unit. */
export function calculateStreaks(intervals: readonly HabitInterval[]): HabitStreaks {
  const streaks: Streak[] = [];
  let current: Streak | undefined;
  for (const interval of intervals) {
    const { unit, startDayNumber, endDayNumber } = interval;
    if (interval.isMissed || current?.unit !== unit) current = undefined;
    if (!isIntervalMet(interval)) continue;
    if (!current) {
      current = { unit, length: 0, startDayNumber, endDayNumber };
      streaks.push(current);
    }
    current.length += 1;
    current.endDayNumber = endDayNumber;
  }

  return {
    current,
    ranked: streaks.reverse().sort((a, b) => countStreakDays(b) - countStreakDays(a)),
  };
}

/** From 0 to 100: an exponential moving average of completion over the met and missed intervals. */
export function calculateStrengthPercent(intervals: readonly HabitInterval[]): number {
  let strength = 0;
  for (const interval of intervals) {
    if (!interval.isMissed && !isIntervalMet(interval)) continue;
    strength +=
      (interval.doneCount / interval.requiredCount - strength) * STRENGTH_WEIGHTS[interval.unit];
  }
  return Math.round(strength * 100);
}
