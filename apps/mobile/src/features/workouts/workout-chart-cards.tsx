import type { Period } from '@all-one/domain/dates';
import { pluralizeNoun } from '@all-one/domain/numbers';
import {
  calculateVolumeKg,
  countCompletedSets,
  countSetsByMuscleGroup,
  isWorkoutDone,
  listDailySetCounts,
  type Exercise,
  type Workout,
} from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  DailyBarChart,
  ProgressBar,
  Row,
  Stat,
  StatRow,
  Text,
  useFormatter,
} from '../../ui';
import { MUSCLE_GROUP_LABELS } from './labels';
import { useWorkoutFormatter } from './use-workout-formatter';

function MuscleGroupCard({ exercises }: { exercises: readonly Exercise[] }): ReactNode {
  const { formatCount } = useFormatter();
  const setCounts = countSetsByMuscleGroup(exercises);
  const maxSetCount = setCounts[0]?.setCount;
  if (!maxSetCount) return null;

  return (
    <Card title="Sets per muscle group" trailingText="Without warm-ups">
      {setCounts.map(({ muscleGroup, setCount }) => (
        <Column
          key={muscleGroup}
          gap="xs"
          accessible
          aria-label={`${MUSCLE_GROUP_LABELS[muscleGroup]}: ${formatCount(setCount, 'set')}`}
        >
          <Row justify="space-between" gap="sm">
            <Text variant="label">{MUSCLE_GROUP_LABELS[muscleGroup]}</Text>
            <Text variant="label" color="textSecondary" isFigure>
              {formatCount(setCount, 'set')}
            </Text>
          </Row>
          <ProgressBar progress={setCount / maxSetCount} height={6} />
        </Column>
      ))}
    </Card>
  );
}

export function WorkoutChartCards({
  period,
  workouts,
}: {
  period: Period;
  workouts: readonly Workout[];
}): ReactNode {
  const { formatNumber, formatCount } = useFormatter();
  const { formatVolume, weightUnitLabel } = useWorkoutFormatter();
  const workoutCount = workouts.filter(isWorkoutDone).length;
  const exercises = workouts.flatMap((workout) => workout.exercises);
  const totalSetCount = countCompletedSets(exercises);
  if (workoutCount === 0) return null;

  return (
    <>
      <Card>
        <StatRow>
          <Stat value={formatNumber(totalSetCount)} label={pluralizeNoun(totalSetCount, 'set')} />
          <Stat value={formatNumber(workoutCount)} label={pluralizeNoun(workoutCount, 'workout')} />
          <Stat
            value={formatVolume(calculateVolumeKg(exercises))}
            label={`${weightUnitLabel} lifted`}
          />
        </StatRow>
        {period.unit !== 'day' && (
          <DailyBarChart
            accessibilityLabel="Sets per day"
            days={listDailySetCounts(workouts, period).map(({ date, setCount }) => ({
              date,
              value: setCount,
            }))}
            formatValue={(setCount) => formatCount(setCount, 'set')}
          />
        )}
      </Card>
      <MuscleGroupCard exercises={exercises} />
    </>
  );
}
