import type { StoredRecord } from '@all-one/domain/collections';
import { isCompletedSet } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useRecord } from '../../../services';
import { EmptyState, IconButton, Screen, ScrollContent, SectionedList } from '../../../ui';
import { useExerciseHistory } from '../use-workouts';
import { EditExerciseSheet } from './edit-exercise-sheet';
import { ExerciseHistoryRow } from './exercise-history-row';
import { ExerciseProgressCards } from './exercise-progress-cards';

const FIRST_PAGE_SIZE = 10;

function WholeHistoryList({
  name,
  firstPage,
}: {
  name: string;
  firstPage: StoredRecord<'exercises'>[];
}): ReactNode {
  const history = useExerciseHistory(name);
  return (
    <SectionedList
      header={history && <ExerciseProgressCards history={history} />}
      sections={[
        {
          key: 'history',
          title: 'History',
          items: (history ?? firstPage).filter(({ sets }) => sets.some(isCompletedSet)),
        },
      ]}
      renderItem={(exercise) => <ExerciseHistoryRow exercise={exercise} />}
      emptyState={
        <EmptyState
          icon="trophy-outline"
          title="No sets yet"
          message="Check a set of this exercise to start its history."
        />
      }
    />
  );
}

/** The whole history loads only once the first page is on screen. */
function HistoryList({ name }: { name: string }): ReactNode {
  const firstPage = useExerciseHistory(name, FIRST_PAGE_SIZE);
  return firstPage && <WholeHistoryList name={name} firstPage={firstPage} />;
}

export function ExerciseDetailScreen({ route }: RouteProps<'ExerciseDetail'>): ReactNode {
  const exercise = useRecord('exercises', route.params.exerciseId);
  const [isEditSheetOpen, setIsEditSheetOpen] = useState(false);

  return (
    <Screen
      title={exercise?.name ?? ''}
      accent="workouts"
      actions={
        exercise && (
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit exercise"
            onPress={() => setIsEditSheetOpen(true)}
          />
        )
      }
    >
      {exercise && <HistoryList name={exercise.name} />}
      {exercise === null && (
        <ScrollContent>
          <EmptyState
            icon="dumbbell"
            title="This entry was deleted"
            message="Go back to choose an exercise."
          />
        </ScrollContent>
      )}
      {exercise && isEditSheetOpen && (
        <EditExerciseSheet exercise={exercise} onClose={() => setIsEditSheetOpen(false)} />
      )}
    </Screen>
  );
}
