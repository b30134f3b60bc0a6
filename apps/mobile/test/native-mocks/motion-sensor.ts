import { sumBy } from '@all-one/domain/arrays';
import { DAY_MS } from '@all-one/domain/dates';
import { Platform } from 'react-native';

/** The phone's step counter, as expo-sensors and the StepRecording module expose it. */
export const motionSensor = {
  resetState() {
    this.isAvailable = true;
    this.permission = 'granted';
    this.promptResult = 'granted';
    this.hasRecordingModule = true;
    this.recordingStartTimeMs = Platform.OS === 'ios' ? 0 : null;
    this.queryError = null;
    this.samples = [];
    this.subscriptions = new Set();
  },

  /** Adds steps to the history, and reports them to the app if it is in the foreground. */
  addSteps(stepCount) {
    this.recordSteps(stepCount, Date.now());
    if (!this.isForeground.getState()) return;
    for (const subscription of this.subscriptions) {
      subscription.steps += stepCount;
      subscription.listener({ steps: subscription.steps });
    }
  },

  /** Adds steps to the history only, as when the app is closed. */
  recordSteps(stepCount, time) {
    this.samples.push({ stepCount, timeMs: new Date(time).getTime() });
  },
};

function queryHistory(startTimeMs, endTimeMs, historyDayCount) {
  if (motionSensor.queryError) throw motionSensor.queryError;
  if (motionSensor.permission !== 'granted')
    throw new Error('the motion permission is not granted');
  if (motionSensor.recordingStartTimeMs === null) throw new Error('recording is not subscribed');
  const oldestTimeMs = Math.max(
    startTimeMs,
    motionSensor.recordingStartTimeMs,
    Date.now() - historyDayCount * DAY_MS,
  );
  const samples = motionSensor.samples.filter(
    ({ timeMs }) => timeMs >= oldestTimeMs && timeMs < endTimeMs,
  );
  return { steps: sumBy(samples, (sample) => sample.stepCount) };
}

export const expoSensorsMock = {
  Pedometer: {
    isAvailableAsync: async () => motionSensor.isAvailable,
    getPermissionsAsync: async () => ({ status: motionSensor.permission }),
    async requestPermissionsAsync() {
      if (motionSensor.permission === 'undetermined')
        motionSensor.permission = motionSensor.promptResult;
      return { status: motionSensor.permission };
    },
    async getStepCountAsync(start, end) {
      if (Platform.OS === 'android')
        throw new Error('getStepCountAsync is not supported on Android');
      return queryHistory(start.getTime(), end.getTime(), 7);
    },
    watchStepCount(listener) {
      const subscription = { listener, steps: Platform.OS === 'android' ? 1 : 0 };
      motionSensor.subscriptions.add(subscription);
      if (Platform.OS === 'android') queueMicrotask(() => listener({ steps: 1 }));
      return { remove: () => motionSensor.subscriptions.delete(subscription) };
    },
  },
};

const stepRecordingModule = {
  isRecordingAvailableAsync: async () => true,
  async subscribeRecordingAsync() {
    if (motionSensor.permission !== 'granted')
      throw new Error('ACTIVITY_RECOGNITION is not granted');
    motionSensor.recordingStartTimeMs ??= Date.now();
  },
  async getStepCountAsync(startTimeMs, endTimeMs) {
    if (endTimeMs <= startTimeMs) throw new Error('endTimeMs must be after startTimeMs');
    return queryHistory(startTimeMs, endTimeMs, 10);
  },
};

export function getStepRecordingModule() {
  return Platform.OS === 'android' && motionSensor.hasRecordingModule ? stepRecordingModule : null;
}
