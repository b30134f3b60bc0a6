import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { SettingsScreen } from './settings-screen';

export const settingsScreens: ReactNode = (
  <Stack.Screen name="Settings" component={SettingsScreen} />
);
