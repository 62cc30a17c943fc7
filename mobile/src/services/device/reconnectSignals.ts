import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when reachability may have changed. Only a request can tell whether it has. */
export function subscribeToReconnectSignals(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(listener),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
