import {
  DAILY_SCHEDULE,
  HABIT_AMOUNT_FRACTION_DIGIT_COUNT,
  HABIT_AMOUNT_RANGE,
  type HabitRules,
  type HabitSchedule,
  type HabitTarget,
} from '@all-one/domain/habits';
import { clampNumber, parseNumber, pluralizeNoun, roundNumber } from '@all-one/domain/numbers';
import { RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';

const MAX_UNIT_LENGTH = 20;

const TIMES_PER_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((count) => ({
  value: String(count),
  label: count === 7 ? 'Every day' : `${count} ${pluralizeNoun(count, 'time')} a week`,
}));

/** One row of Habits.csv. */
export interface LoopHabit {
  id: string;
  name: string;
  isNumeric: boolean;
  getCell: (...columnNames: string[]) => string;
}

function readNumber({ getCell }: LoopHabit, ...columnNames: string[]): number | undefined {
  const text = getCell(...columnNames);
  if (!text) return undefined;
  const value = parseNumber(text, 'en-US');
  if (value === null || value < 0 || value > HABIT_AMOUNT_RANGE.max)
    throw new RowError(`“${text}” isn’t a frequency or target`);
  return value;
}

function readIntervalDays(habit: LoopHabit): number {
  return readNumber(habit, 'FrequencyDenominator', 'Interval') || 1;
}

function resolveSchedule(habit: LoopHabit, builder: PreviewBuilder): HabitSchedule {
  const count = readNumber(habit, 'FrequencyNumerator', 'NumRepetitions') ?? 1;
  const intervalDays = readIntervalDays(habit);
  const exactTimesPerWeek = (count * 7) / intervalDays;
  // Rounded down, so that a week that met the goal in Loop also meets it here.
  let timesPerWeek = clampNumber(Math.floor(exactTimesPerWeek), 1, 7);
  if (timesPerWeek !== exactTimesPerWeek) {
    const answer = builder.askQuestion({
      id: `schedule:${habit.id}`,
      kind: 'choice',
      prompt: `“${habit.name}” is due ${count} ${pluralizeNoun(count, 'time')} in ${intervalDays} days. How often here?`,
      options: TIMES_PER_WEEK_OPTIONS,
      suggestedAnswer: String(timesPerWeek),
    });
    timesPerWeek = Number(answer);
  }
  return timesPerWeek === 7 ? DAILY_SCHEDULE : { ...DAILY_SCHEDULE, timesPerWeek };
}

/** Loop's target applies to the habit's whole interval, and a `HabitTarget` to a day. */
function resolveDailyAmount(habit: LoopHabit, builder: PreviewBuilder): number {
  const amount = readNumber(habit, 'Target Value');
  if (amount === undefined) {
    builder.warnings.add(`The file has no target for “${habit.name}”, so it starts at 1 a day.`);
    return 1;
  }
  const intervalDays = readIntervalDays(habit);
  const dailyAmount = roundNumber(amount / intervalDays, HABIT_AMOUNT_FRACTION_DIGIT_COUNT);
  if (intervalDays === 1 || amount === 0) return dailyAmount;
  const answer = builder.askQuestion({
    id: `target:${habit.id}`,
    kind: 'choice',
    prompt: `“${habit.name}” has a target of ${amount} in ${intervalDays} days. What is it for one day?`,
    options: [dailyAmount, amount].map((value) => ({
      value: String(value),
      label: `${value} a day`,
    })),
    suggestedAnswer: String(dailyAmount),
  });
  return Number(answer);
}

export function resolveHabitRules(habit: LoopHabit, builder: PreviewBuilder): HabitRules {
  if (!habit.isNumeric) return { schedule: resolveSchedule(habit, builder) };
  const target: HabitTarget = {
    comparison: /^(AT_MOST|1)$/i.test(habit.getCell('Target Type')) ? 'atMost' : 'atLeast',
    amount: resolveDailyAmount(habit, builder),
    unit: builder.truncateText(habit.getCell('Unit'), MAX_UNIT_LENGTH) || undefined,
  };
  return { schedule: DAILY_SCHEDULE, target };
}
