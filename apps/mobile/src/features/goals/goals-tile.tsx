import { calculateGoalPercent, getGoalStatus, getGoalUnitAmount } from '@all-one/domain/goals';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useRecords } from '../../services';
import { ProgressBar, Tile, useFormatter } from '../../ui';
import { useGoalActions } from './use-goal-actions';
import { useResolvedGoals } from './use-linked-goals';

/** Shows the active goal with the nearest deadline. */
export function GoalsTile(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber, formatPercent, today } = useFormatter();
  const { addProgress } = useGoalActions();
  const goals = useResolvedGoals(useRecords('goals', { dateRange: { startDate: today } }));
  const goal = goals?.find((candidate) => getGoalStatus(candidate, today) === 'active');
  const openGoals = (): void => navigation.navigate('Goals');

  if (!goal) {
    return (
      <Tile
        tracker="goals"
        onPress={openGoals}
        summary={goals && { value: formatNumber(0), suffix: 'active', caption: 'Set a goal' }}
        chart={<ProgressBar progress={0} />}
        action={
          goals && {
            label: 'Add',
            accessibilityLabel: 'Add a goal',
            onPress: () => navigation.navigate('GoalForm', {}),
          }
        }
      />
    );
  }

  const percent = calculateGoalPercent(goal);
  return (
    <Tile
      tracker="goals"
      onPress={openGoals}
      summary={{ value: formatPercent(percent), caption: goal.title }}
      chart={<ProgressBar progress={percent / 100} />}
      action={
        goal.source
          ? undefined
          : {
              label: '+1',
              accessibilityLabel: `+1 for ${goal.title}`,
              onPress: () => addProgress(goal, getGoalUnitAmount(goal)),
            }
      }
    />
  );
}
