import { createStore } from 'zustand/vanilla';
import { listMembers } from '@/api/members/directory.api';
import { session } from '@/api/session';
import type { MemberStorage } from '@/api/storage/member-storage';
import type { Member } from '@/contract/members';
import { maxBy, noop } from '@/tree-shaken/es-toolkit';
import { loadDirectory, saveDirectory } from './directory-storage';

export type MembersById = ReadonlyMap<string, Member>;

type DirectoryState = {
  membersById: MembersById;
  /** The directory is complete up to this revision. Rows from a mutation's response never move it. */
  rev: number;
};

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
  const snapshot = await loadDirectory(storage.cache);
  if (!snapshot || !isCurrentSession(storage)) return;
  mergeMembers(snapshot.members);
  directoryStore.setState({ rev: snapshot.rev });
}

async function persistDirectory(storage: MemberStorage): Promise<void> {
  const { membersById, rev } = directoryStore.getState();
  // With storage full, the next start fetches the whole directory again.
  await saveDirectory(storage.cache, { rev, members: [...membersById.values()] }).catch(noop);
}

/** Loads the stored directory if memory has none, then fetches the changes. Returns the new revision. */
export async function syncDirectory(storage: MemberStorage, signal: AbortSignal): Promise<number> {
  if (directoryStore.getState().rev === 0) await restoreDirectory(storage);
  const changedMembers = await listMembers(directoryStore.getState().rev, signal);
  const newestMember = maxBy(changedMembers, (member) => member.rev);
  if (newestMember && isCurrentSession(storage)) {
    mergeMembers(changedMembers);
    directoryStore.setState({ rev: newestMember.rev });
    await persistDirectory(storage);
  }
  return directoryStore.getState().rev;
}
