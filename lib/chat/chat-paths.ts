export function getRoomPath(roomId: string): `/chats/${string}` {
  return `/chats/${roomId}`;
}

export function getThreadPath(roomId: string, parentId: string): `/chats/${string}` {
  return `${getRoomPath(roomId)}?thread=${parentId}`;
}

/** Opens the room at the message, or at its thread for a reply. */
export function getMessagePath({ roomId, id }: { roomId: string; id: string }): `/chats/${string}` {
  return `${getRoomPath(roomId)}?message=${id}`;
}
