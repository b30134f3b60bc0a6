import { countDaysInRange, type LocalDate } from '@all-one/domain/dates';
import {
  calculateGoalPace,
  getGoalRange,
  getGoalStatus,
  getGoalUnitAmount,
  listGoalValues,
  type DatedAmount,
} from '@all-one/domain/goals';
import { clampNumber } from '@all-one/domain/numbers';
import type { ReactNode } from 'react';
import { Card, LineChart, Stat, StatRow, Text, useFormatter } from '../../ui';
import { formatGoalValue } from './goal-labels';
import type { StoredGoal } from './use-goal-actions';

function PaceStats({ goal }: { goal: StoredGoal }): ReactNode {
  const formatter = useFormatter();
  const { status, gapAmount, remainingAmount, weeklyAmount } = calculateGoalPace(
    goal,
    formatter.today,
  );
  return (
    <StatRow>
      <Stat
        value={
          status === 'on_track'
            ? 'On track'
            : `${formatGoalValue(goal, gapAmount, formatter)} ${status}`
        }
        label="against a steady pace"
      />
      <Stat
        value={formatGoalValue(goal, weeklyAmount ?? remainingAmount, formatter)}
        label={weeklyAmount === null ? 'still needed' : 'a week still needed'}
      />
    </StatRow>
  );
}

export function GoalPaceCard({
  goal,
  entries,
}: {
  goal: StoredGoal;
  entries: readonly DatedAmount[];
}): ReactNode {
  const formatter = useFormatter();
  const { startDate, endDate } = getGoalRange(goal);
  const unitAmount = getGoalUnitAmount(goal);
  const isActive = getGoalStatus(goal, formatter.today) === 'active';
  const formatValue = (value: number): string => formatGoalValue(goal, value, formatter);
  const getEndOfDayPosition = (date: LocalDate): number =>
    clampNumber(
      countDaysInRange({ startDate, endDate: date }) / countDaysInRange({ startDate, endDate }),
      0,
      1,
    );

  const startPoint = {
    position: 0,
    value: goal.startValue / unitAmount,
    description: `Start: ${formatValue(goal.startValue)}`,
  };
  const values = [
    ...listGoalValues(goal, entries),
    ...(isActive ? [{ date: formatter.today, value: goal.currentValue }] : []),
  ];
  const points = values.map(({ date, value }) => ({
    position: getEndOfDayPosition(date),
    value: value / unitAmount,
    description: `${formatter.formatRelativeDate(date)}: ${formatValue(value)}`,
  }));

  return (
    <Card>
      {isActive && <PaceStats goal={goal} />}
      <LineChart
        accessibilityLabel={`Progress from ${formatValue(goal.startValue)} to ${formatValue(goal.currentValue)}, toward ${formatValue(goal.targetValue)}`}
        points={[startPoint, ...points]}
        goalPoints={[startPoint, { position: 1, value: goal.targetValue / unitAmount }]}
        xLabels={[
          { position: 0.05, text: formatter.formatDate(startDate, 'dayMonth') },
          { position: 0.93, text: formatter.formatDate(endDate, 'dayMonth') },
        ]}
      />
      <Text variant="caption" color="textSecondary">
        The dashed line is a steady pace to the deadline.
      </Text>
    </Card>
  );
}
