import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberAvatarLink } from '@/components/members/MemberAvatarLink';
import { IconTile, Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { getDisplayName, useMember } from '@/lib/hooks/query/members';
import { AVATAR_SIZE } from './row-styles';

export function SenderAvatar({ message: { senderId } }: { message: Message }): ReactNode {
  if (!senderId) return <IconTile icon="extension-puzzle" size={AVATAR_SIZE} />;
  return <MemberAvatarLink memberId={senderId} size={AVATAR_SIZE} />;
}

export function SenderName({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const sender = useMember(message.senderId);
  const department = useDepartmentTree().departmentsById.get(sender?.departmentId ?? '');
  // An integration chooses its own label, so it is marked to distinguish it from a member of that name.
  const parts = message.senderLabel
    ? [message.senderLabel, t('conversation.integration')]
    : [getDisplayName(sender), department?.name];
  return (
    <Text variant="caption" color="mutedText" numberOfLines={1}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
