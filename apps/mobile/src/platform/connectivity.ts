import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export function createConnectionStore(): StoreApi<boolean> {
  // The default reachability probe polls a Google host. Failed sync requests detect the same condition.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isConnected = createStore<boolean>(() => true);
  // isConnected is null while the state is unknown.
  NetInfo.addEventListener((state) => isConnected.setState(state.isConnected !== false));
  // iOS sends no event for a change in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return isConnected;
}
