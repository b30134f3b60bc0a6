import { onTestFinished, vi } from 'vitest';

/** For one test, makes `new Date(text)` carry an out-of-range field into the next one, as Hermes does. */
export function stubHermesDateParser() {
  class HermesDate extends Date {
    constructor(text) {
      const [year, month, ...otherFields] = text.match(/\d+/g).map(Number);
      super(Date.UTC(year, month - 1, ...otherFields));
    }
  }
  vi.stubGlobal('Date', HermesDate);
  onTestFinished(() => void vi.unstubAllGlobals());
}
