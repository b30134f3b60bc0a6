import { formatNumber } from '@all-one/domain/numbers';
import { getDisplayUnit, toStoredValue } from '@all-one/domain/units';
import { DEFAULT_VOLUME } from '@all-one/domain/water';
import type { TaskContext } from './task-context';

/** `volume` is in the display unit. */
export function formatVolume(volume: number, { profile, locale }: TaskContext): string {
  const { fractionDigitCount, label } = getDisplayUnit('volume', profile.units);
  return `${formatNumber(volume, locale, fractionDigitCount)} ${label}`;
}

/** What the water button of a notification or the widget adds. */
export function getDefaultDrink(context: TaskContext): { volumeMl: number; label: string } {
  const { units } = context.profile;
  const volume = DEFAULT_VOLUME[units];
  return {
    volumeMl: toStoredValue(volume, getDisplayUnit('volume', units)),
    label: `+${formatVolume(volume, context)}`,
  };
}
