import type { Member } from '@/contract/members';
import { definePerServer, type ServerContext } from '../../context';
import { getKnownHistoryId } from '../auth/history.service';
import { listMembers } from './directory.service';

type EntryLoader<Entry> = (context: ServerContext, workspaceId: string) => Promise<Entry[]>;

/**
 * Keeps a value per member of each workspace in memory. Each load first fetches the rows above the cached
 * revision, so it is never stale. `mergeEntries` receives those rows in revision order.
 */
export function defineDirectoryCache<Entry extends { id: string }>(
  mergeEntries: (unchangedEntries: Entry[], changedMembers: Member[]) => Entry[],
): EntryLoader<Entry> {
  const getCaches = definePerServer(() => new Map<string, { rev: number; entries: Entry[] }>());
  return async (context, workspaceId) => {
    const caches = getCaches(context);
    const cacheKey = `${getKnownHistoryId(context)}:${workspaceId}`;
    const cached = caches.get(cacheKey) ?? { rev: 0, entries: [] };
    const changedMembers = await listMembers(context.db, workspaceId, cached.rev);
    const newestMember = changedMembers.at(-1);
    if (!newestMember) return cached.entries;

    const changedIds = new Set(changedMembers.map(({ id }) => id));
    const unchangedEntries = cached.entries.filter(({ id }) => !changedIds.has(id));
    const entries = mergeEntries(unchangedEntries, changedMembers);
    caches.set(cacheKey, { rev: newestMember.rev, entries });
    return entries;
  };
}
