import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { Sparkline, Tile, useFormatter } from '../../ui';
import { useStartWorkout } from './use-start-workout';
import { useWeekOverview } from './use-workouts';

export function WorkoutsTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const { openWorkout, startEmptyWorkout } = useStartWorkout();
  const overview = useWeekOverview();
  const activeWorkout = overview?.activeWorkout;

  return (
    <Tile
      tracker="workouts"
      onPress={() => navigation.navigate('Workouts')}
      summary={
        overview && {
          value: formatNumber(overview.doneWorkoutCount),
          suffix: 'this week',
          caption: overview.caption,
        }
      }
      chart={overview && <Sparkline values={overview.dailySetCounts} />}
      action={
        activeWorkout
          ? {
              label: 'Open',
              accessibilityLabel: 'Open the workout in progress',
              onPress: () => openWorkout(activeWorkout),
            }
          : { label: 'Start', accessibilityLabel: 'Start a workout', onPress: startEmptyWorkout }
      }
    />
  );
}
