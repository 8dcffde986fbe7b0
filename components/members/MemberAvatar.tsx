import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui';
import { useFileSource } from '@/lib/files/useFileSource';
import { useMemberPresence } from '@/lib/hooks/chat';
import { useMember } from '@/lib/hooks/query/members';

export interface MemberAvatarProps {
  memberId: string;
  size?: number;
  /** Adds a live dot while the member is online. */
  hasPresence?: boolean;
}

export function MemberAvatar({ memberId, size, hasPresence = false }: MemberAvatarProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const photo = useFileSource(member?.photoId, 'preview');
  const presence = useMemberPresence(hasPresence ? memberId : null);
  return (
    <Avatar
      name={member?.name ?? ''}
      colorKey={memberId}
      size={size}
      photo={photo}
      status={presence?.isOnline ? { color: 'success', label: t('rooms.online') } : null}
    />
  );
}
