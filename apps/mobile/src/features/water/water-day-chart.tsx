import { fromMinuteOfDay, MINUTES_PER_DAY, type LocalDate } from '@all-one/domain/dates';
import {
  calculateWaterDay,
  listCumulativeVolumes,
  type WaterEntry,
  type WaterSettings,
} from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { useProfile } from '../../services';
import { LineChart, useFormatter } from '../../ui';

const LABEL_MINUTES_SINCE_DAY_START = [4 * 60, 12 * 60, 20 * 60];

interface WaterDayChartProps {
  date: LocalDate;
  entries: readonly WaterEntry[];
  settings: WaterSettings;
}

export function WaterDayChart({ date, entries, settings }: WaterDayChartProps): ReactNode {
  const { formatQuantity, formatTime } = useFormatter();
  const { dayStartHour } = useProfile();
  const { unit } = settings;
  const { volume: totalVolume, goalVolume } = calculateWaterDay(date, entries, settings);
  const cumulativeVolumes = [
    { minutesSinceDayStart: 0, volume: 0 },
    ...listCumulativeVolumes(entries, unit, dayStartHour),
  ];
  const formatMinutes = (minutesSinceDayStart: number): string =>
    formatTime(fromMinuteOfDay(dayStartHour * 60 + minutesSinceDayStart));

  return (
    <LineChart
      accessibilityLabel={`Water through the day, reaching ${formatQuantity(totalVolume, unit)} of ${formatQuantity(goalVolume, unit)}`}
      points={cumulativeVolumes.map(({ minutesSinceDayStart, volume }) => ({
        position: minutesSinceDayStart / MINUTES_PER_DAY,
        value: volume,
        description: `${formatQuantity(volume, unit)} by ${formatMinutes(minutesSinceDayStart)}`,
      }))}
      goalPoints={[0, 1].map((position) => ({ position, value: goalVolume }))}
      xLabels={LABEL_MINUTES_SINCE_DAY_START.map((minutes) => ({
        position: minutes / MINUTES_PER_DAY,
        text: formatMinutes(minutes),
      }))}
    />
  );
}
