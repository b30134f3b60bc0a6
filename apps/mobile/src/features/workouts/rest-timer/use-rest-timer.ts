import {
  createRestTimer,
  extendRestTimer,
  getRemainingSeconds,
  REST_SECONDS,
  type RestTimer,
} from '@all-one/domain/workouts';
import type { LocalSetting } from '@all-one/sync/sqlite';
import type { Unsubscribe } from '@all-one/sync/store';
import { useMemo, useSyncExternalStore } from 'react';
import { useServices, useSession } from '../../../services';

const NOTIFICATION_ID = 'rest-timer';
const CLOCK_POLL_INTERVAL_MS = 200;

export const EXACT_ALARM_HINT =
  'For an on-time alert while the phone is locked, allow Alarms & reminders.';

export const REST_TIMER: LocalSetting<RestTimer | null> = { key: 'restTimer', defaultValue: null };
export const REST_DURATION_SECONDS: LocalSetting<number> = {
  key: 'restDurationSeconds',
  defaultValue: REST_SECONDS.default,
};
// Android reports `denied` before the first request, so this cannot be derived from the permission state.
export const HAS_REQUESTED_PERMISSION: LocalSetting<boolean> = {
  key: 'hasRequestedRestNotifications',
  defaultValue: false,
};

interface RestTimerActions {
  startTimer: () => Promise<void>;
  extendTimer: () => Promise<void>;
  stopTimer: () => Promise<void>;
}

export function useRestTimerActions(): RestTimerActions {
  const { clock, notifications, snackbar, reportError } = useServices();
  const { localSettings } = useSession();

  return useMemo(() => {
    async function updateNotification(): Promise<void> {
      const timer = localSettings.getValue(REST_TIMER);
      if (!timer || getRemainingSeconds(timer, clock.now()) === 0)
        return notifications.cancelNotification(NOTIFICATION_ID);
      if ((await notifications.getPermission()) !== 'granted') return;
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        channel: 'restTimer',
        title: 'Rest is over',
        body: 'Time for your next set.',
        triggerTime: new Date(timer.endTimeMs),
      });
    }

    async function requestPermissions(): Promise<void> {
      const { openExactAlarmSettings } = notifications;
      const permission = await notifications.requestPermission();
      await localSettings.setValue(HAS_REQUESTED_PERMISSION, true);
      if (permission !== 'granted' || !openExactAlarmSettings) return;
      snackbar.showMessage({
        text: EXACT_ALARM_HINT,
        action: { label: 'Allow', onPress: () => openExactAlarmSettings().catch(reportError) },
      });
    }

    async function saveTimer(timer: RestTimer | null): Promise<void> {
      await localSettings.setValue(REST_TIMER, timer);
      if (timer && !localSettings.getValue(HAS_REQUESTED_PERMISSION)) await requestPermissions();
      await updateNotification();
    }

    return {
      startTimer: () =>
        saveTimer(
          createRestTimer(localSettings.getValue(REST_DURATION_SECONDS), clock.now()),
        ).catch(reportError),
      extendTimer() {
        const timer = localSettings.getValue(REST_TIMER);
        return saveTimer(timer && extendRestTimer(timer)).catch(reportError);
      },
      stopTimer: () => saveTimer(null).catch(reportError),
    };
  }, [clock, localSettings, notifications, reportError, snackbar]);
}

function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Re-renders once a second. */
export function useRemainingSeconds(timer: RestTimer): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(timer, clock.now()));
}
