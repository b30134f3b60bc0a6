import { hasEnabledReminder } from '@all-one/domain/reminders';
import type { LocalSetting } from '@all-one/sync/sqlite';
import { useEffect, type ReactNode } from 'react';
import { useLocalSetting, useServices, useSession } from '../../services';
import { useNotificationPermission } from '../../services/use-notification-permission';
import { Button } from '../../ui';
import { Notice } from '../../ui/controls/notice';
import { useReminderSettings } from './use-reminders';

const HAS_REQUESTED_PERMISSION: LocalSetting<boolean> = {
  key: 'hasRequestedReminderNotifications',
  defaultValue: false,
};

/** Asks once per phone, when the first reminder is turned on here or arrives from another device. */
export function ReminderPermissionPrompt(): null {
  const { notifications, reportError } = useServices();
  const { localSettings } = useSession();
  const settings = useReminderSettings();
  const hasRequestedPermission = useLocalSetting(HAS_REQUESTED_PERMISSION);
  const isRequestNeeded =
    !hasRequestedPermission && settings !== undefined && hasEnabledReminder(settings);

  useEffect(() => {
    if (!isRequestNeeded) return;
    notifications
      .requestPermission()
      .then(() => localSettings.setValue(HAS_REQUESTED_PERMISSION, true))
      .catch(reportError);
  }, [isRequestNeeded, localSettings, notifications, reportError]);

  return null;
}

export function PermissionNotice(): ReactNode {
  const { links, reportError } = useServices();
  const permission = useNotificationPermission(useLocalSetting(HAS_REQUESTED_PERMISSION));
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="bell-off-outline"
      title="Notifications are off"
      message="This phone can’t show your reminders until you allow notifications."
    >
      <Button
        variant="filled"
        label="Open settings"
        onPress={() => links.openAppSettings().catch(reportError)}
      />
    </Notice>
  );
}
