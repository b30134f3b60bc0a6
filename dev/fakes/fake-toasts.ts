import type { Toast, Toasts } from '../../apps/mobile/src/services/device-services';

export class FakeToasts implements Toasts {
  readonly shownToasts: Toast[] = [];

  showToast(toast: Toast): void {
    this.shownToasts.push(toast);
  }
}
