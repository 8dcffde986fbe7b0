import type { ReactNode } from 'react';
import { MemberAvatar } from '@/components/members';
import { type IconName, IconTile } from '@/components/ui';
import type { Room } from '@/contract/rooms';
import { usePeerId } from '@/lib/hooks/chat';

export interface RoomAvatarProps {
  room: Room;
  size?: number;
}

function getRoomIcon({ type, isPublic, name }: Room): IconName {
  if (type === 'channel') return isPublic ? 'hash' : 'lock-closed';
  if (type === 'group') return 'people';
  // A direct room without a peer holds an internal system's notices if it has a name, and otherwise notes to self.
  return name ? 'megaphone' : 'bookmark';
}

export function RoomAvatar({ room, size = 44 }: RoomAvatarProps): ReactNode {
  const peerId = usePeerId(room.id);
  if (peerId) return <MemberAvatar memberId={peerId} size={size} hasPresence />;
  return <IconTile icon={getRoomIcon(room)} size={size} />;
}
