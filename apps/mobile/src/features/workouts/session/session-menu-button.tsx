import type { Workout } from '@all-one/domain/workouts';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/stack';
import { ActionSheet, IconButton, type SheetAction } from '../../../ui';
import { getWorkoutTitle } from '../labels';
import { RoutineNameSheet } from '../routines/routine-name-sheet';
import { useRoutineActions } from '../routines/use-routine-actions';
import { useStartWorkout } from '../use-start-workout';
import { useSessionActions } from './use-session-actions';

export function SessionMenuButton({
  workout,
  onDeleted,
}: {
  workout: Workout;
  onDeleted: () => void;
}): ReactNode {
  const { id, exercises, ...session } = workout;
  const navigation = useAppNavigation();
  const { deleteWorkout } = useSessionActions();
  const { repeatWorkout } = useStartWorkout();
  const { createRoutine } = useRoutineActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'routine' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function requestDeletion(): Promise<void> {
    if (await deleteWorkout(workout)) onDeleted();
  }

  const reuseActions: SheetAction[] = [
    { label: 'Repeat today', icon: 'repeat', onPress: () => repeatWorkout(workout) },
    { label: 'Save as routine', icon: 'bookmark-outline', onPress: () => setOpenSheet('routine') },
  ];
  const actions: SheetAction[] = [
    {
      label: 'Edit name, date or note',
      icon: 'note-edit-outline',
      onPress: () => navigation.navigate('WorkoutDetailsForm', { sessionId: id, session }),
    },
    ...(exercises.length > 0 ? reuseActions : []),
    {
      label: 'Delete workout',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel="Workout options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={getWorkoutTitle(workout)} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'routine' && (
        <RoutineNameSheet
          title="Save as routine"
          initialName={getWorkoutTitle(workout)}
          onSave={(name) => createRoutine(name, exercises)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
