import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatFileDetails } from '@/components/files';
import { openFileSource } from '@/components/files/open-file-source';
import { ListRow } from '@/components/ui';
import type { Citation } from '@/contract/assistant';
import { getMessagePath } from '@/lib/chat';
import { useRoomTitle } from '@/lib/hooks/chat';
import { useDisplayName } from '@/lib/hooks/query/members';
import { formatRelativeDay } from '@/lib/i18n';
import { getPostPath } from '@/lib/post-path';

export interface CitationRowProps<Type = Citation['type']> {
  citation: Citation & { type: Type };
  /** The marker that refers to it in the answer, such as `[1]`. */
  marker: string;
}

function MessageCitationRow({ citation, marker }: CitationRowProps<'message'>): ReactNode {
  const senderName = useDisplayName(citation.senderId);
  const roomTitle = useRoomTitle(citation.roomId);
  return (
    <ListRow
      role="link"
      icon="chatbubble-outline"
      title={`${marker} ${citation.senderLabel ?? senderName}`}
      subtitle={`${roomTitle} · ${formatRelativeDay(citation.createdAt)}`}
      onPress={() => router.push(getMessagePath(citation))}
    />
  );
}

export function CitationRow({ citation, marker }: CitationRowProps): ReactNode {
  switch (citation.type) {
    case 'message':
      return <MessageCitationRow citation={citation} marker={marker} />;
    case 'post':
      return (
        <ListRow
          role="link"
          icon="newspaper-outline"
          title={`${marker} ${citation.title}`}
          subtitle={formatRelativeDay(citation.createdAt)}
          onPress={() => router.push(getPostPath(citation.id))}
        />
      );
    case 'file':
      return (
        <ListRow
          role="link"
          icon="document-text-outline"
          title={`${marker} ${citation.file.name}`}
          subtitle={formatFileDetails(citation.file)}
          onPress={() => openFileSource(citation.file, citation.source)}
        />
      );
  }
}
