import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import {
  createLinkedEmoticonRef,
  type EmoticonLink,
  type EmoticonPack,
  EMOTICONS_TOPIC,
  isEmoticonImage,
  MAX_EMOTICON_LINKS,
  MAX_EMOTICONS_PER_LINK,
  type NewEmoticonLink,
} from '@/contract/emoticons';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { ApiError, createFieldError, createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { detachFiles, replaceFiles } from '../files/attachments.service';
import { members } from '../members/members.tables';
import { emoticonLinks } from './emoticons.tables';

export function listLinks(executor: Executor, memberId: string): Promise<EmoticonLink[]> {
  return executor
    .select()
    .from(emoticonLinks)
    .where(eq(emoticonLinks.memberId, memberId))
    .orderBy(emoticonLinks.linkedAt);
}

/** Serialises the changes to one member's links, and notifies the member's devices after the commit. */
function changeLinks<Result>(
  context: ServerContext,
  { memberId }: Actor,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async (tx) => {
    await tx.select({ id: members.id }).from(members).where(eq(members.id, memberId)).for('no key update');
    tx.afterCommit(() => publishChange(context, 'member', memberId, EMOTICONS_TOPIC));
    return operation(tx);
  });
}

function buildOwnLinkCondition(actor: Actor, linkId: string): SQL | undefined {
  return and(eq(emoticonLinks.id, linkId), eq(emoticonLinks.memberId, actor.memberId));
}

function createPack({ name, fileIds }: NewEmoticonLink['packs'][number]): EmoticonPack {
  return { packId: randomUUID(), name, itemRefs: uniq(fileIds).map(createLinkedEmoticonRef) };
}

/** Returns the id of the link that `link` replaces, or a new id if the member may have another. */
async function selectLinkId(tx: Transaction, memberId: string, link: NewEmoticonLink): Promise<string> {
  const links = await listLinks(tx, memberId);
  const sameSource = links.find(
    ({ source, sourceName }) => source === link.source && sourceName === link.sourceName,
  );
  // Different packs are often exported under one file name, so a pack file never replaces another.
  if (sameSource && link.source === 'matrix') return sameSource.id;
  if (links.length >= MAX_EMOTICON_LINKS) {
    throw new ApiError('emoticon_limit_reached', `A member can have at most ${MAX_EMOTICON_LINKS} links.`);
  }
  return randomUUID();
}

export async function saveLink(
  context: ServerContext,
  actor: Actor,
  link: NewEmoticonLink,
): Promise<EmoticonLink> {
  const fileIds = link.packs.flatMap((pack) => pack.fileIds);
  if (fileIds.length > MAX_EMOTICONS_PER_LINK) {
    throw new ApiError('emoticon_limit_reached', `A link can have at most ${MAX_EMOTICONS_PER_LINK} images.`);
  }
  return changeLinks(context, actor, async (tx) => {
    const id = await selectLinkId(tx, actor.memberId, link);
    const images = await replaceFiles(context, tx, actor, fileIds, { type: 'emoticon_link', id });
    if (!images.every(isEmoticonImage)) throw createFieldError({ packs: 'invalid' });
    const linkedAt = context.clock.now().toISOString();
    const content = { status: 'linked' as const, packs: link.packs.map(createPack), linkedAt };
    return tx
      .insert(emoticonLinks)
      .values({ ...link, ...content, id, memberId: actor.memberId })
      .onConflictDoUpdate({ target: emoticonLinks.id, set: content })
      .returning()
      .then(getFirstRow);
  });
}

export function markLinkFailed(context: ServerContext, actor: Actor, linkId: string): Promise<void> {
  return changeLinks(context, actor, async (tx) => {
    const { rowCount } = await tx
      .update(emoticonLinks)
      .set({ status: 'failed' })
      .where(buildOwnLinkCondition(actor, linkId));
    if (rowCount === 0) throw createNotFoundError('Emoticon link');
  });
}

/** Each message that used one of the link's images holds that image itself, so it stays readable. */
export function revokeLink(context: ServerContext, actor: Actor, linkId: string): Promise<void> {
  return changeLinks(context, actor, async (tx) => {
    const { rowCount } = await tx.delete(emoticonLinks).where(buildOwnLinkCondition(actor, linkId));
    if (rowCount === 0) throw createNotFoundError('Emoticon link');
    await detachFiles(context, tx, linkId);
  });
}
