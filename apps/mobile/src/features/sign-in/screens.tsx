import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { CodeScreen } from './code-screen';
import { EmailScreen } from './email-screen';

export const signInScreens: ReactNode = (
  <>
    <Stack.Screen name="SignInEmail" component={EmailScreen} />
    <Stack.Screen name="SignInCode" component={CodeScreen} />
  </>
);
