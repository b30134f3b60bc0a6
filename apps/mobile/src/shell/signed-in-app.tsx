import type { ReactNode } from 'react';
import { AppLockGate } from '../features/app-lock';
import { RecurringExpenseGenerator } from '../features/expenses';
import { ReminderPermissionPrompt } from '../features/reminders';
import { StepTrackingProvider } from '../features/steps';
import { RestEndNotifier } from '../features/workouts';
import { MainNavigator } from '../navigation/navigators';
import {
  ProfileProvider,
  SessionContext,
  TodayProvider,
  useDeviceLocale,
  useProfile,
  useToday,
  type Session,
} from '../services';
import { ConfirmProvider, FormatterProvider, ScreenSlotsContext, type ScreenSlots } from '../ui';
import { ScreenErrorBoundary } from './error-boundaries';
import { RejectionNotifier } from './rejection-notifier';
import { SnackbarHost } from './snackbar-host';
import { SyncBanner } from './sync-banner';

const SCREEN_SLOTS: ScreenSlots = { banner: <SyncBanner />, snackbar: <SnackbarHost /> };

function SignedInScreens(): ReactNode {
  const { languageTag, uses24HourClock } = useDeviceLocale();
  const { weekStart } = useProfile();
  const today = useToday();
  return (
    <FormatterProvider
      locale={languageTag}
      uses24HourClock={uses24HourClock}
      weekStart={weekStart}
      today={today}
    >
      <ScreenSlotsContext value={SCREEN_SLOTS}>
        <ConfirmProvider>
          <MainNavigator ScreenWrapper={ScreenErrorBoundary} />
          <RejectionNotifier />
          <RecurringExpenseGenerator />
          <RestEndNotifier />
          <ReminderPermissionPrompt />
        </ConfirmProvider>
      </ScreenSlotsContext>
    </FormatterProvider>
  );
}

export function SignedInApp({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <ProfileProvider>
        <TodayProvider>
          <StepTrackingProvider>
            <AppLockGate>
              <SignedInScreens />
            </AppLockGate>
          </StepTrackingProvider>
        </TodayProvider>
      </ProfileProvider>
    </SessionContext>
  );
}
