import { memoize } from 'es-toolkit';
import type { Member } from '@/contract/members';
import { definePerServer, type ServerContext } from '../../context';
import { createSharedRead } from '../../db/shared-read';
import { getKnownHistoryId } from '../auth/history.service';
import { listMembers } from './directory.service';

/** Receives `changedMembers` in revision order. */
type EntryMerger<Entry> = (unchangedEntries: Entry[], changedMembers: Member[]) => Entry[];

type DirectoryCache<Entry> = { historyId?: string; rev: number; entries: Entry[] };

function createWorkspaceLoader<Entry extends { id: string }>(
  context: ServerContext,
  workspaceId: string,
  mergeEntries: EntryMerger<Entry>,
): () => Promise<Entry[]> {
  let cache: DirectoryCache<Entry> = { rev: 0, entries: [] };
  // Shared, or each device that reconnects to a restarted node would read the whole directory.
  return createSharedRead(async () => {
    const historyId = getKnownHistoryId(context);
    if (cache.historyId !== historyId) cache = { historyId, rev: 0, entries: [] };
    const changedMembers = await listMembers(context.db, workspaceId, cache.rev);
    const newestMember = changedMembers.at(-1);
    if (!newestMember) return cache.entries;

    const changedIds = new Set(changedMembers.map(({ id }) => id));
    const unchangedEntries = cache.entries.filter(({ id }) => !changedIds.has(id));
    cache = { historyId, rev: newestMember.rev, entries: mergeEntries(unchangedEntries, changedMembers) };
    return cache.entries;
  });
}

/**
 * Keeps a value per member of each workspace in memory. Each load first fetches the rows above the cached
 * revision, so it is never stale.
 */
export function defineDirectoryCache<Entry extends { id: string }>(
  mergeEntries: EntryMerger<Entry>,
): (context: ServerContext, workspaceId: string) => Promise<Entry[]> {
  const getLoaderFactory = definePerServer((context) =>
    memoize((workspaceId: string) => createWorkspaceLoader(context, workspaceId, mergeEntries)),
  );
  return (context, workspaceId) => {
    const loadEntries = getLoaderFactory(context)(workspaceId);
    return loadEntries();
  };
}
