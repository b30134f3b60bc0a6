import { appendPlannedSet, type ExerciseSet, type WorkoutExercise } from '@all-one/domain/workouts';
import { buildRemoveWrite, buildUpdateWrite } from '@all-one/sync/store';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useCommitWrites, useServices, useSession } from '../../../services';

export interface ExerciseActions {
  /** Increases when deleting or restoring a set has changed the indexes of the others. */
  reindexCount: number;
  addSet: () => Promise<boolean>;
  /** An undefined value in `patch` clears its field. */
  updateSet: (index: number, patch: ExerciseSet) => Promise<boolean>;
  deleteSet: (index: number) => Promise<void>;
  saveNote: (note: string | undefined) => Promise<boolean>;
  moveExercise: (offset: -1 | 1) => Promise<boolean>;
  deleteExercise: () => Promise<boolean>;
}

export function useExerciseActions({
  id,
  sessionId,
  name,
  sets: renderedSets,
}: WorkoutExercise): ExerciseActions {
  const { snackbar } = useServices();
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  const [mutex] = useState(() => new Mutex());
  const [reindexCount, setReindexCount] = useState(0);

  // A keystroke can arrive before the previous one has been rendered, so each edit starts from the stored sets.
  function editSets(transformSets: (sets: ExerciseSet[]) => ExerciseSet[]): Promise<boolean> {
    return mutex.runExclusive(async () => {
      const exercise = await dataStore.getRecord('exercises', id);
      return commitWrites(
        [buildUpdateWrite('exercises', id, { sets: transformSets(exercise?.sets ?? []) })],
        { isSilent: true },
      );
    });
  }

  async function reindexSets(
    transformSets: (sets: ExerciseSet[]) => ExerciseSet[],
  ): Promise<boolean> {
    const isSaved = await editSets(transformSets);
    if (isSaved) setReindexCount((count) => count + 1);
    return isSaved;
  }

  return {
    reindexCount,
    addSet: () => editSets(appendPlannedSet),
    updateSet: (index, patch) =>
      editSets((sets) =>
        sets.map((set, setIndex) => (setIndex === index ? { ...set, ...patch } : set)),
      ),
    async deleteSet(index) {
      if (!(await reindexSets((sets) => sets.filter((_, setIndex) => setIndex !== index)))) return;
      // The default undo would restore the whole array, and so revert later edits of other sets.
      const restoreSet = (): Promise<boolean> =>
        reindexSets((sets) => [
          ...sets.slice(0, index),
          ...renderedSets.slice(index, index + 1),
          ...sets.slice(index),
        ]);
      snackbar.showMessage({ text: 'Set deleted', action: { label: 'Undo', onPress: restoreSet } });
    },
    saveNote: (note) => commitWrites([buildUpdateWrite('exercises', id, { note: note ?? null })]),
    async moveExercise(offset) {
      const exercises = await dataStore.queryRecords('exercises', { parentIds: [sessionId] });
      const ids = exercises
        .sort((a, b) => a.sortIndex - b.sortIndex)
        .map((exercise) => exercise.id);
      const orderedIds = ids.filter((otherId) => otherId !== id);
      orderedIds.splice(Math.max(0, ids.indexOf(id) + offset), 0, id);
      return commitWrites(
        orderedIds.map((exerciseId, sortIndex) =>
          buildUpdateWrite('exercises', exerciseId, { sortIndex }),
        ),
      );
    },
    deleteExercise: () =>
      commitWrites([buildRemoveWrite('exercises', id)], { undoMessage: `Removed ${name}` }),
  };
}
