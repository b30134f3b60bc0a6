import type { SecureStorage } from '../../apps/mobile/src/services/device-services';

export class FakeSecureStorage implements SecureStorage {
  /** False makes reads fail, as the iOS keychain does before the first unlock. */
  isReadable = true;
  readonly items = new Map<string, string>();

  getItem(key: string): Promise<string | null> {
    if (!this.isReadable) return Promise.reject(new Error('User interaction is not allowed'));
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  deleteItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}
