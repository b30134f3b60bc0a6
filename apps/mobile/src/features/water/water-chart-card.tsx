import type { Period } from '@all-one/domain/dates';
import {
  listWaterDays,
  summarizeWaterDays,
  type WaterEntry,
  type WaterSettings,
} from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { useToday } from '../../services';
import { Card, DailyBarChart, Stat, StatRow, useFormatter } from '../../ui';
import { WaterDayChart } from './water-day-chart';

interface WaterChartCardProps {
  period: Period;
  entries: readonly WaterEntry[];
  settings: WaterSettings;
}

export function WaterChartCard({ period, entries, settings }: WaterChartCardProps): ReactNode {
  const { formatQuantity, formatCount } = useFormatter();
  const today = useToday();
  if (entries.length === 0) return null;

  if (period.unit === 'day') {
    return (
      <Card title="Through the day" trailingText={formatCount(entries.length, 'drink')}>
        <WaterDayChart
          key={period.startDate}
          date={period.startDate}
          entries={entries}
          settings={settings}
        />
      </Card>
    );
  }

  const days = listWaterDays(entries, period, settings);
  const { totalVolume, averageVolume, goalMetDayCount } = summarizeWaterDays(days);
  const elapsedDayCount = days.filter((day) => day.date <= today).length;
  const formatVolume = (volume: number): string => formatQuantity(volume, settings.unit);
  return (
    <Card>
      <StatRow>
        <Stat value={formatVolume(averageVolume)} label="per logged day" />
        <Stat value={formatVolume(totalVolume)} label="total" />
        <Stat value={`${goalMetDayCount} of ${elapsedDayCount}`} label="days at goal" />
      </StatRow>
      <DailyBarChart
        accessibilityLabel="Water per day"
        days={days.map(({ date, volume, goalVolume }) => ({
          date,
          value: volume,
          goalValue: goalVolume,
        }))}
        formatValue={formatVolume}
      />
    </Card>
  );
}
