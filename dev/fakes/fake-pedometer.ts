import { sumBy } from '@all-one/domain/arrays';
import type { Unsubscribe } from '@all-one/sync/store';
import type { Pedometer, PedometerPermission } from '../../apps/mobile/src/services/pedometer';

export class FakePedometer implements Pedometer {
  permission: PedometerPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: PedometerPermission = 'granted';
  private readonly samples: { time: Date; stepCount: number }[] = [];
  private readonly sampleListeners = new Set<(stepCount: number) => void>();

  getPermission(): Promise<PedometerPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return Promise.resolve();
  }

  startRecording(): Promise<boolean> {
    return Promise.resolve(true);
  }

  queryStepCount(startTime: Date, endTime: Date): Promise<number> {
    const samples = this.samples.filter(({ time }) => time > startTime && time <= endTime);
    return Promise.resolve(sumBy(samples, (sample) => sample.stepCount));
  }

  watchStepCount(listener: (stepCount: number) => void): Unsubscribe {
    let totalStepCount = 0;

    function handleSample(stepCount: number): void {
      totalStepCount += stepCount;
      listener(totalStepCount);
    }

    this.sampleListeners.add(handleSample);
    return () => this.sampleListeners.delete(handleSample);
  }

  /** Adds to the history only, as when the app is closed. */
  recordSteps(stepCount: number, time: string | Date): void {
    this.samples.push({ time: new Date(time), stepCount });
  }

  /** Adds to the history now, and reports to the subscribers. */
  emitSteps(stepCount: number): void {
    this.recordSteps(stepCount, new Date());
    for (const listener of this.sampleListeners) listener(stepCount);
  }
}
