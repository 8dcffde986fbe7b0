// The first render needs i18next initialised and the stored appearance read.
import '@/lib/i18n/i18n';
import '@/theme/appearance';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from '@/tree-shaken/es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { connectivityStore } from '@/api/http/connectivity-store';
import { session } from '@/api/session';
import { loadIconFont } from '@/components/ui/Icon';
import { startFileCleanup } from '@/lib/files/session-cleanup';
import { resetDirectory } from '@/lib/hooks/query/members';
import { applyPreferredLanguage } from '@/lib/i18n/language-preference';
import { queryClient } from '@/lib/query';
import { startQueryPersistence } from '@/lib/query/query-persistence';
import { watchMutations, watchRefetches, watchSlowReads } from './request-toasts';

/** A catalogue that cannot be downloaded leaves the interface in its current language. */
function refreshLanguage(): Promise<void> {
  return applyPreferredLanguage().catch(noop);
}

function storeNetworkState({ isConnected }: NetworkState): void {
  connectivityStore.setState({ isNetworkAvailable: isConnected !== false });
}

function watchConnectivity(): void {
  void getNetworkStateAsync().then(storeNetworkState);
  addNetworkStateListener(storeNetworkState);
  connectivityStore.subscribe(({ isNetworkAvailable, isServerReachable }) =>
    onlineManager.setOnline(isNetworkAvailable && isServerReachable),
  );
  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
}

/** Sends a sign-out made offline: at start-up, and whenever the network or the app's focus returns. */
function watchPendingSignOuts(): void {
  void session.sendPendingSignOuts();
  connectivityStore.subscribe(
    ({ isNetworkAvailable }) => isNetworkAvailable && session.sendPendingSignOuts(),
  );
  focusManager.subscribe((isFocused) => isFocused && session.sendPendingSignOuts());
}

/** Replaces everything held in memory whenever another member, or no one, is signed in. */
function watchSession(): void {
  let stopPersistence: (() => void) | null = null;
  session.store.subscribe(({ storage }, previous) => {
    if (storage === previous.storage) return;
    stopPersistence?.();
    queryClient.clear();
    resetDirectory();
    stopPersistence = storage && startQueryPersistence(queryClient, storage.cache);
    if (storage) void refreshLanguage();
  });
}

/** Loads what the first screen needs from the device. It never waits for the server. */
export async function prepareApp(): Promise<void> {
  // If this fails, each icon tries again when it mounts.
  loadIconFont().catch(noop);
  watchConnectivity();
  watchPendingSignOuts();
  watchSession();
  watchMutations();
  watchRefetches();
  watchSlowReads();
  startFileCleanup();
  await session.restoreSession();
  await refreshLanguage();
}
