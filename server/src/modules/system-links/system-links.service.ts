import { eq } from 'drizzle-orm';
import type { WithClientId } from '@/contract/fields';
import {
  MAX_SYSTEM_LINK_COUNT,
  type NewSystemLink,
  SYSTEM_LINKS_TOPIC,
  type SystemLink,
  type SystemLinkUpdate,
} from '@/contract/system-links';
import type { Actor, ServerContext } from '../../context';
import { type Executor, getFirstRow, runTransaction, type Transaction } from '../../db/database';
import { createRowId } from '../../db/row-id';
import { getNextSortOrder, moveToIndex, writeSortOrder } from '../../db/sort-order';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import { publishChange } from '../../realtime/change-notices';
import { listAuditChanges, recordAuditEntry } from '../audit/audit.service';
import { lockWorkspace } from '../workspaces/workspaces.service';
import { systemLinks } from './system-links.tables';

export function listSystemLinks(executor: Executor, workspaceId: string): Promise<SystemLink[]> {
  return executor
    .select()
    .from(systemLinks)
    .where(eq(systemLinks.workspaceId, workspaceId))
    .orderBy(systemLinks.sortOrder);
}

/** Runs `operation` on the workspace's links under the workspace lock, and notifies devices after the commit. */
function changeSystemLinks<Result>(
  context: ServerContext,
  workspaceId: string,
  operation: (tx: Transaction, links: SystemLink[]) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async (tx) => {
    await lockWorkspace(tx, workspaceId);
    tx.afterCommit(() => publishChange(context, 'workspace', workspaceId, SYSTEM_LINKS_TOPIC));
    return operation(tx, await listSystemLinks(tx, workspaceId));
  });
}

function getSystemLink(links: SystemLink[], linkId: string): SystemLink {
  const link = links.find(({ id }) => id === linkId);
  if (!link) throw createNotFoundError('System link');
  return link;
}

export function createSystemLink(
  context: ServerContext,
  actor: Actor,
  { label, url, clientId }: WithClientId<NewSystemLink>,
): Promise<SystemLink> {
  const id = createRowId(actor.memberId, clientId);
  return changeSystemLinks(context, actor.workspaceId, async (tx, links) => {
    const storedLink = links.find((link) => link.id === id);
    if (storedLink) return storedLink;
    if (links.length >= MAX_SYSTEM_LINK_COUNT) {
      throw new ApiError(
        'system_link_limit_reached',
        `A workspace has at most ${MAX_SYSTEM_LINK_COUNT} links.`,
      );
    }
    await recordAuditEntry(context, tx, actor, {
      action: 'system_link_created',
      values: { name: label },
      changes: listAuditChanges({}, { url }),
    });
    return tx
      .insert(systemLinks)
      .values({ id, workspaceId: actor.workspaceId, label, url, sortOrder: getNextSortOrder(links) })
      .returning()
      .then(getFirstRow);
  });
}

export function updateSystemLink(
  context: ServerContext,
  actor: Actor,
  linkId: string,
  { sortOrder: requestedIndex, ...fields }: SystemLinkUpdate,
): Promise<SystemLink> {
  return changeSystemLinks(context, actor.workspaceId, async (tx, links) => {
    const previous = getSystemLink(links, linkId);
    const { label, url } = { ...previous, ...fields };
    const values = { name: label };
    const changes = listAuditChanges({ name: previous.label, url: previous.url }, { name: label, url });
    if (changes.length > 0) {
      await recordAuditEntry(context, tx, actor, { action: 'system_link_updated', values, changes });
    }
    if (requestedIndex !== undefined) {
      await writeSortOrder(tx, systemLinks, moveToIndex(links, linkId, requestedIndex));
      await recordAuditEntry(context, tx, actor, { action: 'system_link_reordered', values });
    }
    return tx
      .update(systemLinks)
      .set({ label, url })
      .where(eq(systemLinks.id, linkId))
      .returning()
      .then(getFirstRow);
  });
}

export function deleteSystemLink(context: ServerContext, actor: Actor, linkId: string): Promise<void> {
  return changeSystemLinks(context, actor.workspaceId, async (tx, links) => {
    const { label } = getSystemLink(links, linkId);
    await tx.delete(systemLinks).where(eq(systemLinks.id, linkId));
    await recordAuditEntry(context, tx, actor, { action: 'system_link_deleted', values: { name: label } });
  });
}
