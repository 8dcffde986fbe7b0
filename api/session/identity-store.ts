import { createStore, type StoreApi } from 'zustand/vanilla';
import { createMemberStorage, type MemberStorage } from '@/api/storage/member-storage';
import { readJson } from '@/api/storage/read-json';
import type { SessionEndReason, SessionIdentity, SessionPlatform, SessionState } from './session-types';

export const IDENTITY_STORAGE_KEY = 'session';

export type IdentityStore = {
  store: StoreApi<SessionState>;
  /** Adopts the stored identity: at start-up, and after another tab changed it. */
  loadIdentity: () => Promise<void>;
  saveIdentity: (identity: SessionIdentity) => Promise<void>;
};

/** `endReason` is `null` for a workspace switch and for a restored server. */
async function eraseMemberData(storage: MemberStorage, endReason: SessionEndReason | null): Promise<void> {
  const keepsUnsentData = endReason === null || endReason === 'expired';
  const areas = keepsUnsentData ? [storage.cache] : [storage.cache, storage.durable];
  areas.forEach((area) => area.disableWrites());
  await Promise.all(areas.map((area) => area.clearItems()));
}

/** Holds who is signed in, and erases a member's stored data when that changes. */
export function createIdentityStore({ deviceStorage, defaultServerUrl }: SessionPlatform): IdentityStore {
  const initialIdentity: SessionIdentity = { serverUrl: defaultServerUrl, member: null, endReason: null };
  const store = createStore<SessionState>(() => ({ ...initialIdentity, storage: null }));

  async function applyIdentity(identity: SessionIdentity): Promise<void> {
    const { serverUrl, member, historyId, endReason } = identity;
    const previous = store.getState();
    const isSameMember = member?.id === previous.member?.id;
    if (isSameMember && historyId === previous.historyId) {
      store.setState(identity);
      return;
    }
    // After a restore the new storage has the same keys, so the old cache must be erased before it is read.
    if (isSameMember && previous.storage) await eraseMemberData(previous.storage, endReason);
    const storage = serverUrl && member ? createMemberStorage(deviceStorage, serverUrl, member.id) : null;
    store.setState({ ...identity, historyId, storage });
    if (!isSameMember && previous.storage) await eraseMemberData(previous.storage, endReason);
  }

  return {
    store,
    async loadIdentity() {
      const storedIdentity = await readJson<SessionIdentity>(deviceStorage, IDENTITY_STORAGE_KEY);
      await applyIdentity(storedIdentity ?? initialIdentity);
    },
    async saveIdentity(identity) {
      await applyIdentity(identity);
      await deviceStorage.setItem(IDENTITY_STORAGE_KEY, JSON.stringify(identity));
    },
  };
}
