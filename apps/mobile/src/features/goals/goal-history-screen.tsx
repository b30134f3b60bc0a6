import { groupBy, sumBy } from '@all-one/domain/arrays';
import { listDates } from '@all-one/domain/dates';
import { calculatePercentGain, listGoalUpdates } from '@all-one/domain/goals';
import { pluralizeNoun } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecords } from '../../services';
import {
  buildDateSections,
  Card,
  Column,
  DailyBarChart,
  EmptyState,
  IconBadge,
  ListRow,
  PeriodSelector,
  ProgressBar,
  Row,
  Screen,
  SectionedList,
  Stat,
  StatRow,
  Text,
  useFormatter,
  usePeriod,
} from '../../ui';
import { CATEGORY_ICONS, formatGoalChange } from './goal-labels';
import type { StoredGoal } from './use-goal-actions';
import { useLinkedDays } from './use-linked-goals';

function GoalGainRow({ goal, amount }: { goal: StoredGoal; amount: number }): ReactNode {
  const formatter = useFormatter();
  const percentGain = calculatePercentGain(goal, amount);
  return (
    <Column gap="xs" accessible>
      <Row wraps justify="space-between">
        <Text variant="label">{goal.title}</Text>
        <Text variant="caption" color="textSecondary">
          {formatGoalChange(goal, amount, formatter)} ·{' '}
          {formatter.formatPercent(Math.abs(percentGain))} of the goal
        </Text>
      </Row>
      <ProgressBar progress={percentGain / 100} />
    </Column>
  );
}

export function GoalHistoryScreen({ navigation }: RouteProps<'GoalHistory'>): ReactNode {
  const formatter = useFormatter();
  const periodControl = usePeriod('week');
  const { period } = periodControl;
  const goals = useRecords('goals');
  const storedEntries = useRecords('goalEntries', { dateRange: period });
  const linkedDays = useLinkedDays(goals, period);
  const isLoaded = goals && storedEntries && linkedDays;
  const entries = isLoaded ? listGoalUpdates(goals, storedEntries, linkedDays) : [];
  const entriesByGoal = groupBy(entries, (entry) => entry.goal);
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  const days = listDates(period).map((date) => ({
    date,
    value: sumBy(entriesByDate.get(date) ?? [], ({ goal, amount }) =>
      calculatePercentGain(goal, amount),
    ),
  }));

  return (
    <Screen title="Goal history" accent="goals">
      <SectionedList
        header={
          <>
            <PeriodSelector control={periodControl} />
            {entries.length > 0 && (
              <Card>
                <StatRow>
                  <Stat
                    value={formatter.formatNumber(entries.length)}
                    label={pluralizeNoun(entries.length, 'update')}
                  />
                  <Stat
                    value={formatter.formatNumber(entriesByGoal.size)}
                    label={`${pluralizeNoun(entriesByGoal.size, 'goal')} worked on`}
                  />
                  <Stat
                    value={formatter.formatNumber(entriesByDate.size)}
                    label={pluralizeNoun(entriesByDate.size, 'active day')}
                  />
                </StatRow>
                {period.unit !== 'day' && (
                  <DailyBarChart
                    accessibilityLabel="Progress per day, over all goals"
                    days={days}
                    formatValue={formatter.formatPercent}
                    formatTick={formatter.formatPercent}
                  />
                )}
                {Array.from(entriesByGoal, ([goal, goalEntries]) => (
                  <GoalGainRow
                    key={goal.id}
                    goal={goal}
                    amount={sumBy(goalEntries, (entry) => entry.amount)}
                  />
                ))}
              </Card>
            )}
          </>
        }
        sections={isLoaded && buildDateSections(entries, formatter)}
        renderItem={({ goal, amount }) => (
          <ListRow
            leading={<IconBadge name={CATEGORY_ICONS[goal.category]} size={32} />}
            title={goal.title}
            value={formatGoalChange(goal, amount, formatter)}
            valueColor="text"
            onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="flag-variant"
            title="No progress in this period"
            message="Tap +1 or +5 on a goal, and it will appear here."
          />
        }
      />
    </Screen>
  );
}
