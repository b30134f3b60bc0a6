import { isWorkoutInProgress, joinWorkouts, type Workout } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/stack';
import { useNow, useRecord, useRecords, useToday } from '../../../services';
import { Button, EmptyState, Row, Screen, ScrollContent } from '../../../ui';
import { RestButtons } from '../rest-timer/rest-buttons';
import { useRestTimerActions } from '../rest-timer/use-rest-timer';
import type { SessionReference } from '../routes';
import { ExerciseCard } from './exercise-card';
import { FinishButton } from './finish-button';
import { SessionMenuButton } from './session-menu-button';
import { SessionSummaryCard } from './session-summary-card';

function useWorkout({ sessionId, date }: SessionReference): Workout | undefined {
  const session = useRecord('workoutSessions', sessionId);
  const exercises = useRecords('exercises', { parentIds: [sessionId] });
  if (session === undefined || !exercises) return undefined;
  return joinWorkouts([session ?? { id: sessionId, date }], exercises)[0];
}

export function SessionScreen({ navigation, route }: RouteProps<'WorkoutSession'>): ReactNode {
  const now = useNow();
  const today = useToday();
  const { stopTimer } = useRestTimerActions();
  const workout = useWorkout(route.params);
  if (!workout) return <Screen title="" />;

  const { id, date, name, exercises, startedAt, finishedAt } = workout;
  const isInProgress = isWorkoutInProgress(workout, now);
  const openExercisePicker = (): void =>
    navigation.navigate('AddExercise', { sessionId: id, date });

  function closeWorkout(): void {
    if (isInProgress) void stopTimer();
    navigation.goBack();
  }

  return (
    <Screen
      title={name ?? (date === today ? 'Today’s workout' : 'Workout')}
      accent="workouts"
      actions={<SessionMenuButton workout={workout} onDeleted={closeWorkout} />}
      footer={
        <Row wraps gap="sm">
          <RestButtons exercises={exercises} />
          {startedAt && !finishedAt ? (
            <FinishButton workout={workout} onFinished={closeWorkout} />
          ) : (
            <Button variant="filled" size="large" fills label="Done" onPress={closeWorkout} />
          )}
        </Row>
      }
    >
      <ScrollContent>
        <SessionSummaryCard workout={workout} />
        {exercises.map((exercise, index) => (
          <ExerciseCard
            key={exercise.id}
            exercise={exercise}
            isFirst={index === 0}
            isLast={index === exercises.length - 1}
            startsRestTimer={isInProgress}
          />
        ))}
        {exercises.length === 0 ? (
          <EmptyState
            icon="dumbbell"
            title="No exercises yet"
            message="Add one, enter its sets, and check each set as you finish it."
            action={{ label: 'Add exercise', onPress: openExercisePicker }}
          />
        ) : (
          <Button icon="plus" variant="surface" label="Add exercise" onPress={openExercisePicker} />
        )}
      </ScrollContent>
    </Screen>
  );
}
