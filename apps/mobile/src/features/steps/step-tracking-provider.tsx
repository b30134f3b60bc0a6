import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useIsFirstPullComplete, useNow, useServices, useSession } from '../../services';
import { useRequiredContext } from '../../services/contexts';
import { HealthConnectReader } from './health-connect-reader';
import { SensorRecorder } from './sensor-recorder';
import { StepCountStore } from './step-count-store';
import { useCalendarToday } from './use-calendar-today';

interface StepTracking {
  sensorRecorder: SensorRecorder;
  /** Null where Health Connect does not exist. */
  healthConnectReader: HealthConnectReader | null;
}

const StepTrackingContext = createContext<StepTracking | null>(null);

function StepRecording({ sensorRecorder, healthConnectReader }: StepTracking): null {
  const now = useNow();
  const today = useCalendarToday();
  useEffect(() => sensorRecorder.start(), [sensorRecorder]);
  useEffect(() => void sensorRecorder.refreshCounts(), [sensorRecorder, today]);
  useEffect(() => void healthConnectReader?.refreshCounts(), [healthConnectReader, now]);
  return null;
}

/** Records steps on every screen. */
export function StepTrackingProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { dataStore, localSettings } = useSession();
  const isFirstPullComplete = useIsFirstPullComplete();
  const tracking = useMemo((): StepTracking => {
    const { healthConnect } = services;
    const countStore = new StepCountStore(services, dataStore);
    return {
      sensorRecorder: new SensorRecorder(services, localSettings, countStore),
      healthConnectReader:
        healthConnect &&
        new HealthConnectReader({ ...services, healthConnect }, localSettings, countStore),
    };
  }, [services, dataStore, localSettings]);

  return (
    <StepTrackingContext value={tracking}>
      {children}
      {/* Before the first pull, a write could replace a larger count that only the server has. */}
      {isFirstPullComplete && <StepRecording {...tracking} />}
    </StepTrackingContext>
  );
}

export function useStepTracking(): StepTracking {
  return useRequiredContext(StepTrackingContext, 'StepTrackingProvider');
}
