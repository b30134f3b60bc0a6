import type { ReactNode } from 'react';
import { useLocalSetting, useServices, useSession } from '../../services';
import { IS_APP_LOCK_ENABLED, LOCKED_UID_KEY } from '../../services/device-lock';
import { Icon, SwitchRow } from '../../ui';

export function AppLockRow(): ReactNode {
  const { deviceLock, secureStorage, snackbar, reportError } = useServices();
  const { uid, localSettings } = useSession();
  const isEnabled = useLocalSetting(IS_APP_LOCK_ENABLED);

  async function setLockEnabled(isOn: boolean): Promise<void> {
    try {
      const result = await deviceLock.authenticateUser();
      if (result === 'failed') return;
      if (result === 'no_screen_lock' && isOn)
        return snackbar.showMessage({ text: 'Set a passcode in your phone’s settings first.' });
      await (isOn
        ? secureStorage.setItem(LOCKED_UID_KEY, uid)
        : secureStorage.deleteItem(LOCKED_UID_KEY));
      await localSettings.setValue(IS_APP_LOCK_ENABLED, isOn);
    } catch (error) {
      reportError(error);
      snackbar.showMessage({ text: 'The app lock was not changed. Try again.' });
    }
  }

  return (
    <SwitchRow
      leading={<Icon name="lock-outline" size={22} color="textSecondary" />}
      title="App lock"
      subtitle="Also hides names and amounts outside the app"
      isOn={isEnabled}
      onChange={setLockEnabled}
    />
  );
}
