import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatServices, useRoomState } from '@/lib/hooks/chat';
import type { TimelineRef } from '@/services/sync';
import { useIsWide } from '@/theme';
import { HAS_MOUSE } from '../pointer';
import { Composer } from './Composer';

export function SendComposer({ roomId, parentId }: TimelineRef): ReactNode {
  const { t } = useTranslation();
  const { drafts, outbox, typing } = useChatServices();
  const { mutateAsync: enqueueMessage } = useMutation({ mutationFn: outbox.enqueueMessage });
  const isWide = useIsWide();
  const channelName = useRoomState(roomId, ({ room }) => (room.type === 'channel' ? room.name : null));
  const timeline = { roomId, parentId };
  const label = t(parentId ? 'conversation.reply' : 'conversation.message');

  function handleChange(body: string): void {
    drafts.saveDraft(timeline, body);
    if (body) typing.reportTyping(timeline);
  }

  return (
    <Composer
      roomId={roomId}
      label={label}
      placeholder={
        isWide && channelName && !parentId ? t('conversation.messageChannel', { name: channelName }) : label
      }
      initialBody={drafts.getDraft(timeline)}
      autoFocus={HAS_MOUSE}
      submitButton={{ icon: 'arrow-up', label: t('conversation.send') }}
      onChange={handleChange}
      onSubmit={(body) => enqueueMessage({ ...timeline, body })}
    />
  );
}
