import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLocalSetting, useServices } from '../../services';
import { IS_APP_LOCK_ENABLED } from '../../services/device-lock';
import { Column } from '../../ui';
import { IsCoveredContext } from '../../ui/overlays/covered-context';
import { LockCover, LockScreen } from './lock-screen';

/** `children` stay mounted while locked, so that an open form keeps its text and the rest timer still ends. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { deviceLock, isForeground, reportError } = useServices();
  const isEnabled = useLocalSetting(IS_APP_LOCK_ENABLED);
  const isInactive = useStore(deviceLock.isInactive);
  const [isLocked, setIsLocked] = useState(isEnabled);
  // Android's passcode screen moves the app to the background, also while the lock is being turned off.
  if (isLocked && !isEnabled) setIsLocked(false);

  useEffect(() => {
    if (!isEnabled) return;
    deviceLock.setWindowSecure(true).catch(reportError);
    const unsubscribe = isForeground.subscribe((isNowForeground) => {
      if (!isNowForeground) setIsLocked(true);
    });
    return () => {
      unsubscribe();
      deviceLock.setWindowSecure(false).catch(reportError);
    };
  }, [deviceLock, isEnabled, isForeground, reportError]);

  const isCovered = isLocked || (isEnabled && isInactive);
  return (
    <Column fills>
      <Column fills collapsable={false} aria-hidden={isCovered}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </Column>
      {isLocked ? <LockScreen onUnlock={() => setIsLocked(false)} /> : isCovered && <LockCover />}
    </Column>
  );
}
