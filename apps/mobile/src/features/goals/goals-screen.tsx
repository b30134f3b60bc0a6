import { addDays } from '@all-one/domain/dates';
import {
  getGoalStatus,
  GOAL_CATEGORIES,
  summarizeGoals,
  type Goal,
  type GoalCategory,
} from '@all-one/domain/goals';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecords, useToday } from '../../services';
import {
  buildOptions,
  Card,
  Column,
  EmptyState,
  Figure,
  FilterChips,
  IconButton,
  Row,
  Screen,
  SectionedList,
  Stat,
  Text,
  useFormatter,
  type Option,
} from '../../ui';
import { GoalCard } from './goal-card';
import { CATEGORY_LABELS } from './goal-labels';
import { ProgressSheet } from './progress-sheet';
import type { StoredGoal } from './use-goal-actions';
import { useResolvedGoals } from './use-linked-goals';

const FILTER_OPTIONS: Option<GoalCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  ...buildOptions(GOAL_CATEGORIES, CATEGORY_LABELS),
];

function SummaryCard({ goals }: { goals: readonly Goal[] }): ReactNode {
  const { formatNumber, formatPercent, today } = useFormatter();
  const { averagePercent, activeCount, achievedCount } = summarizeGoals(goals, today);
  return (
    <Card>
      <Row wraps gap="sm" align="flex-end" justify="space-between">
        <Column accessible>
          <Text variant="label" color="textSecondary">
            Average progress
          </Text>
          <Figure value={averagePercent === null ? '—' : formatPercent(averagePercent)} />
        </Column>
        <Row gap="xl" style={{ marginLeft: 'auto' }}>
          <Stat value={formatNumber(activeCount)} label="active" align="flex-end" />
          <Stat value={formatNumber(achievedCount)} label="achieved" align="flex-end" />
        </Row>
      </Row>
    </Card>
  );
}

export function GoalsScreen({ navigation }: RouteProps<'Goals'>): ReactNode {
  const today = useToday();
  const [category, setCategory] = useState<GoalCategory>();
  const [sheetGoal, setSheetGoal] = useState<StoredGoal | null>(null);
  const currentGoals = useResolvedGoals(useRecords('goals', { dateRange: { startDate: today } }));
  const storedPastGoals = useRecords('goals', { dateRange: { endDate: addDays(today, -1) } });
  // Past linked goals can need years of records, so they are resolved after the current ones.
  const pastGoals = useResolvedGoals(currentGoals && storedPastGoals);
  const loadedGoals = [...(pastGoals ?? []), ...(currentGoals ?? [])].filter(
    (goal) => !category || goal.category === category,
  );
  const goals = pastGoals || loadedGoals.length > 0 ? loadedGoals : undefined;
  const openForm = (): void => navigation.navigate('GoalForm', { category });

  const sections = goals && [
    { key: 'active', items: goals.filter((goal) => getGoalStatus(goal, today) === 'active') },
    {
      key: 'finished',
      title: 'Finished',
      items: goals.filter((goal) => getGoalStatus(goal, today) !== 'active').reverse(),
    },
  ];

  return (
    <Screen
      title="Goals"
      accent="goals"
      actions={
        <IconButton
          icon="chart-bar"
          accessibilityLabel="Goal history"
          onPress={() => navigation.navigate('GoalHistory')}
        />
      }
      floatingButton={{ label: 'New goal', onPress: openForm }}
    >
      <SectionedList
        header={
          <>
            <FilterChips options={FILTER_OPTIONS} value={category} onChange={setCategory} />
            {goals && goals.length > 0 && <SummaryCard goals={goals} />}
          </>
        }
        layout="cards"
        sections={sections}
        renderItem={(goal) => <GoalCard goal={goal} onPressCustomAmount={setSheetGoal} />}
        emptyState={
          <EmptyState
            icon="flag-variant"
            title={category ? `No ${category} goals yet` : 'No goals yet'}
            message="Set a target and a deadline, then add progress with one tap."
            action={{ label: 'Add', onPress: openForm }}
          />
        }
      />
      {sheetGoal && <ProgressSheet goal={sheetGoal} onClose={() => setSheetGoal(null)} />}
    </Screen>
  );
}
