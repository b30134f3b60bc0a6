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
  /** Has no effect when another message has replaced `message`. */
  dismissMessage(message: SnackbarMessage): void;
}

export function createSnackbarService(): SnackbarService {
  const currentMessage = createStore<SnackbarMessage | null>(() => null);

  function dismissMessage(message: SnackbarMessage): void {
    if (currentMessage.getState() === message) currentMessage.setState(null, true);
  }

  function showMessage(message: SnackbarMessage): void {
    currentMessage.setState(message, true);
    setTimeout(() => dismissMessage(message), DISPLAY_DURATION_MS);
  }

  return { currentMessage, showMessage, dismissMessage };
}
