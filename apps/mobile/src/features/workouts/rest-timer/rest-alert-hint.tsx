import { useEffect, useState, type ReactNode } from 'react';
import { useIsForeground, useLocalSetting, useServices } from '../../../services';
import type { PermissionState } from '../../../services/permission-state';
import { Button, Row, Text } from '../../../ui';
import { EXACT_ALARM_HINT, HAS_REQUESTED_PERMISSION } from './use-rest-timer';

function useNotificationPermission(): PermissionState | undefined {
  const { notifications, reportError } = useServices();
  const hasRequestedPermission = useLocalSetting(HAS_REQUESTED_PERMISSION);
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionState>();
  useEffect(() => {
    if (hasRequestedPermission && isForeground)
      notifications.getPermission().then(setPermission, reportError);
  }, [hasRequestedPermission, isForeground, notifications, reportError]);
  return permission;
}

/** Links to the system setting that keeps the alert from reaching a locked phone, or delays it. */
export function RestAlertHint(): ReactNode {
  const { notifications, links, reportError } = useServices();
  const isDenied = useNotificationPermission() === 'denied';
  const openSettings = isDenied
    ? () => links.openAppSettings()
    : notifications.openExactAlarmSettings;
  if (!openSettings) return null;

  return (
    <Row wraps justify="flex-end">
      <Text variant="caption" color="textSecondary" style={{ flexGrow: 1, flexBasis: 160 }}>
        {isDenied
          ? 'Notifications are off, so the timer alerts you only while the app is open.'
          : EXACT_ALARM_HINT}
      </Text>
      <Button
        variant="text"
        size="small"
        label="Open settings"
        onPress={() => openSettings().catch(reportError)}
      />
    </Row>
  );
}
