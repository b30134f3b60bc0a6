import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { AssignmentFormScreen } from './assignment-form-screen';
import { AssignmentHistoryScreen } from './assignment-history-screen';
import { AssignmentsScreen } from './assignments-screen';

export const assignmentScreens: ReactNode = (
  <>
    <Stack.Screen name="Assignments" component={AssignmentsScreen} />
    <Stack.Screen name="AssignmentForm" component={AssignmentFormScreen} />
    <Stack.Screen name="AssignmentHistory" component={AssignmentHistoryScreen} />
  </>
);
