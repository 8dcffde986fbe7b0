import { createStore } from 'zustand/vanilla';

export type ConnectivityState = {
  /** The device has a network link. Internet access is not required, since the server may be on the LAN. */
  isNetworkAvailable: boolean;
  /** `false` from a failed socket connection until the next successful one. */
  isServerReachable: boolean;
};

export const connectivityStore = createStore<ConnectivityState>(() => ({
  isNetworkAvailable: true,
  isServerReachable: true,
}));
