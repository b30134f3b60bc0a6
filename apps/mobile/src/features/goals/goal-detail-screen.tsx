import { calculateGoalPercent, listGoalUpdates, resolveLinkedGoal } from '@all-one/domain/goals';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useCloseWhenDeleted } from '../../navigation/use-close-when-deleted';
import { useRecord, useRecords } from '../../services';
import {
  Card,
  Column,
  EmptyState,
  Figure,
  IconBadge,
  IconButton,
  ListRow,
  Row,
  Screen,
  SectionedList,
  Text,
  useFormatter,
} from '../../ui';
import { CATEGORY_ICONS, describeGoalStatus, formatGoalChange } from './goal-labels';
import { GoalPaceCard } from './goal-pace-card';
import { GoalProgressControls } from './goal-progress-controls';
import { ProgressSheet } from './progress-sheet';
import { useLinkedDays } from './use-linked-goals';

export function GoalDetailScreen({ navigation, route }: RouteProps<'GoalDetail'>): ReactNode {
  const { goalId } = route.params;
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const storedGoal = useRecord('goals', goalId);
  const entries = useRecords('goalEntries', { parentIds: [goalId] });
  const days = useLinkedDays(storedGoal ? [storedGoal] : []);
  useCloseWhenDeleted(storedGoal);
  if (!storedGoal || !entries || !days) return <Screen title={storedGoal?.title ?? ''} />;

  const goal = resolveLinkedGoal(storedGoal, days);
  const updates = listGoalUpdates([goal], entries, days);

  return (
    <Screen
      title={goal.title}
      accent="goals"
      actions={
        <IconButton
          icon="pencil-outline"
          accessibilityLabel="Edit goal"
          onPress={() => navigation.navigate('GoalForm', { goal })}
        />
      }
    >
      <SectionedList
        header={
          <>
            <Card>
              <Row justify="space-between">
                <Column fills accessible>
                  <Text variant="label" color="textSecondary">
                    {describeGoalStatus(goal, formatter)}
                  </Text>
                  <Figure value={formatter.formatPercent(calculateGoalPercent(goal))} />
                </Column>
                <IconBadge name={CATEGORY_ICONS[goal.category]} size={56} />
              </Row>
              <GoalProgressControls goal={goal} onPressCustomAmount={() => setIsSheetOpen(true)} />
            </Card>
            <GoalPaceCard goal={goal} entries={updates} />
          </>
        }
        sections={[{ key: 'history', title: 'History', items: updates }]}
        renderItem={(entry) => (
          <ListRow
            title={formatGoalChange(goal, entry.amount, formatter)}
            value={formatter.formatRelativeDate(entry.date)}
          />
        )}
        emptyState={
          <EmptyState
            icon="flag-variant"
            title="No progress yet"
            message={
              goal.source
                ? 'Keep logging in the linked tracker, and this goal counts by itself.'
                : 'Tap +1 or +5 above when you get closer.'
            }
          />
        }
      />
      {isSheetOpen && <ProgressSheet goal={goal} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
