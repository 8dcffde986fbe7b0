import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui';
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
  const presence = useMemberPresence(hasPresence ? memberId : null);
  return (
    <Avatar
      name={member?.name ?? ''}
      colorKey={memberId}
      size={size}
      status={presence?.isOnline ? { color: 'success', label: t('rooms.online') } : null}
    />
  );
}
