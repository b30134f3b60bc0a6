import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { RemindersScreen } from './reminders-screen';

export const reminderScreens: ReactNode = (
  <Stack.Screen name="Reminders" component={RemindersScreen} />
);
