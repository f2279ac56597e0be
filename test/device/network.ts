import type { NetworkState } from 'expo-network';

// Stands in for expo-network.

const listeners = new Set<(state: NetworkState) => void>();
let isConnected = true;

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(
  listener: (state: NetworkState) => void,
) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach(listener => listener({ isConnected }));
}
