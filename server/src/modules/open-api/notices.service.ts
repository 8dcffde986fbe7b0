import { and, eq } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';
import type { Message } from '@/contract/messages';
import type { Notice } from '@/contract/open-api';
import type { ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction } from '../../db/database';
import { createFieldError, createNotFoundError } from '../../errors/api-error';
import type { ApiKeyActor } from '../api-keys/api-key-authorization.service';
import { getMember } from '../members/directory.service';
import { postMessage } from '../messages/sending.service';
import { getJoinedRoom } from '../rooms/room-access';
import { insertRoomMembers } from '../rooms/room-members.service';
import { changeRooms, getWriter } from '../rooms/room-transaction';
import { rooms } from '../rooms/rooms.tables';
import { loadMemberLookup } from './member-lookup.service';

/** A key reaches the workspace's public channels, and the private rooms that its creator is in now. */
async function assertRoomAccess(executor: Executor, apiKey: ApiKeyActor, roomId: string): Promise<void> {
  const isPublicChannel = and(
    eq(rooms.id, roomId),
    eq(rooms.workspaceId, apiKey.workspaceId),
    eq(rooms.isPublic, true),
  );
  if ((await executor.$count(rooms, isPublicChannel)) > 0) return;
  // Deactivation keeps a member's room memberships, so that a reactivation restores them.
  const creator = await getMember(executor, apiKey.workspaceId, apiKey.createdBy);
  if (creator.status === 'deactivated') throw createNotFoundError('Room');
  await getJoinedRoom(executor, creator.id, roomId);
}

/** Returns the id of the direct room, named after the key, whose only member is the recipient. */
async function ensureNoticeRoom(
  context: ServerContext,
  apiKey: ApiKeyActor,
  notice: Notice,
): Promise<string> {
  const { apiKeyId, workspaceId, label: name, createdBy } = apiKey;
  const getRecipient = await loadMemberLookup(context.db, workspaceId, [notice]);
  const recipient = getRecipient(notice);
  if (recipient.status === 'deactivated') {
    throw createFieldError({ [notice.memberId ? 'memberId' : 'email']: 'unknown_member' });
  }
  const directKey = `notice:${apiKeyId}:${recipient.id}`;
  const createdAt = context.clock.now().toISOString();

  return runTransaction(context.db, async (tx) => {
    const [created] = await tx
      .insert(rooms)
      .values({ type: 'direct', workspaceId, name, directKey, createdBy, createdAt })
      .onConflictDoNothing({ target: rooms.directKey })
      .returning({ id: rooms.id });
    if (created) {
      await changeRooms(context, tx, [created.id], (writers) =>
        insertRoomMembers(getWriter(writers, created.id), [recipient.id]),
      );
      return created.id;
    }
    return getFirstRow(await tx.select({ id: rooms.id }).from(rooms).where(eq(rooms.directKey, directKey)))
      .id;
  });
}

export async function postNotice(
  context: ServerContext,
  apiKey: ApiKeyActor,
  notice: Notice,
  idempotencyKey?: string,
): Promise<Message> {
  if (notice.roomId) await assertRoomAccess(context.db, apiKey, notice.roomId);
  return postMessage(context, {
    kind: 'integration',
    roomId: notice.roomId ?? (await ensureNoticeRoom(context, apiKey, notice)),
    // The key's id is the namespace, so two systems can use the same idempotency key.
    clientId: idempotencyKey && deriveUuid(idempotencyKey, apiKey.apiKeyId),
    senderLabel: apiKey.label,
    body: notice.body,
  });
}
