import { getWeekRange } from '@all-one/domain/dates';
import {
  calculateCompletion,
  calculateCompletionPercent,
  countDoneHabitsByDate,
  summarizeHabitsToday,
  type HabitHistory,
} from '@all-one/domain/habits';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  DailyBarChart,
  Figure,
  ProgressBar,
  Row,
  Stat,
  Text,
  useFormatter,
} from '../../ui';
import type { HabitGrid } from './use-habit-grid';

/** `histories` must hold the checks of the current week. */
export function HabitsTodayCard({
  histories,
}: {
  histories: readonly HabitHistory[] | undefined;
}): ReactNode {
  const { formatNumber, formatPercent, today, weekStart } = useFormatter();
  const weekRange = getWeekRange(today, weekStart);
  const day = histories && summarizeHabitsToday(histories, { today, weekStart });
  const week = histories && calculateCompletion(histories, weekRange, { today, weekStart });
  const weekPercent = week ? calculateCompletionPercent(week) : 0;

  return (
    <Card>
      <Row wraps gap="sm" align="flex-end" justify="space-between">
        <Column>
          <Text variant="label" color="textSecondary">
            Today
          </Text>
          <Figure
            value={day ? formatNumber(day.doneCount) : ' '}
            suffix={
              day &&
              (day.requiredCount === 0 ? 'due' : `of ${formatNumber(day.requiredCount)} done`)
            }
          />
        </Column>
        {week && (
          <Stat
            align="flex-end"
            value={`${formatNumber(week.doneCount)} of ${formatNumber(week.requiredCount)}`}
            label="done this week"
          />
        )}
      </Row>
      <Row gap="sm">
        <Text variant="caption" color="textSecondary">
          Week
        </Text>
        <Column fills>
          <ProgressBar progress={weekPercent / 100} />
        </Column>
        <Text variant="caption" weight="semibold" isFigure>
          {week && formatPercent(weekPercent)}
        </Text>
      </Row>
    </Card>
  );
}

export function HabitsChartCard({ grid: { histories, ranges } }: { grid: HabitGrid }): ReactNode {
  const { formatCount, formatPeriod, today } = useFormatter();
  const days = countDoneHabitsByDate(histories, ranges.completionPeriod, today);
  return (
    <Card title="Habits done per day" trailingText={formatPeriod(ranges.completionPeriod)}>
      <DailyBarChart
        accessibilityLabel="Habits done per day"
        days={days.map(({ date, doneCount }) => ({ date, value: doneCount }))}
        formatValue={(count) => formatCount(count, 'habit')}
      />
    </Card>
  );
}
