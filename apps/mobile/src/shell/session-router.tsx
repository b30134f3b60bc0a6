import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { HealthPrivacyLinkHandler } from '../features/steps';
import { SignInNavigator } from '../navigation/navigators';
import { useServices } from '../services';
import { ScreenSlotsContext, type ScreenSlots } from '../ui';
import { FullScreenError, ScreenErrorBoundary } from './error-boundaries';
import { SignedInApp } from './signed-in-app';
import { SnackbarHost } from './snackbar-host';

const SIGNED_OUT_SLOTS: ScreenSlots = { snackbar: <SnackbarHost /> };

function SessionScreens(): ReactNode {
  const { sessionManager } = useServices();
  const state = useStore(sessionManager.state);

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return <FullScreenError onRetry={() => void sessionManager.restoreSession()} />;
    case 'signed_in':
      return <SignedInApp key={state.session.uid} session={state.session} />;
    case 'signed_out':
      return (
        <ScreenSlotsContext value={SIGNED_OUT_SLOTS}>
          <SignInNavigator ScreenWrapper={ScreenErrorBoundary} />
        </ScreenSlotsContext>
      );
  }
}

export function SessionRouter(): ReactNode {
  return (
    <>
      <SessionScreens />
      <HealthPrivacyLinkHandler />
    </>
  );
}
