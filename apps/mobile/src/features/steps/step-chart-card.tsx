import { summarizeStepTotals, type StepTotal } from '@all-one/domain/steps';
import type { ReactNode } from 'react';
import { Card, DailyBarChart, Stat, StatRow, useFormatter } from '../../ui';

export function StepChartCard({ totals }: { totals: readonly StepTotal[] }): ReactNode {
  const { formatNumber, formatCount } = useFormatter();
  const { totalStepCount, averageStepCount, goalMetDayCount } = summarizeStepTotals(totals);
  if (totalStepCount === 0) return null;

  return (
    <Card>
      <StatRow>
        <Stat value={formatNumber(averageStepCount)} label="daily average" />
        <Stat value={formatNumber(totalStepCount)} label="total steps" />
        <Stat
          value={`${formatNumber(goalMetDayCount)} of ${formatNumber(totals.length)}`}
          label="days at goal"
        />
      </StatRow>
      <DailyBarChart
        accessibilityLabel="Steps per day"
        days={totals.map(({ date, stepCount, goalStepCount }) => ({
          date,
          value: stepCount,
          goalValue: goalStepCount,
        }))}
        formatValue={(stepCount) => formatCount(stepCount, 'step')}
      />
    </Card>
  );
}
