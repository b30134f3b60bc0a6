import { isCompletedSet, type Exercise } from '@all-one/domain/workouts';
import { memo, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/stack';
import { LinkRow, useFormatter } from '../../../ui';
import { SET_TYPE_LABELS } from '../labels';
import { useWorkoutFormatter } from '../use-workout-formatter';

export const ExerciseHistoryRow = memo(function ExerciseHistoryRow({
  exercise: { sessionId, date, sets, note },
}: {
  exercise: Exercise;
}): ReactNode {
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatter();
  const { formatSet } = useWorkoutFormatter();
  const setsText = sets
    .filter(isCompletedSet)
    .map((set) =>
      (set.type ? `${SET_TYPE_LABELS[set.type]} ${formatSet(set)}` : formatSet(set)).replaceAll(
        ' ',
        '\u00a0',
      ),
    )
    .join(', ');
  return (
    <LinkRow
      title={formatRelativeDate(date)}
      subtitle={note ? `${setsText}\n${note}` : setsText}
      onPress={() => navigation.navigate('WorkoutSession', { sessionId, date })}
    />
  );
});
