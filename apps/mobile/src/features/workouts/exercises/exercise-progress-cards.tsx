import { countDaysBetween } from '@all-one/domain/dates';
import {
  findPersonalRecords,
  formatDuration,
  listBestValues,
  RECORD_METRICS,
  type Exercise,
  type RecordMetric,
} from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { Card, Column, LineChart, Stat, StatRow, Text, useFormatter } from '../../../ui';
import { RECORD_LABELS } from '../labels';
import { useWorkoutFormatter } from '../use-workout-formatter';

const MAX_POINT_COUNT = 60;
/** A chart of more days than this is labelled by month and year. */
const MAX_DAY_LABEL_SPAN = 90;
/** The fraction of the plot's width before the first point and after the last, which their labels need. */
const PLOT_MARGIN = 0.08;

function ProgressChartCard({
  history,
  metric,
}: {
  history: readonly Exercise[];
  metric: RecordMetric;
}): ReactNode {
  const { formatDate, formatRelativeDate } = useFormatter();
  const { formatMetric, toDisplayMetric } = useWorkoutFormatter();
  const bestValues = listBestValues(history, metric).slice(-MAX_POINT_COUNT);
  const startDate = bestValues[0]?.date;
  const endDate = bestValues.at(-1)?.date;
  if (!startDate || !endDate || startDate === endDate) return null;

  const labelStyle =
    countDaysBetween(startDate, endDate) > MAX_DAY_LABEL_SPAN ? 'monthYear' : 'dayMonth';
  const getPosition = (date: string): number =>
    PLOT_MARGIN +
    ((1 - 2 * PLOT_MARGIN) * countDaysBetween(startDate, date)) /
      countDaysBetween(startDate, endDate);
  const points = bestValues.map(({ date, value }) => ({
    position: getPosition(date),
    value: toDisplayMetric(value, metric),
    description: `${formatRelativeDate(date)}: ${formatMetric(value, metric)}`,
  }));

  return (
    <Card title="Progress" trailingText={RECORD_LABELS[metric]}>
      <LineChart
        accessibilityLabel={`Progress in ${RECORD_LABELS[metric]}, from ${points[0]?.description} to ${points.at(-1)?.description}`}
        curve="linear"
        points={points}
        xLabels={[startDate, endDate].map((date) => ({
          position: getPosition(date),
          text: formatDate(date, labelStyle),
        }))}
        formatTick={metric === 'durationSeconds' ? formatDuration : undefined}
      />
    </Card>
  );
}

/** `history` is the exercise's whole history, newest first. */
export function ExerciseProgressCards({ history }: { history: readonly Exercise[] }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const { formatMetric } = useWorkoutFormatter();
  const records = findPersonalRecords(history);
  const chartMetric = records.oneRepMaxKg
    ? 'oneRepMaxKg'
    : RECORD_METRICS.find((metric) => records[metric]);
  if (!chartMetric) return null;

  return (
    <>
      <Card title="Personal records">
        <StatRow>
          {RECORD_METRICS.map(
            (metric) =>
              records[metric] && (
                <Column key={metric}>
                  <Stat
                    color="accent"
                    value={formatMetric(records[metric].value, metric)}
                    label={RECORD_LABELS[metric]}
                  />
                  <Text variant="caption" color="textSecondary">
                    {formatRelativeDate(records[metric].date)}
                  </Text>
                </Column>
              ),
          )}
        </StatRow>
      </Card>
      <ProgressChartCard history={history} metric={chartMetric} />
    </>
  );
}
