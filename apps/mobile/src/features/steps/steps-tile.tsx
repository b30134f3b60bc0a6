import { getTrailingRange } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { Sparkline, Tile, useFormatter } from '../../ui';
import { useCalendarToday } from './use-calendar-today';
import { useSensorState, useStepTotals } from './use-steps';

export function StepsTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber, formatCount } = useFormatter();
  const permission = useSensorState('permission');
  const totals = useStepTotals(getTrailingRange(useCalendarToday(), 7));
  const todayTotal = totals?.at(-1);
  const needsPermission =
    todayTotal?.stepCount === 0 && (permission === 'undetermined' || permission === 'denied');
  const openSteps = (): void => navigation.navigate('Steps');

  return (
    <Tile
      tracker="steps"
      onPress={openSteps}
      summary={
        todayTotal && {
          value: formatNumber(todayTotal.stepCount),
          caption: `of ${formatCount(todayTotal.goalStepCount, 'step')}`,
        }
      }
      chart={totals && <Sparkline values={totals.map((total) => total.stepCount)} />}
      action={
        needsPermission
          ? { label: 'Set up', accessibilityLabel: 'Set up step counting', onPress: openSteps }
          : undefined
      }
    />
  );
}
