import { useStore } from 'zustand';
import { connectivityStore } from '@/api/http/connectivity-store';

/** Whether the device has a network and the server answers on it. */
export function useIsOnline(): boolean {
  return useStore(connectivityStore, (state) => state.isNetworkAvailable && state.isServerReachable);
}
