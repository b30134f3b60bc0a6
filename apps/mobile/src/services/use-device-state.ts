import type { LocalSetting } from '@all-one/sync/sqlite';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices, useSession } from './contexts';
import type { DeviceLocale } from './device-services';

export function useDeviceLocale(): DeviceLocale {
  return useStore(useServices().deviceLocale);
}

export function useIsForeground(): boolean {
  return useStore(useServices().isForeground);
}

export function useIsOffline(): boolean {
  const isConnected = useStore(useServices().isConnected);
  const hasNetworkFailure = useStore(
    useSession().syncStatus,
    (status) => status.failure === 'network_error',
  );
  return !isConnected || hasNetworkFailure;
}

export function useIsFirstPullComplete(): boolean {
  return useStore(useSession().queueState, (state) => state.lastSyncedAt !== null);
}

export function useLocalSetting<Value>(setting: LocalSetting<Value>): Value {
  const { localSettings } = useSession();
  return useSyncExternalStore(localSettings.subscribe, () => localSettings.getValue(setting));
}
