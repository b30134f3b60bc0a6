import type { ReactNode } from 'react';
import { useLocalSetting, useServices } from '../../../services';
import { useNotificationPermission } from '../../../services/use-notification-permission';
import { Button, Row, Text } from '../../../ui';
import { EXACT_ALARM_HINT, HAS_REQUESTED_PERMISSION } from './use-rest-timer';

/** Links to the system setting that keeps the alert from reaching a locked phone, or delays it. */
export function RestAlertHint(): ReactNode {
  const { notifications, links, reportError } = useServices();
  const isDenied =
    useNotificationPermission(useLocalSetting(HAS_REQUESTED_PERMISSION)) === 'denied';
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
