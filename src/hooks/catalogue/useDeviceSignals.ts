import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const reportNetwork = ({ isConnected }: NetworkState) =>
  onlineManager.setOnline(isConnected !== false);

/** Lets stale and failed queries recover when the network, or the user, comes back. */
export function useDeviceSignals() {
  useEffect(() => {
    void getNetworkStateAsync().then(reportNetwork);
    const network = addNetworkStateListener(reportNetwork);
    const app = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      network.remove();
      app.remove();
    };
  }, []);
}
