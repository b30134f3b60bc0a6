import {
  findExerciseByName,
  listDistinctExercises,
  type ExerciseDefinition,
} from '@all-one/domain/workouts';
import { buildDiffWrite } from '@all-one/sync/store';
import { useCommitWrites, useSession } from '../../../services';

type ExerciseLabel = Pick<ExerciseDefinition, 'name' | 'muscleGroup'>;

/** Changes an exercise in every workout and routine. Taking another exercise's name merges their histories. */
export function useRenameExercise(): (
  currentName: string,
  label: ExerciseLabel,
) => Promise<boolean> {
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();

  return async (currentName, { name, muscleGroup }) => {
    const exercises = await dataStore.queryRecords('exercises');
    const routines = await dataStore.queryRecords('workoutRoutines');
    const mergeTarget = findExerciseByName(
      listDistinctExercises(exercises).filter((exercise) => exercise.name !== currentName),
      name,
    );
    const after = { name: mergeTarget?.name ?? name, muscleGroup };

    const exerciseWrites = exercises
      .filter((exercise) => exercise.name === currentName)
      .map((exercise) => buildDiffWrite('exercises', exercise.id, { before: exercise, after }));
    const routineWrites = routines.map((routine) => {
      const templates = routine.exercises.map((template) =>
        template.name === currentName ? { ...template, ...after } : template,
      );
      return buildDiffWrite('workoutRoutines', routine.id, {
        before: routine,
        after: { exercises: templates },
      });
    });
    return commitWrites([...exerciseWrites, ...routineWrites], {
      undoMessage: mergeTarget ? `Merged with ${mergeTarget.name}` : 'Changed in every workout',
    });
  };
}
