import { sumBy } from '@all-one/domain/arrays';
import {
  calculateVolumeKg,
  countCompletedSets,
  getDurationMinutes,
  type Workout,
} from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { Card, Figure, SegmentedProgressBar, StatRow, Text, useFormatter } from '../../../ui';
import { useWorkoutFormatter } from '../use-workout-formatter';

export function SessionSummaryCard({ workout }: { workout: Workout }): ReactNode {
  const { date, startedAt, note, exercises } = workout;
  const { formatNumber, formatCount, formatRelativeDate, formatTimestampTime } = useFormatter();
  const { formatVolume, weightUnitLabel } = useWorkoutFormatter();
  const completedSetCount = countCompletedSets(exercises);
  const totalSetCount = sumBy(exercises, ({ sets }) => sets.length);
  const durationMinutes = getDurationMinutes(workout);
  const timeText = [
    formatRelativeDate(date),
    startedAt && formatTimestampTime(startedAt),
    durationMinutes && `${formatNumber(durationMinutes)} min`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <StatRow>
        <Figure
          variant="title"
          value={formatNumber(completedSetCount)}
          suffix={`of ${formatCount(totalSetCount, 'set')}`}
        />
        <Figure
          variant="title"
          value={formatVolume(calculateVolumeKg(exercises))}
          suffix={`${weightUnitLabel} lifted`}
        />
      </StatRow>
      <SegmentedProgressBar doneCount={completedSetCount} totalCount={totalSetCount} />
      <Text variant="caption" color="textSecondary">
        {timeText}
      </Text>
      {Boolean(note) && (
        <Text variant="label" weight="regular">
          {note}
        </Text>
      )}
    </Card>
  );
}
