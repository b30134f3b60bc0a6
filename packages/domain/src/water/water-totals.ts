import { averagePositiveValues, groupBy, sumBy } from '../arrays';
import {
  listDates,
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
  type DateRange,
  type LocalDate,
} from '../dates';
import { roundNumber } from '../numbers';
import {
  calculateDailyGoalStreak,
  getDailyGoal,
  type DailyGoalHistory,
  type ResolvedProfile,
} from '../profile';
import { getDisplayUnit, toDisplayValue, type DisplayUnit } from '../units';
import type { WaterEntry } from './schemas';

export interface WaterSettings {
  unit: DisplayUnit;
  goalHistory: DailyGoalHistory;
}

/** Volumes are in the display unit. */
export interface WaterDay {
  date: LocalDate;
  volume: number;
  goalVolume: number;
  remainingVolume: number;
  isGoalMet: boolean;
}

export interface WaterSummary {
  totalVolume: number;
  averageVolume: number;
  goalMetDayCount: number;
}

export interface CumulativeVolume {
  minutesSinceDayStart: number;
  volume: number;
}

// Each entry is converted before it is added: 16 fl oz is stored as 473 ml, and 4 × 473 is
// 1 ml short of a 64 fl oz goal.
function sumVolumes(entries: readonly WaterEntry[], unit: DisplayUnit): number {
  const volume = sumBy(entries, (entry) => toDisplayValue(entry.volumeMl, unit));
  return roundNumber(volume, unit.fractionDigitCount);
}

export function calculateWaterDay(
  date: LocalDate,
  entriesOfDate: readonly WaterEntry[],
  { unit, goalHistory }: WaterSettings,
): WaterDay {
  const volume = sumVolumes(entriesOfDate, unit);
  const goalVolume = toDisplayValue(getDailyGoal(goalHistory, date), unit);
  const remainingVolume = roundNumber(Math.max(0, goalVolume - volume), unit.fractionDigitCount);
  return { date, volume, goalVolume, remainingVolume, isGoalMet: volume >= goalVolume };
}

/** Today's goal is the profile's, so this needs no goal history. */
export function calculateWaterToday(
  entries: readonly WaterEntry[],
  today: LocalDate,
  profile: ResolvedProfile,
): WaterDay {
  return calculateWaterDay(
    today,
    entries.filter(({ date }) => date === today),
    {
      unit: getDisplayUnit('volume', profile.units),
      goalHistory: { currentValue: profile.waterGoalMl, changes: [] },
    },
  );
}

export function listWaterDays(
  entries: readonly WaterEntry[],
  range: DateRange,
  settings: WaterSettings,
): WaterDay[] {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return listDates(range).map((date) =>
    calculateWaterDay(date, entriesByDate.get(date) ?? [], settings),
  );
}

/** The average excludes days without an entry, which are missing data and not zero. */
export function summarizeWaterDays(days: readonly WaterDay[]): WaterSummary {
  return {
    totalVolume: sumBy(days, (day) => day.volume),
    averageVolume: averagePositiveValues(days.map((day) => day.volume)) ?? 0,
    goalMetDayCount: days.filter((day) => day.isGoalMet).length,
  };
}

export function calculateWaterStreak(
  entries: readonly WaterEntry[],
  today: LocalDate,
  settings: WaterSettings,
): number {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return calculateDailyGoalStreak(
    (date) => calculateWaterDay(date, entriesByDate.get(date) ?? [], settings).isGoalMet,
    today,
  );
}

/** The running total after each entry of one day, in order of time. */
export function listCumulativeVolumes(
  entriesOfDate: readonly WaterEntry[],
  unit: DisplayUnit,
  dayStartHour: number,
): CumulativeVolume[] {
  function getMinutesSinceDayStart(entry: WaterEntry): number {
    const minuteOfDay = toMinuteOfDay(toLocalTime(new Date(entry.loggedAt)));
    return (minuteOfDay - dayStartHour * 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }

  const sortedEntries = [...entriesOfDate].sort(
    (a, b) => getMinutesSinceDayStart(a) - getMinutesSinceDayStart(b),
  );
  return sortedEntries.map((entry, index) => ({
    minutesSinceDayStart: getMinutesSinceDayStart(entry),
    volume: sumVolumes(sortedEntries.slice(0, index + 1), unit),
  }));
}
