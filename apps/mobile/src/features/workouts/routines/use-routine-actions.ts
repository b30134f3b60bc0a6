import type { StoredRecord } from '@all-one/domain/collections';
import { planExercise, type ExerciseTemplate } from '@all-one/domain/workouts';
import { buildRemoveWrite, buildSetWrite, buildUpdateWrite } from '@all-one/sync/store';
import { useCommitWrites, useServices } from '../../../services';

interface RoutineActions {
  createRoutine: (name: string, exercises: readonly ExerciseTemplate[]) => Promise<boolean>;
  renameRoutine: (id: string, name: string) => Promise<boolean>;
  deleteRoutine: (routine: StoredRecord<'workoutRoutines'>) => Promise<boolean>;
}

export function useRoutineActions(): RoutineActions {
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  return {
    createRoutine(name, exercises) {
      const routine = {
        name,
        exercises: exercises.map((exercise) => planExercise(exercise, exercise.sets)),
      };
      return commitWrites([buildSetWrite('workoutRoutines', createId(), routine)], {
        undoMessage: `Saved ${name} as a routine`,
      });
    },
    renameRoutine: (id, name) => commitWrites([buildUpdateWrite('workoutRoutines', id, { name })]),
    deleteRoutine: ({ id, name }) =>
      commitWrites([buildRemoveWrite('workoutRoutines', id)], { undoMessage: `Deleted ${name}` }),
  };
}
