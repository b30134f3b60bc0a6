import type { Habit, HabitHistory } from '@all-one/domain/habits';
import { buildSetWrite } from '@all-one/sync/store';
import { useCommitWrites, useServices, useSession, useToday } from '../../services';
import { useRequestConfirmation } from '../../ui';
import { buildHabitRemoveWrites, buildHabitEditWrites, type HabitEdit } from './habit-writes';

interface HabitActions {
  createHabit: (fields: Pick<Habit, 'name' | 'schedule' | 'target'>) => Promise<boolean>;
  updateHabit: (edit: Omit<HabitEdit, 'date'>, undoMessage?: string) => Promise<boolean>;
  toggleArchived: (habit: HabitHistory['habit']) => Promise<boolean>;
  deleteHabit: (habit: HabitHistory['habit']) => Promise<boolean>;
}

export function useHabitActions(): HabitActions {
  const { createId } = useServices();
  const { dataStore } = useSession();
  const commitWrites = useCommitWrites();
  const requestConfirmation = useRequestConfirmation();
  const today = useToday();

  const updateHabit: HabitActions['updateHabit'] = async (edit, undoMessage) =>
    commitWrites(await buildHabitEditWrites(dataStore, { ...edit, date: today }), { undoMessage });

  return {
    async createHabit(fields) {
      const habits = await dataStore.queryRecords('habits');
      const sortIndex = Math.max(-1, ...habits.map((habit) => habit.sortIndex)) + 1;
      return commitWrites([
        buildSetWrite('habits', createId(), { ...fields, startDate: today, sortIndex }),
      ]);
    },
    updateHabit,
    toggleArchived: ({ id, name, isArchived }) =>
      updateHabit(
        { habitId: id, before: { isArchived }, after: { isArchived: !isArchived } },
        `${isArchived ? 'Restored' : 'Archived'} ${name}`,
      ),
    async deleteHabit({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${name}?`,
        message: 'Its whole history is deleted too. An archived habit keeps its history.',
        confirmLabel: 'Delete',
      });
      return isConfirmed && commitWrites(await buildHabitRemoveWrites(dataStore, id));
    },
  };
}
