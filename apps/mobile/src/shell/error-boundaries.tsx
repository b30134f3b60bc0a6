import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppNavigation } from '../navigation/stack';
import { useServices } from '../services';
import { Column, EmptyState, Screen, ScrollContent, spacing, usePalette } from '../ui';

function ErrorMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Everything you saved is still on this phone."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function FullScreenError({ onRetry }: { onRetry: () => void }): ReactNode {
  const palette = usePalette();
  return (
    <Column
      fills
      justify="center"
      style={{ backgroundColor: palette.background, padding: spacing.lg }}
    >
      <ErrorMessage onRetry={onRetry} />
    </Column>
  );
}

function ScreenFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Sorry" backButton={navigation.canGoBack() ? 'back' : 'none'}>
      <ScrollContent>
        <ErrorMessage onRetry={resetErrorBoundary} />
      </ScrollContent>
    </Screen>
  );
}

/** Confines a rendering error to its screen, so that Back still works. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useServices();
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useServices();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <FullScreenError onRetry={resetErrorBoundary} />}
      onError={reportError}
    >
      {children}
    </ErrorBoundary>
  );
}
