import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import {
  ASSISTANT_PAGE_SIZE,
  ASSISTANT_TOPIC,
  type AssistantTurn,
  type AssistantTurnPage,
} from '@/contract/assistant';
import type { Actor, ServerContext } from '../../context';
import type { Executor } from '../../db/database';
import { splitPage } from '../../db/pages';
import { publishChange } from '../../realtime/change-notices';
import { buildSearchableCondition } from '../files/file-access';
import { files } from '../files/files.tables';
import { messages } from '../messages/messages.tables';
import { posts } from '../posts/posts.tables';
import { matchMembership } from '../rooms/room-access';
import { roomMembers } from '../rooms/rooms.tables';
import { type AssistantTurnRow, assistantTurns } from './assistant.tables';

export function serializeTurn(row: AssistantTurnRow): AssistantTurn {
  return omit(row, ['memberId', 'sourceIds']);
}

/** Maps each of `sourceIds` that `actor` can still read to the time of its last edit, or to `null`. */
async function getEditTimes(
  executor: Executor,
  actor: Actor,
  sourceIds: string[],
): Promise<Map<string, string | null>> {
  const messageRows = await executor
    .select({ id: messages.id, editedAt: messages.editedAt })
    .from(messages)
    .innerJoin(roomMembers, matchMembership(actor.memberId, messages.roomId))
    .where(and(inArray(messages.id, sourceIds), isNull(messages.deletedAt)));
  const postRows = await executor
    .select({ id: posts.id, editedAt: posts.updatedAt })
    .from(posts)
    .where(and(inArray(posts.id, sourceIds), isNull(posts.deletedAt)));
  const fileRows = await executor
    .select({ id: files.id, editedAt: files.createdAt })
    .from(files)
    .where(and(inArray(files.id, sourceIds), buildSearchableCondition(executor, actor)));
  return new Map([...messageRows, ...postRows, ...fileRows].map(({ id, editedAt }) => [id, editedAt]));
}

function hasUnchangedSources(row: AssistantTurnRow, editTimeById: Map<string, string | null>): boolean {
  return row.sourceIds.every((id) => editTimeById.has(id) && (editTimeById.get(id) ?? '') <= row.createdAt);
}

/** A stored answer quotes its sources, so it is served only while all of them are readable and unedited. */
export async function listTurns(
  executor: Executor,
  actor: Actor,
  before = Number.MAX_SAFE_INTEGER,
): Promise<AssistantTurnPage> {
  const rows = await executor
    .select()
    .from(assistantTurns)
    .where(and(eq(assistantTurns.memberId, actor.memberId), lt(assistantTurns.id, before)))
    .orderBy(desc(assistantTurns.id))
    .limit(ASSISTANT_PAGE_SIZE + 1);
  const { page, nextCursor } = splitPage(rows, ASSISTANT_PAGE_SIZE, (row) => row.id);
  const editTimeById = await getEditTimes(
    executor,
    actor,
    page.flatMap((row) => row.sourceIds),
  );
  const turns = page.map((row) =>
    serializeTurn(
      hasUnchangedSources(row, editTimeById) ? row : { ...row, kind: 'withdrawn', answer: '', citations: [] },
    ),
  );
  return { turns, nextCursor };
}

export async function clearHistory(context: ServerContext, memberId: string): Promise<void> {
  await context.db.delete(assistantTurns).where(eq(assistantTurns.memberId, memberId));
  publishChange(context, 'member', memberId, ASSISTANT_TOPIC);
}
