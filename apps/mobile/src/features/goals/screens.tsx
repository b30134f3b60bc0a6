import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { GoalDetailScreen } from './goal-detail-screen';
import { GoalFormScreen } from './goal-form-screen';
import { GoalHistoryScreen } from './goal-history-screen';
import { GoalsScreen } from './goals-screen';

export const goalScreens: ReactNode = (
  <>
    <Stack.Screen name="Goals" component={GoalsScreen} />
    <Stack.Screen name="GoalForm" component={GoalFormScreen} />
    <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
    <Stack.Screen name="GoalHistory" component={GoalHistoryScreen} />
  </>
);
