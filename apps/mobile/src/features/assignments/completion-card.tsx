import { calculateCompletionPercent } from '@all-one/domain/assignments';
import { getWeekRange, isDateInRange } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { Card, Figure, RingSummary, Row, Stat, Text, useFormatter } from '../../ui';
import type { AssignmentOverview } from './use-assignments';

export function CompletionCard({ unfinishedAssignments, counts }: AssignmentOverview): ReactNode {
  const { today, weekStart, formatNumber } = useFormatter();
  const remainingWeek = { startDate: today, endDate: getWeekRange(today, weekStart).endDate };
  const dueThisWeekCount = unfinishedAssignments.filter(({ dueDate }) =>
    isDateInRange(dueDate, remainingWeek),
  ).length;

  return (
    <Card>
      <RingSummary
        icon="clipboard-check"
        accessibilityLabel="Completion rate"
        percent={calculateCompletionPercent(counts)}
      >
        <Text variant="label" color="textSecondary">
          Completed
        </Text>
        <Figure value={formatNumber(counts.done)} suffix={`of ${formatNumber(counts.total)}`} />
        <Row wraps gap="sm" justify="space-between">
          <Stat value={formatNumber(dueThisWeekCount)} label="due this week" />
          <Stat
            value={formatNumber(counts.overdue)}
            label="overdue"
            color={counts.overdue > 0 ? 'error' : 'text'}
          />
        </Row>
      </RingSummary>
    </Card>
  );
}
