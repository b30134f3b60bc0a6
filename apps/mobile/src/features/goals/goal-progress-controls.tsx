import { calculateGoalPercent, getGoalUnitAmount } from '@all-one/domain/goals';
import type { ReactNode } from 'react';
import { Button, ProgressBar, Row, Tag, Text, useFormatter } from '../../ui';
import { formatGoalValue, SOURCE_LABELS } from './goal-labels';
import { useGoalActions, type StoredGoal } from './use-goal-actions';

const QUICK_STEPS = [1, 5];

interface GoalProgressControlsProps {
  goal: StoredGoal;
  onPressCustomAmount?: () => void;
}

export function GoalProgressControls({
  goal,
  onPressCustomAmount,
}: GoalProgressControlsProps): ReactNode {
  const formatter = useFormatter();
  const { addProgress } = useGoalActions();
  return (
    <>
      <ProgressBar progress={calculateGoalPercent(goal) / 100} />
      <Row wraps gap="sm" justify="flex-end">
        <Text variant="label" weight="regular" color="textSecondary" style={{ flexGrow: 1 }}>
          <Text variant="label" weight="semibold">
            {formatGoalValue(goal, goal.currentValue, formatter)}
          </Text>{' '}
          of {formatGoalValue(goal, goal.targetValue, formatter)}
        </Text>
        {goal.source ? (
          <Tag icon="link-variant" label={SOURCE_LABELS[goal.source]} />
        ) : (
          <Row wraps gap="sm" justify="flex-end" style={{ flexShrink: 1 }}>
            {onPressCustomAmount && (
              <Button
                label="Custom"
                accessibilityLabel={`Custom amount for ${goal.title}`}
                onPress={onPressCustomAmount}
              />
            )}
            {QUICK_STEPS.map((step) => (
              <Button
                key={step}
                label={`+${step}`}
                accessibilityLabel={`+${step} for ${goal.title}`}
                onPress={() => addProgress(goal, step * getGoalUnitAmount(goal))}
              />
            ))}
          </Row>
        )}
      </Row>
    </>
  );
}
