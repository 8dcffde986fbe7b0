import { randomUUID } from 'expo-crypto';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { callEndpoint } from '@/api/http';
import { session } from '@/api/session';
import { runExclusive } from '@/api/storage/run-exclusive';
import { chatServicesStore } from '@/lib/hooks/chat';
import { useCurrentMember, useMemberStorage } from '@/lib/hooks/useSession';
import { createChatServices } from '@/services/chat/chat-services';
import type { AttachmentUploader } from '@/services/outbox';
import { combineSubscriptions, createSocketIoClient } from '@/services/socket';
import { connectToApp } from './connect-to-app';

export interface ChatServicesProviderProps {
  createSocket?: typeof createSocketIoClient;
  uploader?: AttachmentUploader;
  children: ReactNode;
}

/** Runs the socket, the sync engine and the outbox for the signed-in member. */
export function ChatServicesProvider({
  createSocket = createSocketIoClient,
  uploader,
  children,
}: ChatServicesProviderProps): ReactNode {
  const memberId = useCurrentMember().id;
  const storage = useMemberStorage();
  const services = useMemo(() => {
    const socket = createSocket({
      ...session,
      hasSessionEnded: () => session.store.getState().storage !== storage,
    });
    return createChatServices({
      memberId,
      socket,
      storage,
      uploader,
      callEndpoint,
      runExclusive,
      generateId: randomUUID,
    });
  }, [memberId, storage, createSocket, uploader]);

  useLayoutEffect(() => {
    chatServicesStore.setState({ services });
    return combineSubscriptions(connectToApp(services), services.startServices(), () =>
      chatServicesStore.setState({ services: null }),
    );
  }, [services]);

  const isRunning = useStore(chatServicesStore, (state) => state.services === services);
  return isRunning ? children : null;
}
