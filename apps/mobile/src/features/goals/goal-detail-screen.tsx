import { calculateGoalPercent } from '@all-one/domain/goals';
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

export function GoalDetailScreen({ navigation, route }: RouteProps<'GoalDetail'>): ReactNode {
  const { goalId } = route.params;
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goal = useRecord('goals', goalId);
  const entries = useRecords('goalEntries', { parentIds: [goalId], order: 'descending' });
  useCloseWhenDeleted(goal);
  if (!goal || !entries) return <Screen title="" />;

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
            <GoalPaceCard goal={goal} entries={entries} />
          </>
        }
        sections={[{ key: 'history', title: 'History', items: entries }]}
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
            message="Tap +1 or +5 above when you get closer."
          />
        }
      />
      {isSheetOpen && <ProgressSheet goal={goal} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
