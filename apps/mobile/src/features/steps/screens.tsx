import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { StepsScreen } from './steps-screen';

export const stepScreens: ReactNode = <Stack.Screen name="Steps" component={StepsScreen} />;
