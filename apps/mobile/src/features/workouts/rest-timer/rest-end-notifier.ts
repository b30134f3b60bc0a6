import { useEffect } from 'react';
import { useIsForeground, useLocalSetting, useServices } from '../../../services';
import { REST_TIMER, useRestTimerActions } from './use-rest-timer';

/** Ends the rest timer on any screen. In the background, the scheduled notification alerts instead. */
export function RestEndNotifier(): null {
  const { clock, haptics, toasts } = useServices();
  const { stopTimer } = useRestTimerActions();
  const timer = useLocalSetting(REST_TIMER);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!timer || !isForeground) return;
    const remainingMs = timer.endTimeMs - clock.now().getTime();
    if (remainingMs <= 0) {
      void stopTimer();
      return;
    }
    const timeoutId = setTimeout(() => {
      haptics.signalTimerEnd();
      toasts.showToast({ kind: 'done', title: 'Rest is over', message: 'Time for your next set' });
      void stopTimer();
    }, remainingMs);
    return () => clearTimeout(timeoutId);
  }, [clock, haptics, isForeground, stopTimer, timer, toasts]);

  return null;
}
