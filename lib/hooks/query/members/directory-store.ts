import { maxBy, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { listMembers } from '@/api/members/directory.api';
import { session } from '@/api/session';
import type { MemberStorage } from '@/api/storage/member-storage';
import { readJson } from '@/api/storage/read-json';
import type { Member } from '@/contract/members';
import { decodeDirectory, type EncodedDirectory, encodeDirectory, hasAllColumns } from './directory-codec';

const STORAGE_KEY = 'directory';

export type MembersById = ReadonlyMap<string, Member>;

type DirectoryState = {
  membersById: MembersById;
  /** The directory is complete up to this revision. Rows from a mutation's response never move it. */
  rev: number;
};

type StoredDirectory = { rev: number; columns: EncodedDirectory };

/** Rows subscribe here instead of to a query, so a change renders only the rows whose member changed. */
export const directoryStore = createStore<DirectoryState>(() => ({ membersById: new Map(), rev: 0 }));

export function resetDirectory(): void {
  directoryStore.setState(directoryStore.getInitialState());
}

/** Merges rows from any response into the directory. The higher `rev` wins. */
export function mergeMembers(members: Member[]): void {
  const currentMember = session.store.getState().member;
  const membersById = new Map(directoryStore.getState().membersById);
  for (const member of members) {
    if (member.workspaceId !== currentMember?.workspaceId) continue;
    if (member.rev > (membersById.get(member.id)?.rev ?? -1)) membersById.set(member.id, member);
    if (member.id === currentMember.id && member.rev > currentMember.rev) void session.updateMember(member);
  }
  directoryStore.setState({ membersById });
}

function isCurrentSession(storage: MemberStorage): boolean {
  return storage === session.store.getState().storage;
}

async function restoreDirectory(storage: MemberStorage): Promise<void> {
  const stored = await readJson<StoredDirectory>(storage.cache, STORAGE_KEY);
  if (!stored || !hasAllColumns(stored.columns) || !isCurrentSession(storage)) return;
  mergeMembers(decodeDirectory(stored.columns));
  directoryStore.setState({ rev: stored.rev });
}

async function saveDirectory(storage: MemberStorage): Promise<void> {
  const { membersById, rev } = directoryStore.getState();
  const stored: StoredDirectory = { rev, columns: encodeDirectory([...membersById.values()]) };
  // With storage full, the older copy stays valid and the next start fetches the difference.
  await storage.cache.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(noop);
}

/** Loads the stored directory if memory has none, then fetches the changes. Returns the new revision. */
export async function syncDirectory(storage: MemberStorage, signal: AbortSignal): Promise<number> {
  if (directoryStore.getState().rev === 0) await restoreDirectory(storage);
  const changedMembers = await listMembers(directoryStore.getState().rev, signal);
  const newestMember = maxBy(changedMembers, (member) => member.rev);
  if (newestMember && isCurrentSession(storage)) {
    mergeMembers(changedMembers);
    directoryStore.setState({ rev: newestMember.rev });
    await saveDirectory(storage);
  }
  return directoryStore.getState().rev;
}
