import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

// iOS reports `inactive` behind a system dialog, where the app is still visible and running.
export function createForegroundStore(): StoreApi<boolean> {
  const isForeground = createStore<boolean>(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (appState) =>
    isForeground.setState(appState !== 'background'),
  );
  return isForeground;
}
