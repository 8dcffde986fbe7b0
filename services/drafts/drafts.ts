import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageArea } from '@/api/storage/member-storage';
import { getTimelineKey, type TimelineRef } from '@/services/sync';
import { noop, omit } from '@/tree-shaken/es-toolkit';

const KEY_PREFIX = 'draft:';

type DraftsState = { textByTimelineKey: Record<string, string> };

export type Drafts = {
  store: StoreApi<DraftsState>;
  loadDrafts: () => Promise<void>;
  /** `text` has the format of a message body. An empty one removes the draft. */
  saveDraft: (timeline: TimelineRef, text: string) => void;
};

export function createDrafts(storage: StorageArea): Drafts {
  const store = createStore<DraftsState>(() => ({ textByTimelineKey: {} }));

  return {
    store,
    async loadDrafts() {
      const storedDrafts: Record<string, string> = {};
      for (const key of await storage.listKeys(KEY_PREFIX)) {
        storedDrafts[key.slice(KEY_PREFIX.length)] = (await storage.getItem(key)) ?? '';
      }
      store.setState(({ textByTimelineKey }) => ({
        textByTimelineKey: { ...storedDrafts, ...textByTimelineKey },
      }));
    },
    saveDraft(timeline, text) {
      const key = getTimelineKey(timeline);
      const otherDrafts = omit(store.getState().textByTimelineKey, [key]);
      store.setState({ textByTimelineKey: text ? { ...otherDrafts, [key]: text } : otherDrafts });
      // After a failed write the draft is still in memory, and the next keystroke writes it again.
      const write = text ? storage.setItem(KEY_PREFIX + key, text) : storage.removeItem(KEY_PREFIX + key);
      write.catch(noop);
    },
  };
}
