import type { StoredRecord } from '@all-one/domain/collections';
import type { GoalCategory } from '@all-one/domain/goals';

export type GoalRoutes = {
  Goals: undefined;
  GoalForm: { goal?: StoredRecord<'goals'>; category?: GoalCategory };
  GoalDetail: { goalId: string };
  GoalHistory: undefined;
};
