import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { AddExerciseScreen } from './exercises/add-exercise-screen';
import { ExerciseDetailScreen } from './exercises/exercise-detail-screen';
import { ExerciseListScreen } from './exercises/exercise-list-screen';
import { SessionScreen } from './session/session-screen';
import { WorkoutDetailsFormScreen } from './session/workout-details-form-screen';
import { WorkoutsScreen } from './workouts-screen';

export const workoutScreens: ReactNode = (
  <>
    <Stack.Screen name="Workouts" component={WorkoutsScreen} />
    <Stack.Screen name="WorkoutSession" component={SessionScreen} />
    <Stack.Screen name="WorkoutDetailsForm" component={WorkoutDetailsFormScreen} />
    <Stack.Screen name="AddExercise" component={AddExerciseScreen} />
    <Stack.Screen name="ExerciseList" component={ExerciseListScreen} />
    <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
  </>
);
