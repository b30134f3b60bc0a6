import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { HomeScreen } from '../features/home';
import { signInScreens, WelcomeScreen } from '../features/sign-in';
import { assignmentScreens } from '../features/assignments';
import { attendanceScreens } from '../features/attendance';
import { dataTransferScreens } from '../features/data-transfer';
import { expenseScreens } from '../features/expenses';
import { goalScreens } from '../features/goals';
import { habitScreens } from '../features/habits';
import { insightScreens } from '../features/insights';
import { moodScreens } from '../features/mood';
import { reminderScreens } from '../features/reminders';
import { settingsScreens } from '../features/settings';
import { stepScreens } from '../features/steps';
import { waterScreens } from '../features/water';
import { workoutScreens } from '../features/workouts';
import { useServices } from '../services';
import { usePalette } from '../ui';
import { LINK_PATHS, LINK_PREFIX } from './deep-links';
import type { Routes } from './routes';
import { Stack } from './stack';

interface NavigatorProps {
  ScreenWrapper: ComponentType<PropsWithChildren>;
}

function StackNavigator({
  ScreenWrapper,
  linking,
  children,
}: PropsWithChildren<NavigatorProps & { linking?: LinkingOptions<Routes> }>): ReactNode {
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <ScreenWrapper>{screen.children}</ScreenWrapper>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignInNavigator(props: NavigatorProps): ReactNode {
  return (
    <StackNavigator {...props}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      {signInScreens}
    </StackNavigator>
  );
}

export function MainNavigator(props: NavigatorProps): ReactNode {
  const { links } = useServices();
  const linking = useMemo(
    (): LinkingOptions<Routes> => ({
      prefixes: [LINK_PREFIX],
      config: { initialRouteName: 'Home', screens: LINK_PATHS },
      getInitialURL: () => links.getInitialUrl(),
      subscribe: (listener) => links.subscribe(listener),
      // Any app can send a link, so its query string must not become route parameters.
      getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
    }),
    [links],
  );

  return (
    <StackNavigator linking={linking} {...props}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {signInScreens}
      {assignmentScreens}
      {attendanceScreens}
      {dataTransferScreens}
      {expenseScreens}
      {goalScreens}
      {habitScreens}
      {insightScreens}
      {moodScreens}
      {reminderScreens}
      {settingsScreens}
      {stepScreens}
      {waterScreens}
      {workoutScreens}
    </StackNavigator>
  );
}
