import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, type AvatarStatus } from '@/components/ui';
import { useFileSource } from '@/lib/files/useFileSource';
import { useMemberPresence } from '@/lib/hooks/chat';
import { useMember } from '@/lib/hooks/query/members';

export interface MemberAvatarProps {
  memberId: string;
  size?: number;
  /** Adds a live dot while the member is online: orange if they stepped away, and otherwise green. */
  hasPresence?: boolean;
}

export function MemberAvatar({ memberId, size, hasPresence = false }: MemberAvatarProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const photo = useFileSource(member?.photoId, 'preview');
  const presence = useMemberPresence(hasPresence ? memberId : null);
  const onlineStatus: AvatarStatus =
    presence?.attendanceStatus === 'away'
      ? { color: 'warning', label: t('attendance.status_away') }
      : { color: 'success', label: t('rooms.online') };
  return (
    <Avatar
      name={member?.name ?? ''}
      colorKey={memberId}
      size={size}
      photo={photo}
      status={presence?.isOnline ? onlineStatus : null}
    />
  );
}
