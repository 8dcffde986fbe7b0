import { AppState } from 'react-native';
import { connectivityStore } from '@/api/http/connectivity-store';
import { changedEvent } from '@/contract/realtime';
import { invalidateQueries, invalidateTopic } from '@/lib/query';
import type { ChatServices } from '@/services/chat/chat-services';
import { combineSubscriptions, subscribeToConnection, type Unsubscribe } from '@/services/socket';

/** Joins the services to the app's lifecycle, its connectivity state and its query cache. */
export function connectToApp({ socket, sync, resumeServices }: ChatServices): Unsubscribe {
  // The socket stays open in the background, because a call needs it there.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeServices();
    else void sync.saveCache();
  });

  return combineSubscriptions(
    () => appStateSubscription.remove(),
    // The old connection is broken after either change, and a server on this computer answers without a network.
    connectivityStore.subscribe((current, previous) => {
      if (current.isNetworkAvailable !== previous.isNetworkAvailable) socket.openConnection();
    }),
    socket.store.subscribe(({ status }) => {
      connectivityStore.setState({ isServerReachable: status !== 'unreachable' });
    }),
    () => connectivityStore.setState({ isServerReachable: true }),
    socket.subscribeToEvent(changedEvent, ({ topic }) => void invalidateTopic(topic)),
    // `changed` events are not replayed, so any query may be stale after time without a connection.
    subscribeToConnection(socket, (isConnected) => {
      if (isConnected) void invalidateQueries();
    }),
  );
}
