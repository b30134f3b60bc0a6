import { useEffect, useState } from 'react';
import { useServices } from './contexts';
import type { PermissionState } from './permission-state';
import { useIsForeground } from './use-device-state';

/** Undefined until `hasRequestedPermission`, because Android reports `denied` before the first request. */
export function useNotificationPermission(
  hasRequestedPermission: boolean,
): PermissionState | undefined {
  const { notifications, reportError } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionState>();
  useEffect(() => {
    if (hasRequestedPermission && isForeground)
      notifications.getPermission().then(setPermission, reportError);
  }, [hasRequestedPermission, isForeground, notifications, reportError]);
  return permission;
}
