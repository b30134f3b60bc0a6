import { DEFAULT_VOLUME } from '@all-one/domain/water';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useDisplayUnit, useProfile, useToday } from '../../services';
import { ProgressBar, Tile, useFormatter } from '../../ui';
import { useWaterActions, useWaterDay, useWaterSettings } from './use-water';

export function WaterTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber, formatQuantity } = useFormatter();
  const { logWater } = useWaterActions();
  const unit = useDisplayUnit('volume');
  const defaultVolume = DEFAULT_VOLUME[useProfile().units];
  const day = useWaterDay(useToday(), useWaterSettings());

  return (
    <Tile
      tracker="water"
      onPress={() => navigation.navigate('Water')}
      summary={
        day && {
          value: formatNumber(day.volume, unit.fractionDigitCount),
          suffix: unit.label,
          caption: `of ${formatQuantity(day.goalVolume, unit)}`,
        }
      }
      chart={day && <ProgressBar progress={day.volume / day.goalVolume} />}
      action={{
        label: `+${formatQuantity(defaultVolume, unit)}`,
        accessibilityLabel: `Add ${formatQuantity(defaultVolume, unit)} of water`,
        onPress: () => logWater(defaultVolume),
      }}
    />
  );
}
