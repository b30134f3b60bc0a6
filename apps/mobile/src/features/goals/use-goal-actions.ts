import type { StoredRecord } from '@all-one/domain/collections';
import type { LocalDate } from '@all-one/domain/dates';
import type { Goal } from '@all-one/domain/goals';
import {
  buildDiffWrite,
  buildIncrementWrite,
  buildSetWrite,
  type Write,
} from '@all-one/sync/store';
import { useCommitWrites, useEntryTimeFactory, useServices, useSession } from '../../services';
import { buildCascadeRemoveWrites } from '../../services/cascade-remove-writes';
import { useFormatter, useRequestConfirmation } from '../../ui';
import { formatGoalChange } from './goal-labels';

export type StoredGoal = StoredRecord<'goals'>;

interface GoalActions {
  createGoal: (goal: Goal) => Promise<boolean>;
  updateGoal: (goal: StoredGoal, fields: Partial<Goal>) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteGoal: (goal: StoredGoal) => Promise<boolean>;
  addProgress: (goal: StoredGoal, amount: number, date?: LocalDate) => Promise<boolean>;
}

export function useGoalActions(): GoalActions {
  const { createId } = useServices();
  const { dataStore } = useSession();
  const formatter = useFormatter();
  const commitWrites = useCommitWrites();
  const createEntryTime = useEntryTimeFactory();
  const requestConfirmation = useRequestConfirmation();

  function buildProgressWrites(
    goalId: string,
    amount: number,
    date: LocalDate | undefined,
  ): Write[] {
    return [
      buildIncrementWrite('goals', goalId, 'currentValue', amount),
      buildSetWrite('goalEntries', createId(), { ...createEntryTime(date), goalId, amount }),
    ];
  }

  return {
    createGoal: (goal) => commitWrites([buildSetWrite('goals', createId(), goal)]),
    updateGoal: (goal, fields) =>
      commitWrites([buildDiffWrite('goals', goal.id, { before: goal, after: fields })]),
    addProgress: (goal, amount, date) =>
      commitWrites(buildProgressWrites(goal.id, amount, date), {
        undoMessage: `${formatGoalChange(goal, amount, formatter)} for ${goal.title}`,
        buildUndoWrites: () => buildProgressWrites(goal.id, -amount, date),
      }),
    async deleteGoal({ id, title }) {
      const isConfirmed = await requestConfirmation({
        title: `Delete “${title}”?`,
        message: 'Its progress history will be deleted too.',
        confirmLabel: 'Delete goal',
      });
      if (!isConfirmed) return false;
      return commitWrites(
        await buildCascadeRemoveWrites(dataStore, {
          collection: 'goals',
          id,
          childCollections: ['goalEntries'],
        }),
      );
    },
  };
}
