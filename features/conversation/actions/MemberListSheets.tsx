import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { ListRow, QueryState, Sheet, Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useRoom, useSyncedUnreadCount, useUnreadMemberList } from '@/lib/hooks/chat';
import { getDisplayName, useMember } from '@/lib/hooks/query/members';

/** A sheet fits its height to this many rows. A longer list is virtualised. */
const MAX_SHORT_LIST_LENGTH = 8;

interface MemberListSheetProps {
  message: Message;
  onClose: () => void;
}

interface MemberRowProps {
  memberId: string;
  emoji?: string;
}

interface MemberRowsProps {
  rows: MemberRowProps[];
  isLong: boolean;
  onEndReached?: () => void;
}

function getRowKey({ memberId, emoji = '' }: MemberRowProps): string {
  return emoji + memberId;
}

function MemberRow({ memberId, emoji }: MemberRowProps): ReactNode {
  const member = useMember(memberId);
  return (
    <ListRow
      title={getDisplayName(member)}
      subtitle={member?.title}
      leading={<MemberAvatar memberId={memberId} size={38} />}
      trailing={emoji && <Text variant="title">{emoji}</Text>}
    />
  );
}

function MemberRows({ rows, isLong, onEndReached }: MemberRowsProps): ReactNode {
  if (!isLong) return rows.map((row) => <MemberRow key={getRowKey(row)} {...row} />);
  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <MemberRow {...item} />}
      onEndReached={onEndReached}
    />
  );
}

export function UnreadMembersSheet({ message, onClose }: MemberListSheetProps): ReactNode {
  const { t } = useTranslation();
  const list = useUnreadMemberList(message);
  const room = useRoom(message.roomId);
  const unreadCount = useSyncedUnreadCount(message);
  // Fixed at opening, so that an arriving receipt does not change the sheet's layout.
  const [isLong] = useState(room?.isLarge || unreadCount > MAX_SHORT_LIST_LENGTH);
  return (
    <Sheet title={t('conversation.notReadYet')} layout={isLong ? 'list' : 'rows'} onClose={onClose}>
      <QueryState query={list} empty={{ icon: 'checkmark-done', title: t('conversation.readByEveryone') }}>
        {(memberIds) => (
          <MemberRows
            rows={memberIds.map((memberId) => ({ memberId }))}
            isLong={isLong}
            onEndReached={list.loadMore}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

export function ReactionsSheet({ message, onClose }: MemberListSheetProps): ReactNode {
  const { t } = useTranslation();
  const rows = message.reactions.flatMap(({ emoji, memberIds }) =>
    memberIds.map((memberId) => ({ emoji, memberId })),
  );
  const [isLong] = useState(rows.length > MAX_SHORT_LIST_LENGTH);
  return (
    <Sheet title={t('conversation.whoReacted')} layout={isLong ? 'list' : 'rows'} onClose={onClose}>
      <MemberRows rows={rows} isLong={isLong} />
    </Sheet>
  );
}
