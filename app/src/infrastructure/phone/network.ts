import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { Network } from '../../domain/network';

/**
 * Not `isInternetReachable`: the server may be on a building's own network. In doubt a request finds out, and Android
 * calls a kind of link that it doesn't know, such as USB or satellite, disconnected.
 */
const isConnected = (state: NetworkState) =>
  state.isConnected !== false || state.type === NetworkStateType.UNKNOWN;

export const network: Network = {
  watch(listener) {
    let awaitsFirstAnswer = true;
    const subscription = addNetworkStateListener((state) => {
      awaitsFirstAnswer = false;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .then(isConnected, () => true)
      .then((connected) => awaitsFirstAnswer && listener(connected));
    return () => {
      awaitsFirstAnswer = false;
      subscription.remove();
    };
  },
};
