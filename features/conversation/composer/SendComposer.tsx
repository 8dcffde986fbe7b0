import { useMutation } from '@tanstack/react-query';
import { noop } from '@/tree-shaken/es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadTray } from '@/components/files';
import { canEditMessage } from '@/contract/messages';
import { useStagedFiles } from '@/features/files';
import { useChatServices, useDraft, useRoomState } from '@/lib/hooks/chat';
import { HAS_MOUSE } from '@/lib/pointer';
import type { TimelineRef } from '@/services/sync';
import { useIsWide } from '@/theme';
import { useConversationActions } from '../conversation-context';
import { Composer, type ComposerProps } from './Composer';
import { ComposerAttachButton } from './ComposerAttachButton';
import { EmoticonButton } from './EmoticonButton';

// A placeholder is cut off without an ellipsis, so it names the channel only where that fits.
const NAMED_PLACEHOLDER_MIN_WINDOW_WIDTH = 1024;
const PLACEHOLDER_NAME_MAX_LENGTH = 20;

type DraftComposerProps = TimelineRef & Omit<ComposerProps, 'value' | 'onChange'>;

/** Subscribes to the draft below `SendComposer`, so that a keystroke does not render its buttons and tray. */
function DraftComposer({ roomId, parentId, ...props }: DraftComposerProps): ReactNode {
  const { drafts, typing } = useChatServices();
  const draftBody = useDraft(roomId, parentId);

  function handleChange(body: string): void {
    drafts.saveDraft({ roomId, parentId }, body);
    if (body) typing.reportTyping({ roomId, parentId });
  }

  return <Composer {...props} roomId={roomId} value={draftBody} onChange={handleChange} />;
}

export function SendComposer({ roomId, parentId }: TimelineRef): ReactNode {
  const { t } = useTranslation();
  const { outbox, sync } = useChatServices();
  const { startEditing } = useConversationActions();
  const { mutateAsync: enqueueMessage } = useMutation({ mutationFn: outbox.enqueueMessage });
  const isWide = useIsWide(NAMED_PLACEHOLDER_MIN_WINDOW_WIDTH);
  const channelName = useRoomState(roomId, ({ room }) => (room.type === 'channel' ? room.name : null));
  const timeline = { roomId, parentId };
  const stagedFiles = useStagedFiles(timeline);
  const label = t(parentId ? 'conversation.reply' : 'conversation.message');
  const hasNamedPlaceholder =
    isWide && !parentId && channelName && channelName.length <= PLACEHOLDER_NAME_MAX_LENGTH;

  // The text is its own message, so that cancelling an upload cannot discard it.
  async function handleSubmit(body: string): Promise<void> {
    if (body) await enqueueMessage({ ...timeline, body });
    // Copying a large file takes seconds, during which the sent text must not remain a draft.
    void stagedFiles.sendFiles();
  }

  function editLastMessage(): void {
    const state = sync.store.getState().rooms[roomId];
    const lastMessage = state?.messages.findLast(
      (message) =>
        message.parentId === (parentId ?? null) &&
        message.kind === 'text' &&
        canEditMessage(message, state.membership.memberId),
    );
    if (lastMessage) startEditing(lastMessage.id);
  }

  return (
    <>
      <UploadTray items={stagedFiles.items} removeItem={stagedFiles.removeItem} isHorizontal />
      <DraftComposer
        {...timeline}
        label={label}
        placeholder={hasNamedPlaceholder ? t('conversation.messageChannel', { name: channelName }) : label}
        autoFocus={HAS_MOUSE}
        submitButton={{ icon: 'arrow-up', label: t('conversation.send') }}
        hasAttachments={stagedFiles.items.length > 0}
        leadingButton={<ComposerAttachButton onPick={stagedFiles.addFiles} />}
        inputButton={
          <EmoticonButton
            onSelect={(emoticonRef) => enqueueMessage({ ...timeline, emoticonRef }).catch(noop)}
          />
        }
        onSubmit={handleSubmit}
        onEditLastMessage={editLastMessage}
      />
    </>
  );
}
