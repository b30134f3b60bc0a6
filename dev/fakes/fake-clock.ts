import type { Clock } from '@all-one/domain/dates';

export class FakeClock implements Clock {
  private timeMs: number;

  constructor(time: string = '2027-01-14T12:00:00.000Z') {
    this.timeMs = Date.parse(time);
  }

  now(): Date {
    return new Date(this.timeMs);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
