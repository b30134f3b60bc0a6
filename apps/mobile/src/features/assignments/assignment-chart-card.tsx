import { groupBy } from '@all-one/domain/arrays';
import {
  ASSIGNMENT_STATUSES,
  calculateCompletionPercent,
  countAssignments,
  isDoneLate,
  type Assignment,
  type AssignmentStatus,
} from '@all-one/domain/assignments';
import { listDates, type Period } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import {
  BarChart,
  Card,
  DailyBarChart,
  Stat,
  StatRow,
  useFormatter,
  type ColorName,
} from '../../ui';
import { STATUS_LABELS } from './status-labels';

const STATUS_COLORS: Record<AssignmentStatus, ColorName> = {
  pending: 'accentMuted',
  done: 'accent',
  overdue: 'error',
};

interface AssignmentChartCardProps {
  period: Period;
  /** The assignments due in `period`. */
  assignments: readonly Assignment[];
}

export function AssignmentChartCard({ period, assignments }: AssignmentChartCardProps): ReactNode {
  const { today, formatNumber, formatPercent } = useFormatter();
  const counts = countAssignments(assignments, today);
  const completionPercent = calculateCompletionPercent(counts);
  if (completionPercent === null) return null;
  const assignmentsByDueDate = groupBy(assignments, ({ dueDate }) => dueDate);

  return (
    <Card title="Assignments due">
      <StatRow>
        <Stat value={formatPercent(completionPercent)} label="completed" />
        <Stat
          value={`${formatNumber(counts.done)} of ${formatNumber(counts.total)}`}
          label="done"
        />
        <Stat value={formatNumber(assignments.filter(isDoneLate).length)} label="done late" />
      </StatRow>
      {period.unit === 'day' ? (
        <BarChart
          accessibilityLabel="Assignments by status"
          bars={ASSIGNMENT_STATUSES.map((status) => ({
            value: counts[status],
            color: STATUS_COLORS[status],
            axisLabel: STATUS_LABELS[status],
            description: `${STATUS_LABELS[status]}: ${formatNumber(counts[status])}`,
          }))}
        />
      ) : (
        <DailyBarChart
          accessibilityLabel="Assignments due per day"
          days={listDates(period).map((date) => ({
            date,
            value: assignmentsByDueDate.get(date)?.length ?? 0,
          }))}
          formatValue={(count) => `${formatNumber(count)} due`}
        />
      )}
    </Card>
  );
}
