import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { createMentionToken, EVERYONE } from '@/contract/mentions';
import type { Message } from '@/contract/messages';
import type { ServerContext } from '@/server/src/context';
import { pinMessage } from '@/server/src/modules/messages/message-changes.service';
import { getReactionQueue } from '@/server/src/modules/messages/reactions.service';
import { sendMessage } from '@/server/src/modules/messages/sending.service';
import { getReceiptQueue } from '@/server/src/modules/receipts/receipts.service';
import { updateMembership } from '@/server/src/modules/rooms/memberships.service';
import { createRoom } from '@/server/src/modules/rooms/rooms.service';
import type { DemoCompany, DemoMemberKey } from './company';
import { DEMO_CONVERSATIONS, type DemoConversation, type DemoLine } from './conversations';

type Actors = DemoCompany['actors'];

function resolveMentions(actors: Actors, body: string): string {
  return body.replace(/@(\w+)/g, (_mention, key: DemoMemberKey | typeof EVERYONE) =>
    createMentionToken(key === EVERYONE ? key : actors[key].memberId),
  );
}

function listMemberKeys(actors: Actors, { memberKeys }: DemoConversation): DemoMemberKey[] {
  return memberKeys ?? (Object.keys(actors) as DemoMemberKey[]);
}

async function sendLine(
  context: ServerContext,
  actors: Actors,
  destination: { roomId: string; parentId?: string },
  [senderKey, body, { reactions = {}, replies = [], isPinned } = {}]: DemoLine,
): Promise<Message> {
  const senderId = actors[senderKey].memberId;
  const message = await sendMessage(context, senderId, {
    ...destination,
    clientId: randomUUID(),
    body: resolveMentions(actors, body),
  });
  for (const [emoji, keys] of Object.entries(reactions)) {
    const toggles = keys.map((key) => ({
      memberId: actors[key].memberId,
      messageId: message.id,
      emoji,
      on: true,
    }));
    await Promise.all(toggles.map(getReactionQueue(context).enqueueItem));
  }
  for (const reply of replies)
    await sendLine(context, actors, { ...destination, parentId: message.id }, reply);
  if (isPinned) await pinMessage(context, senderId, message.id, true);
  return message;
}

async function seedMemberships(
  context: ServerContext,
  actors: Actors,
  conversation: DemoConversation,
  roomId: string,
  seqs: number[],
): Promise<void> {
  const { unreadCounts = {}, favoriteOf = [], mutedBy = [] } = conversation;
  const receipts = listMemberKeys(actors, conversation).map((key) => {
    const firstUnreadSeq = seqs[seqs.length - (unreadCounts[key] ?? 0)] ?? Math.max(...seqs) + 1;
    return { roomId, memberId: actors[key].memberId, seq: firstUnreadSeq - 1 };
  });
  await Promise.all(receipts.map(getReceiptQueue(context).enqueueItem));
  for (const key of favoriteOf) await updateMembership(context, actors[key], roomId, { isFavorite: true });
  for (const key of mutedBy) await updateMembership(context, actors[key], roomId, { muted: true });
}

async function seedConversation(
  context: ServerContext,
  actors: Actors,
  conversation: DemoConversation,
): Promise<void> {
  const { type, name, topic, isPublic = false, lines } = conversation;
  const [firstMinutesAgo, lastMinutesAgo] = conversation.minutesAgo;
  const minutesPerLine = (firstMinutesAgo - lastMinutesAgo) / Math.max(lines.length - 1, 1);
  let time = dayjs(context.clock.now()).subtract(firstMinutesAgo, 'minute');
  const pastContext = { ...context, clock: { now: () => time.toDate() } };

  const [[creatorKey]] = lines;
  const memberIds = listMemberKeys(actors, conversation).map((key) => actors[key].memberId);
  const { id: roomId } = await createRoom(pastContext, actors[creatorKey], {
    type,
    name,
    topic,
    isPublic,
    memberIds,
  });
  const seqs: number[] = [];
  for (const line of lines) {
    seqs.push((await sendLine(pastContext, actors, { roomId }, line)).seq);
    time = time.add(minutesPerLine, 'minute');
  }
  await seedMemberships(context, actors, conversation, roomId, seqs);
}

export async function seedChat(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) await seedConversation(context, actors, conversation);
}
