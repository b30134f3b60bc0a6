import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { WaterEntryFormScreen } from './water-entry-form-screen';
import { WaterScreen } from './water-screen';

export const waterScreens: ReactNode = (
  <>
    <Stack.Screen name="Water" component={WaterScreen} />
    <Stack.Screen name="WaterEntryForm" component={WaterEntryFormScreen} />
  </>
);
