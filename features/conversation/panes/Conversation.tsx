import { memo, useMemo, useState, type ReactNode } from 'react';
import { GestureLoader } from '@/components/gestures';
import { useToggleReaction } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/query/members';
import { MessageOverlays } from '../actions/MessageOverlays';
import { ComposerArea } from '../composer/ComposerArea';
import { AttachmentDropZone } from '../composer/AttachmentDropZone';
import { ConversationContext, type ConversationActions, type MessageOverlay } from '../conversation-context';
import { hasReacted } from '../reactions/has-reacted';
import { Timeline, type TimelineProps } from '../timeline/Timeline';

interface ConversationProps extends TimelineProps {
  /** Must keep its identity between renders. */
  onOpenThread?: (parentId: string) => void;
}

/** The messages and the composer of a room, or with `parentId` of a thread. */
export const Conversation = memo(function Conversation({
  roomId,
  parentId,
  linkedMessageId,
  onOpenThread,
}: ConversationProps): ReactNode {
  const memberId = useCurrentMember().id;
  const { mutate: setReaction } = useToggleReaction();
  const [overlay, setOverlay] = useState<MessageOverlay | null>(null);
  const [editedMessageId, setEditedMessageId] = useState<string | null>(null);

  const actions = useMemo<ConversationActions>(
    () => ({
      openOverlay: setOverlay,
      openThread: onOpenThread,
      startEditing: setEditedMessageId,
      toggleReaction: (message, emoji) =>
        setReaction({ messageId: message.id, emoji, on: !hasReacted(message, emoji, memberId) }),
    }),
    [onOpenThread, setReaction, memberId],
  );

  return (
    <ConversationContext value={actions}>
      <AttachmentDropZone roomId={roomId} parentId={parentId}>
        <GestureLoader>
          <Timeline
            key={linkedMessageId}
            roomId={roomId}
            parentId={parentId}
            linkedMessageId={linkedMessageId}
          />
        </GestureLoader>
        <ComposerArea
          roomId={roomId}
          parentId={parentId}
          editedMessageId={editedMessageId}
          onStopEditing={() => setEditedMessageId(null)}
        />
      </AttachmentDropZone>
      {overlay && <MessageOverlays roomId={roomId} overlay={overlay} onClose={() => setOverlay(null)} />}
    </ConversationContext>
  );
});
