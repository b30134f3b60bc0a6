import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext, type Services } from './services';
import { AppErrorBoundary } from './shell/error-boundaries';
import { SessionRouter } from './shell/session-router';
import { FONT_FILES, ThemeProvider } from './ui';

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => services.backgroundTasks.watchSession(), [services]);
  useEffect(() => void services.sessionManager.restoreSession(), [services]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <AppErrorBoundary>
                <SessionRouter />
              </AppErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
