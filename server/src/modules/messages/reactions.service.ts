import { MAX_EMOJIS_PER_MESSAGE, type Message, type Reaction } from '@/contract/messages';
import { patchEvents } from '@/contract/sync';
import { definePerServer, type ServerContext } from '../../context';
import { matchIds } from '../../db/arrays';
import { applyItems, createBatchQueue } from '../../db/batch-queue';
import { runTransaction, type Transaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import { changeRooms, getWriter, type RoomWriters } from '../rooms/room-transaction';
import { assertNotDeleted, getReadableMessage } from './message-access';
import { messages } from './messages.tables';

const MAX_TOGGLES_PER_COMMIT = 50;

type Toggle = { memberId: string; messageId: string; emoji: string; on: boolean };

/** Sets who reacted with `emoji`, keeping the order of first use. */
function replaceReaction(reactions: Reaction[], { emoji, memberIds }: Reaction): Reaction[] {
  const index = reactions.findIndex((reaction) => reaction.emoji === emoji);
  if (index === -1) return [...reactions, { emoji, memberIds }];
  return memberIds.length === 0 ? reactions.toSpliced(index, 1) : reactions.with(index, { emoji, memberIds });
}

async function applyToggle(
  tx: Transaction,
  writers: RoomWriters,
  { memberId, messageId, emoji, on }: Toggle,
): Promise<Message> {
  const message = await getReadableMessage(tx, memberId, messageId);
  const writer = getWriter(writers, message.roomId);
  writer.assertNotArchived();
  assertNotDeleted(message);
  const previousIds = message.reactions.find((reaction) => reaction.emoji === emoji)?.memberIds ?? [];
  if (previousIds.includes(memberId) === on) return message;

  const memberIds = on ? [...previousIds, memberId] : previousIds.filter((id) => id !== memberId);
  const reactions = replaceReaction(message.reactions, { emoji, memberIds });
  if (reactions.length > MAX_EMOJIS_PER_MESSAGE) {
    throw new ApiError(
      'reaction_limit_reached',
      `A message holds at most ${MAX_EMOJIS_PER_MESSAGE} distinct emojis.`,
    );
  }
  return writer.updateMessage(messageId, { reactions });
}

function commitToggles(context: ServerContext, toggles: Toggle[]): Promise<(Message | ApiError)[]> {
  const messageIds = toggles.map(({ messageId }) => messageId);
  return runTransaction(context.db, async (tx) => {
    const rows = await tx
      .select({ roomId: messages.roomId })
      .from(messages)
      .where(matchIds(messages.id, messageIds));
    return changeRooms(
      context,
      tx,
      rows.map(({ roomId }) => roomId),
      (writers) => applyItems(toggles, (toggle) => applyToggle(tx, writers, toggle)),
      patchEvents.reactionToggle,
    );
  });
}

/** The queue keeps a quick on and off in order, and a burst of reactions shares broadcasts. */
export const getReactionQueue = definePerServer((context) =>
  createBatchQueue<Toggle, Message>(MAX_TOGGLES_PER_COMMIT, (toggles) => commitToggles(context, toggles)),
);
