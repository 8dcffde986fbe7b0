import { type ReactNode, useEffect, useMemo } from 'react';
import { useAppServices } from '@/lib/app-services';
import { getRoomTitle } from '@/lib/chat';
import { useChatServices } from '@/lib/hooks/chat';
import { directoryStore, useCurrentMember } from '@/lib/hooks/query/members';
import { createCallController } from '@/services/calls/call-controller';
import { followCallAudio } from '@/services/calls/device/call-audio';
import { generateId } from '@/services/generate-id';
import { combineSubscriptions } from '@/services/socket';
import { disconnectInBackground } from '../background-connection';
import { followCallNotification } from '../call-notification';
import { showCallEndToast, showVideoFailureToast } from '../call-toasts';
import { CallControllerContext } from '../hooks/useCallController';
import { CallBarFrame } from './CallBarFrame';
import { IncomingCall } from './IncomingCall';

/** Runs the signed-in member's calls, and shows the call bar and incoming calls above every screen. */
export function CallsProvider({ children }: { children: ReactNode }): ReactNode {
  const memberId = useCurrentMember().id;
  const { socket, sync, outbox } = useChatServices();
  const { loadCallMedia, createPushGateway } = useAppServices();
  const controller = useMemo(
    () =>
      createCallController({
        memberId,
        socket,
        generateId,
        loadMedia: loadCallMedia,
        onCallEnd: showCallEndToast,
        onVideoFailure: showVideoFailureToast,
      }),
    [memberId, socket, loadCallMedia],
  );

  useEffect(() => {
    function getCallTitle(roomId: string): string {
      const room = sync.store.getState().rooms[roomId];
      return room ? getRoomTitle(room, directoryStore.getState().membersById) : '';
    }
    // The controller stops first, so that the other two see its call end.
    return combineSubscriptions(
      controller.startController(),
      followCallAudio(controller),
      followCallNotification(controller, getCallTitle),
    );
  }, [controller, sync]);

  useEffect(() => {
    if (createPushGateway) return undefined;
    return disconnectInBackground({ socket, sync, outbox }, controller);
  }, [createPushGateway, socket, sync, outbox, controller]);

  return (
    <CallControllerContext value={controller}>
      <CallBarFrame>{children}</CallBarFrame>
      <IncomingCall />
    </CallControllerContext>
  );
}
