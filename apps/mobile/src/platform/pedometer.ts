import { requireOptionalNativeModule } from 'expo';
import { Pedometer as ExpoPedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Pedometer } from '../services/pedometer';

/** Implemented in modules/step-recording. */
interface StepRecordingModule {
  isRecordingAvailableAsync(): Promise<boolean>;
  subscribeRecordingAsync(): Promise<void>;
  getStepCountAsync(startTimeMs: number, endTimeMs: number): Promise<{ steps: number }>;
}

const permissionMethods: Pick<Pedometer, 'getPermission' | 'requestPermission'> = {
  async getPermission() {
    if (!(await ExpoPedometer.isAvailableAsync())) return 'no_sensor';
    return (await ExpoPedometer.getPermissionsAsync()).status;
  },
  async requestPermission() {
    await ExpoPedometer.requestPermissionsAsync();
  },
};

function createIosPedometer(): Pedometer {
  return {
    ...permissionMethods,
    // Core Motion always records.
    startRecording: () => Promise.resolve(true),
    queryStepCount: async (startTime, endTime) =>
      (await ExpoPedometer.getStepCountAsync(startTime, endTime)).steps,
    watchStepCount(listener) {
      const subscription = ExpoPedometer.watchStepCount(({ steps }) => listener(steps));
      return () => subscription.remove();
    },
  };
}

// getStepCountAsync of expo-sensors always rejects on Android.
function createAndroidPedometer(): Pedometer {
  const stepRecording = requireOptionalNativeModule<StepRecordingModule>('StepRecording');
  return {
    ...permissionMethods,
    async startRecording() {
      if (!stepRecording || !(await stepRecording.isRecordingAvailableAsync())) return false;
      await stepRecording.subscribeRecordingAsync();
      return true;
    },
    async queryStepCount(startTime, endTime) {
      if (!stepRecording) throw new Error('queryStepCount requires the StepRecording module');
      return (await stepRecording.getStepCountAsync(startTime.getTime(), endTime.getTime())).steps;
    },
    watchStepCount(listener) {
      // The first event is 1 whether or not a step occurred, and later ones keep that offset.
      const subscription = ExpoPedometer.watchStepCount(({ steps }) => listener(steps - 1));
      return () => subscription.remove();
    },
  };
}

export function createPedometer(): Pedometer {
  return Platform.OS === 'android' ? createAndroidPedometer() : createIosPedometer();
}
