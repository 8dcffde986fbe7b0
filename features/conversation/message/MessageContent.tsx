import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import type { OutboxEntry } from '@/services/outbox';
import { MessageText } from '../text/MessageText';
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
  return <TextBubble body={message.body} isOwn={isOwn} />;
}

/** The content of a message that is still in the outbox. */
export function EntryContent({ entry }: { entry: OutboxEntry }): ReactNode {
  return <TextBubble body={entry.body} isOwn />;
}
