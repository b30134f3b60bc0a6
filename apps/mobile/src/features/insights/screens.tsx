import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { InsightsScreen } from './insights-screen';

export const insightScreens: ReactNode = (
  <Stack.Screen name="Insights" component={InsightsScreen} />
);
