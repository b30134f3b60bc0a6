import type { ReactNode } from 'react';
import { useLocalSetting, useServices } from '../../services';
import { Button } from '../../ui';
import { Notice } from '../../ui/controls/notice';
import { IS_HEALTH_CONNECT_ENABLED } from './health-connect-reader';
import { useStepTracking } from './step-tracking-provider';
import { useSensorState } from './use-steps';

/** Says why steps are missing, and what the user can do about it. */
export function SensorNotice(): ReactNode {
  const { links, healthConnect, reportError } = useServices();
  const { sensorRecorder } = useStepTracking();
  const permission = useSensorState('permission');
  const isForegroundOnly = useSensorState('isForegroundOnly');
  const isHealthConnectEnabled = useLocalSetting(IS_HEALTH_CONNECT_ENABLED);

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="shoe-print"
        title="Count your steps"
        message="Your phone’s motion sensor counts them, with no watch needed."
      >
        <Button
          variant="filled"
          label="Start counting"
          onPress={() => sensorRecorder.requestPermission()}
        />
      </Notice>
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon="motion-sensor-off"
        title="Motion access is off"
        message="Steps are counted by your phone’s motion sensor. Allow motion or physical activity for this app in Settings."
      >
        <Button
          variant="filled"
          label="Open settings"
          onPress={() => links.openAppSettings().catch(reportError)}
        />
      </Notice>
    );
  }
  if (isHealthConnectEnabled) return null;
  if (permission === 'no_sensor') {
    return (
      <Notice
        icon="motion-sensor-off"
        title="This phone has no step sensor"
        message={
          healthConnect
            ? 'Turn on Sync Health Connect to get steps from a watch or another app.'
            : 'Steps counted on your other phones still show here.'
        }
      />
    );
  }
  return (
    isForegroundOnly && (
      <Notice
        icon="information-outline"
        title="This count is partial"
        message={
          healthConnect
            ? 'This phone counts steps only while the app is open. Health Connect can fill in the rest.'
            : 'Your earlier steps couldn’t be read. The app tries again the next time you open it.'
        }
      />
    )
  );
}
