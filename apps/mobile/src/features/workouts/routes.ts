import type { LocalDate } from '@all-one/domain/dates';
import type { WorkoutSession } from '@all-one/domain/workouts';

/** A new session is stored with its first exercise, on `date`, so that leaving at once stores nothing. */
export type SessionReference = { sessionId: string; date: LocalDate };

export type WorkoutRoutes = {
  Workouts: undefined;
  WorkoutSession: SessionReference;
  WorkoutDetailsForm: { sessionId: string; session: WorkoutSession };
  AddExercise: SessionReference;
  ExerciseList: undefined;
  /** Any one record of the exercise. Its name is read from there, so that the screen follows a rename. */
  ExerciseDetail: { exerciseId: string };
};
