import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import { FileThumbnail, openFile } from '@/components/files';
import { IconButton, ListRow, QueryState, Sheet } from '@/components/ui';
import type { RoomFile } from '@/contract/files';
import { getMessagePath } from '@/lib/chat';
import { getDisplayName, useMembersById } from '@/lib/hooks/query/members';
import { formatFileSize, formatListTimestamp } from '@/lib/i18n';
import { uniqBy } from '@/tree-shaken/es-toolkit';
import { useRoomFiles } from '../hooks/useRoomFiles';

export function RoomFilesSheet({ roomId, onClose }: { roomId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const membersById = useMembersById();
  const query = useRoomFiles(roomId);
  const gallery = uniqBy(query.data?.map(({ file }) => file) ?? [], ({ id }) => id);

  function showMessage(messageId: string): void {
    onClose();
    router.navigate(getMessagePath({ roomId, id: messageId }));
  }

  const renderItem: ListRenderItem<RoomFile> = ({ item: { file, senderId, createdAt, messageId } }) => (
    <ListRow
      leading={<FileThumbnail file={file} />}
      title={file.name}
      subtitle={[
        formatFileSize(file.sizeBytes),
        getDisplayName(membersById.get(senderId ?? '')),
        formatListTimestamp(createdAt),
      ].join(' · ')}
      onPress={() => openFile(file, gallery)}
      actions={
        <IconButton
          icon="chatbubble-outline"
          variant="plain"
          label={t('files.showMessage', { name: file.name })}
          onPress={() => showMessage(messageId)}
        />
      }
    />
  );

  return (
    <Sheet title={t('files.title')} layout="list" onClose={onClose}>
      <QueryState
        query={query}
        empty={{ icon: 'documents-outline', title: t('files.emptyTitle'), message: t('files.emptyRoom') }}
      >
        {(items) => (
          <FlatList
            data={items}
            keyExtractor={({ messageId }) => messageId}
            renderItem={renderItem}
            onEndReached={query.loadMore}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
