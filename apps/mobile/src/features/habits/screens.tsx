import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { HabitDetailScreen } from './habit-detail-screen';
import { HabitFormScreen } from './habit-form-screen';
import { HabitsScreen } from './habits-screen';
import { OrganizeHabitsScreen } from './organize-habits-screen';

export const habitScreens: ReactNode = (
  <>
    <Stack.Screen name="Habits" component={HabitsScreen} />
    <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
    <Stack.Screen name="HabitForm" component={HabitFormScreen} />
    <Stack.Screen name="OrganizeHabits" component={OrganizeHabitsScreen} />
  </>
);
