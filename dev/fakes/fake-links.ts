import type { Unsubscribe } from '@all-one/sync/store';
import type { Links } from '../../apps/mobile/src/services/device-services';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  appSettingsOpenCount = 0;
  private readonly listeners = new Set<(url: string) => void>();

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
    return Promise.resolve();
  }

  emitUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
