import {
  calculateAttendancePercent,
  isBelowTarget,
  type AttendancePeriodSummary,
} from '@all-one/domain/attendance';
import type { ReactNode } from 'react';
import { BarChart, Card, DailyBarChart, Stat, StatRow, useFormatter } from '../../ui';
import {
  formatAttendancePercent,
  formatAttendanceRatio,
  formatClassCount,
} from './attendance-text';

const PERCENT_TICKS = [0, 50, 100];
/** The characters that fit along the x axis of a narrow phone. */
const AXIS_CHARACTER_COUNT = 28;

function truncateName(name: string, maxLength: number): string {
  const characters = Array.from(name);
  return characters.length <= maxLength ? name : `${characters.slice(0, maxLength - 1).join('')}…`;
}

export function AttendanceCharts({ summary }: { summary: AttendancePeriodSummary }): ReactNode {
  const formatter = useFormatter();
  const { presentCount, totalCount } = summary.counts;
  if (totalCount === 0) return null;
  const axisLabelLength = Math.ceil(AXIS_CHARACTER_COUNT / summary.subjects.length);

  return (
    <>
      <Card title="Classes attended">
        <StatRow>
          <Stat value={formatAttendancePercent(summary.counts, formatter)} label="attendance" />
          <Stat value={formatter.formatNumber(presentCount)} label="attended" />
          <Stat value={formatter.formatNumber(totalCount - presentCount)} label="missed" />
        </StatRow>
        {summary.days.length > 1 && (
          <DailyBarChart
            accessibilityLabel="Classes attended per day"
            days={summary.days.map(({ date, counts }) => ({ date, value: counts.presentCount }))}
            formatValue={(classCount) => `${formatClassCount(classCount, formatter)} attended`}
          />
        )}
      </Card>
      <Card title="By subject" trailingText="Dashed line: required">
        <BarChart
          accessibilityLabel="Attendance per subject"
          yTicks={PERCENT_TICKS}
          formatTick={formatter.formatPercent}
          bars={summary.subjects.map(({ subject, counts }) => ({
            value: calculateAttendancePercent(counts) ?? 0,
            goalValue: subject.requiredPercent,
            color: isBelowTarget(counts, subject.requiredPercent) ? 'error' : 'accent',
            axisLabel: truncateName(subject.name, axisLabelLength),
            description: `${subject.name}: ${formatAttendanceRatio(counts, formatter)}`,
          }))}
        />
      </Card>
    </>
  );
}
