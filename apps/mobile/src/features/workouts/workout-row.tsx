import {
  countCompletedSets,
  filterExercises,
  type MuscleGroup,
  type Workout,
} from '@all-one/domain/workouts';
import { memo, type ReactNode } from 'react';
import { IconButton, ListRow, useFormatter } from '../../ui';
import { getWorkoutTitle, joinExerciseNames } from './labels';
import { useStartWorkout } from './use-start-workout';

interface WorkoutRowProps {
  workout: Workout;
  /** Limits the exercises that are listed. Repeating copies all of them. */
  muscleGroup: MuscleGroup | null;
}

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  muscleGroup,
}: WorkoutRowProps): ReactNode {
  const { formatCount, formatRelativeDate } = useFormatter();
  const { openWorkout, repeatWorkout } = useStartWorkout();
  const title = getWorkoutTitle(workout);
  const exercises = filterExercises(workout.exercises, muscleGroup);

  return (
    <ListRow
      title={title}
      subtitle={joinExerciseNames(exercises)}
      value={formatCount(countCompletedSets(exercises), 'set')}
      onPress={() => openWorkout(workout)}
      control={
        <IconButton
          icon="repeat"
          color="accent"
          accessibilityLabel={`Repeat ${title} from ${formatRelativeDate(workout.date)}`}
          onPress={() => repeatWorkout(workout)}
        />
      }
    />
  );
});
