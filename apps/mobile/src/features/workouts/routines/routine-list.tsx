import type { StoredRecord } from '@all-one/domain/collections';
import { useState, type ReactNode } from 'react';
import { useRecords } from '../../../services';
import { ActionSheet, IconBadge, IconButton, ListRow, RowGroup, SectionHeader } from '../../../ui';
import { joinExerciseNames } from '../labels';
import { useStartWorkout } from '../use-start-workout';
import { RoutineNameSheet } from './routine-name-sheet';
import { useRoutineActions } from './use-routine-actions';

function RoutineRow({ routine }: { routine: StoredRecord<'workoutRoutines'> }): ReactNode {
  const { startRoutine } = useStartWorkout();
  const { renameRoutine, deleteRoutine } = useRoutineActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListRow
        leading={<IconBadge name="play" size={36} />}
        title={routine.name}
        subtitle={joinExerciseNames(routine.exercises)}
        accessibilityLabel={`Start routine ${routine.name}`}
        onPress={() => startRoutine(routine)}
        control={
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            accessibilityLabel={`Options for routine ${routine.name}`}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={routine.name}
          onClose={closeSheet}
          actions={[
            {
              label: 'Rename routine',
              icon: 'pencil-outline',
              onPress: () => setOpenSheet('rename'),
            },
            {
              label: 'Delete routine',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteRoutine(routine),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <RoutineNameSheet
          title="Rename routine"
          initialName={routine.name}
          onSave={(name) => renameRoutine(routine.id, name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function RoutineList(): ReactNode {
  const routines = useRecords('workoutRoutines');
  if (!routines?.length) return null;
  return (
    <>
      <SectionHeader title="Routines" />
      <RowGroup>
        {routines.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
      </RowGroup>
    </>
  );
}
