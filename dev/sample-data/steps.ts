import { getWeekday } from '@all-one/domain/dates';
import { clampNumber } from '@all-one/domain/numbers';
import { buildStepDayId, type StepDay } from '@all-one/domain/steps';
import { buildSetWrite, type Write } from '@all-one/sync/store';
import type { SampleContext } from './sample-context';

/** The preview has the same id, so that its sensor continues today's sample count. */
export const SAMPLE_DEVICE_ID = 'sample-phone';

/** By weekday, from Sunday. */
const MEAN_STEP_COUNTS = [6800, 8900, 8300, 9100, 8400, 9000, 10_400];
const FIRST_ACTIVE_HOUR = 6;
const ACTIVE_HOUR_COUNT = 18;

/** 1 record a day. */
export function generateStepHistory({ now, today, dates, random }: SampleContext): Write[] {
  const elapsedFraction = clampNumber(
    (now.getHours() - FIRST_ACTIVE_HOUR) / ACTIVE_HOUR_COUNT,
    0.02,
    1,
  );
  return dates.map((date) => {
    const fullDayCount =
      (MEAN_STEP_COUNTS[getWeekday(date)] ?? 0) +
      random.nextInteger(-2200, 2200) +
      random.nextInteger(-1500, 1500);
    const stepDay: StepDay = {
      date,
      deviceId: SAMPLE_DEVICE_ID,
      source: 'sensor',
      stepCount: Math.round(fullDayCount * (date === today ? elapsedFraction : 1)),
    };
    return buildSetWrite('stepDays', buildStepDayId(stepDay), stepDay);
  });
}
