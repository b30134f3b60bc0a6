import type { LocalDate } from '@all-one/domain/dates';
import { calculateProgressPercent } from '@all-one/domain/numbers';
import { calculateWaterStreak, type WaterSettings } from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { useToday, useTrailingStreak } from '../../services';
import { Card, Figure, RingSummary, Stat, StatRow, Text, useFormatter } from '../../ui';
import { CustomVolumeField } from './custom-volume-field';
import { QuickVolumeButtons } from './quick-volume-buttons';
import { useWaterActions, useWaterDay } from './use-water';

export function WaterDayCard({
  date,
  settings,
}: {
  date: LocalDate;
  settings: WaterSettings;
}): ReactNode {
  const { formatNumber, formatRelativeDate } = useFormatter();
  const { logWater } = useWaterActions();
  const today = useToday();
  const day = useWaterDay(date, settings);
  const streak = useTrailingStreak('waterEntries', today, (entries) =>
    calculateWaterStreak(entries, today, settings),
  );
  const { unit } = settings;
  const formatVolume = (volume: number | undefined): string =>
    volume === undefined ? ' ' : formatNumber(volume, unit.fractionDigitCount);

  return (
    <Card>
      <RingSummary
        icon="water"
        accessibilityLabel="Water goal progress"
        percent={day && calculateProgressPercent(day.volume, day.goalVolume)}
      >
        <Text variant="label" color="textSecondary">
          {formatRelativeDate(date)}
          {date === today && streak ? ` · ${formatNumber(streak)}-day streak` : ''}
        </Text>
        <Figure value={formatVolume(day?.volume)} suffix={unit.label} />
        <StatRow>
          <Stat value={formatVolume(day?.remainingVolume)} label={`${unit.label} to go`} />
          <Stat value={formatVolume(day?.goalVolume)} label={`${unit.label} goal`} />
        </StatRow>
      </RingSummary>
      <QuickVolumeButtons onLog={(volume) => logWater(volume, date)} />
      <CustomVolumeField onLog={(volume) => logWater(volume, date)} />
    </Card>
  );
}
