import { calculateGoalPercent, getGoalStatus } from '@all-one/domain/goals';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import {
  Card,
  Figure,
  IconBadge,
  Row,
  spacing,
  Tag,
  TitleRow,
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
          <TitleRow
            title={goal.title}
            caption={`${CATEGORY_LABELS[goal.category]} · ${statusText}`}
          >
            {isAchieved ? (
              <Tag icon="check-bold" label={percentText} />
            ) : (
              <Figure variant="title" value={percentText} />
            )}
          </TitleRow>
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
