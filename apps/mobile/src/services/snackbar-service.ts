import { createStore, type StoreApi } from 'zustand/vanilla';

const DISPLAY_DURATION_MS = 7000;

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Messages with a button, such as Undo and Retry, which a native toast cannot have. */
export interface SnackbarService {
  currentMessage: StoreApi<SnackbarMessage | null>;
  showMessage(message: SnackbarMessage): void;
  /** With `message`, it has no effect when another message has replaced that one. */
  dismissMessage(message?: SnackbarMessage): void;
}

export function createSnackbarService(): SnackbarService {
  const currentMessage = createStore<SnackbarMessage | null>(() => null);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dismissMessage(message?: SnackbarMessage): void {
    if (message && message !== currentMessage.getState()) return;
    clearTimeout(timeoutId);
    currentMessage.setState(null, true);
  }

  function showMessage(message: SnackbarMessage): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => dismissMessage(), DISPLAY_DURATION_MS);
    currentMessage.setState(message, true);
  }

  return { currentMessage, showMessage, dismissMessage };
}
