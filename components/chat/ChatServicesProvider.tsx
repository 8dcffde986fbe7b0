import { type ReactNode, useEffect, useMemo } from 'react';
import { callEndpoint } from '@/api/http';
import { session } from '@/api/session';
import { runExclusive } from '@/api/storage/run-exclusive';
import { useAppServices } from '@/lib/app-services';
import { ChatServicesContext } from '@/lib/hooks/chat';
import { useCurrentMember, useMemberStorage } from '@/lib/hooks/useSession';
import { createChatServices } from '@/services/chat/chat-services';
import { attachmentUploader } from '@/services/files/attachment-uploader';
import { generateId } from '@/services/generate-id';
import { combineSubscriptions } from '@/services/socket';
import { connectToApp } from './connect-to-app';

/** Runs the socket, the sync engine and the outbox for the signed-in member. */
export function ChatServicesProvider({ children }: { children: ReactNode }): ReactNode {
  const { createSocket } = useAppServices();
  const memberId = useCurrentMember().id;
  const storage = useMemberStorage();
  const services = useMemo(() => {
    const hasSessionEnded = (): boolean => session.store.getState().storage !== storage;
    const socket = createSocket({ ...session, hasSessionEnded });
    return createChatServices({
      memberId,
      socket,
      storage,
      callEndpoint,
      runExclusive,
      generateId,
      uploader: attachmentUploader,
    });
  }, [memberId, storage, createSocket]);

  useEffect(() => combineSubscriptions(connectToApp(services), services.startServices()), [services]);

  return <ChatServicesContext value={services}>{children}</ChatServicesContext>;
}
