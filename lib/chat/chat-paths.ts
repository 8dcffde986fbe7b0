export function getRoomPath(roomId: string): `/chats/${string}` {
  return `/chats/${roomId}`;
}

/** Opens the room at the message, or at its thread for a reply. */
export function getMessagePath({ roomId, id }: { roomId: string; id: string }): `/chats/${string}` {
  return `${getRoomPath(roomId)}?message=${id}`;
}
