import * as Network from 'expo-network';

import type { Connectivity } from './connectivity';

export const deviceConnectivity: Connectivity = {
  async isOnline() {
    const state = await Network.getNetworkStateAsync();
    return state.isConnected !== false;
  },
  onChange(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(state.isConnected !== false),
    );
    return () => subscription.remove();
  },
};
