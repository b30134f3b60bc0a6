import type { Haptics } from '../../apps/mobile/src/services/device-services';

export class FakeHaptics implements Haptics {
  readonly calls: (keyof Haptics)[] = [];

  confirmWrite(): void {
    this.calls.push('confirmWrite');
  }

  signalError(): void {
    this.calls.push('signalError');
  }

  signalTimerEnd(): void {
    this.calls.push('signalTimerEnd');
  }
}
