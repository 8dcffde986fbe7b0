import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { ListRow, QueryState, Sheet, Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useUnreadMemberList } from '@/lib/hooks/chat';
import { getDisplayName, useMember } from '@/lib/hooks/query/members';

interface MemberListSheetProps {
  message: Message;
  onClose: () => void;
}

function MemberRow({ memberId, trailing }: { memberId: string; trailing?: ReactNode }): ReactNode {
  const member = useMember(memberId);
  return (
    <ListRow
      title={getDisplayName(member)}
      subtitle={member?.title}
      leading={<MemberAvatar memberId={memberId} size={38} />}
      trailing={trailing}
    />
  );
}

export function UnreadMembersSheet({ message, onClose }: MemberListSheetProps): ReactNode {
  const { t } = useTranslation();
  const list = useUnreadMemberList(message);
  return (
    <Sheet title={t('conversation.notReadYet')} layout="list" onClose={onClose}>
      <QueryState query={list} empty={{ icon: 'checkmark-done', title: t('conversation.readByEveryone') }}>
        {(memberIds) => (
          <FlatList
            data={memberIds}
            keyExtractor={(memberId) => memberId}
            renderItem={({ item }) => <MemberRow memberId={item} />}
            onEndReached={list.loadMore}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

export function ReactionsSheet({ message, onClose }: MemberListSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('conversation.whoReacted')} layout="list" onClose={onClose}>
      <FlatList
        data={message.reactions.flatMap(({ emoji, memberIds }) =>
          memberIds.map((memberId) => ({ emoji, memberId })),
        )}
        keyExtractor={({ emoji, memberId }) => emoji + memberId}
        renderItem={({ item }) => (
          <MemberRow memberId={item.memberId} trailing={<Text variant="title">{item.emoji}</Text>} />
        )}
      />
    </Sheet>
  );
}
