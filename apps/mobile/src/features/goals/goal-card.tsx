import { calculateGoalPercent, getGoalStatus } from '@all-one/domain/goals';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import {
  Card,
  Column,
  Figure,
  IconBadge,
  Row,
  spacing,
  Tag,
  Text,
  Touchable,
  useFormatter,
} from '../../ui';
import { CATEGORY_ICONS, CATEGORY_LABELS, describeGoalStatus } from './goal-labels';
import { GoalProgressControls } from './goal-progress-controls';
import type { StoredGoal } from './use-goal-actions';

interface GoalCardProps {
  goal: StoredGoal;
  onPressCustomAmount: (goal: StoredGoal) => void;
}

export const GoalCard = memo(function GoalCard({
  goal,
  onPressCustomAmount,
}: GoalCardProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const isAchieved = getGoalStatus(goal, formatter.today) === 'achieved';
  const percentText = formatter.formatPercent(calculateGoalPercent(goal));
  const statusText = describeGoalStatus(goal, formatter);

  return (
    <Card>
      <Touchable
        accessibilityLabel={`${goal.title}, ${percentText}, ${statusText}`}
        hitSlop={spacing.md}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      >
        <Row gap="md">
          <IconBadge name={CATEGORY_ICONS[goal.category]} />
          <Column fills>
            <Text weight="semibold">{goal.title}</Text>
            <Text variant="caption" color="textSecondary">
              {CATEGORY_LABELS[goal.category]} · {statusText}
            </Text>
          </Column>
          {isAchieved ? (
            <Tag icon="check-bold" label={percentText} />
          ) : (
            <Figure variant="title" value={percentText} />
          )}
        </Row>
      </Touchable>
      {!isAchieved && (
        <GoalProgressControls
          goal={goal}
          onPressCustomAmount={goal.unit === 'money' ? () => onPressCustomAmount(goal) : undefined}
        />
      )}
    </Card>
  );
});
