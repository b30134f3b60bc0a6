import { filterExercises, MUSCLE_GROUPS } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { EmptyState, LinkRow, Screen, SectionedList, useFormatter } from '../../../ui';
import { MUSCLE_GROUP_LABELS } from '../labels';
import { useOwnExercises } from './use-own-exercises';

export function ExerciseListScreen({ navigation }: RouteProps<'ExerciseList'>): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const exercises = useOwnExercises();
  return (
    <Screen title="Exercises" accent="workouts">
      <SectionedList
        sections={
          exercises &&
          MUSCLE_GROUPS.map((muscleGroup) => ({
            key: muscleGroup,
            title: MUSCLE_GROUP_LABELS[muscleGroup],
            items: filterExercises(exercises, muscleGroup),
          }))
        }
        renderItem={({ id, name, date }) => (
          <LinkRow
            title={name}
            value={formatRelativeDate(date)}
            onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title="No exercises yet"
            message="Log a workout to see each exercise’s history and records here."
          />
        }
      />
    </Screen>
  );
}
