import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { ImportScreen } from './import-screen';

export const dataTransferScreens: ReactNode = (
  <Stack.Screen name="Import" component={ImportScreen} />
);
