import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useIsFirstPullComplete, useServices } from '../../services';
import { LinkRow, RowGroup, Screen, ScrollContent, Text } from '../../ui';
import { HabitReminderGroup } from './habit-reminder-group';
import { PermissionNotice } from './reminder-permission';
import { TrackerReminderGroups } from './tracker-reminder-groups';
import { useReminderSettings } from './use-reminders';

function ExactAlarmLink(): ReactNode {
  const { notifications, reportError } = useServices();
  const { openExactAlarmSettings } = notifications;
  if (!openExactAlarmSettings) return null;
  return (
    <RowGroup>
      <LinkRow
        title="Get reminders on time"
        subtitle="Android can delay them unless you allow Alarms & reminders."
        onPress={() => openExactAlarmSettings().catch(reportError)}
      />
    </RowGroup>
  );
}

export function RemindersScreen({ route }: RouteProps<'Reminders'>): ReactNode {
  const habitId = route.params?.habitId;
  const settings = useReminderSettings();
  const isFirstPullComplete = useIsFirstPullComplete();
  return (
    <Screen title="Reminders">
      <ScrollContent>
        {!isFirstPullComplete && (
          <Text color="textSecondary">
            You can set reminders once this phone has finished its first sync.
          </Text>
        )}
        {isFirstPullComplete && settings && (
          <>
            <PermissionNotice />
            {!habitId && <TrackerReminderGroups settings={settings} />}
            <HabitReminderGroup settings={settings} habitId={habitId} />
            <ExactAlarmLink />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
