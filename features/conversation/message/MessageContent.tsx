import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileAttachment } from '@/components/files';
import { MessageText } from '@/components/message-text/MessageText';
import { Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { Emoticon } from '@/features/emoticons';
import { PendingFileCard } from '@/features/files';
import type { OutboxEntry } from '@/services/outbox';
import { noop } from '@/tree-shaken/es-toolkit';
import { AlertBubble } from './AlertBubble';
import { Bubble } from './Bubble';

function TextBubble({ body, isOwn }: { body: string | undefined; isOwn: boolean }): ReactNode {
  if (!body) return null;
  return (
    <Bubble isOwn={isOwn}>
      <MessageText body={body} isOwn={isOwn} />
    </Bubble>
  );
}

export function MessageContent({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  if (message.deletedAt) {
    return (
      <Bubble isOwn={isOwn} isEmpty>
        <Text color="mutedText">{t('rooms.preview.deleted')}</Text>
      </Bubble>
    );
  }
  if (message.alert) return <AlertBubble alert={message.alert} />;
  return (
    <>
      {/* A long press opens the message menu. The handler keeps its release from also opening the file. */}
      {message.kind === 'file' && <FileAttachment file={message.file} onLongPress={noop} />}
      {message.emoticonRef !== null && <Emoticon emoticonRef={message.emoticonRef} />}
      <TextBubble body={message.body} isOwn={isOwn} />
    </>
  );
}

/** The content of a message that is still in the outbox. */
export function EntryContent({ entry }: { entry: OutboxEntry }): ReactNode {
  return (
    <>
      {entry.attachment && <PendingFileCard entry={entry} attachment={entry.attachment} />}
      {entry.emoticonRef !== undefined && <Emoticon emoticonRef={entry.emoticonRef} />}
      <TextBubble body={entry.body} isOwn />
    </>
  );
}
