import type { ReactNode } from 'react';
import { useIsFirstPullComplete } from '../../services';
import { Screen, ScrollContent, Text } from '../../ui';
import { DataTransferSection } from '../data-transfer';
import { AccountSection } from './account-section';
import { AppSection } from './app-section';
import { BodySection } from './body-section';
import { DailyGoalsSection } from './daily-goals-section';
import { PreferencesSection } from './preferences-section';
import { SyncSection } from './sync-section';

export function SettingsScreen(): ReactNode {
  const isProfileLocked = !useIsFirstPullComplete();
  return (
    <Screen title="Settings">
      <ScrollContent>
        {isProfileLocked && (
          <Text color="textSecondary">
            You can change your goals and preferences once this phone has finished its first sync.
          </Text>
        )}
        <DailyGoalsSection disabled={isProfileLocked} />
        <AppSection disabled={isProfileLocked} />
        <BodySection disabled={isProfileLocked} />
        <PreferencesSection disabled={isProfileLocked} />
        <DataTransferSection />
        <SyncSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}
