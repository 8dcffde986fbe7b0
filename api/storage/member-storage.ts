/** The part of AsyncStorage that the app uses. */
export type DeviceStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type KeyValueStorage = Pick<DeviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

export type StorageArea = KeyValueStorage & {
  listKeys: (keyPrefix?: string) => Promise<string[]>;
  clearItems: () => Promise<void>;
  /** Ignores all later writes, so that one still in flight at sign-out cannot restore erased data. */
  disableWrites: () => void;
};

export type MemberStorage = {
  /** Copies of server data. Erased whenever the session ends, and evicted when `durable` needs the space. */
  cache: StorageArea;
  /** Data that exists only on this device, such as the outbox and drafts. Survives expiry and switching. */
  durable: StorageArea;
};

function createStorageArea(storage: DeviceStorage, areaPrefix: string): StorageArea {
  let isWritable = true;

  async function listFullKeys(keyPrefix = ''): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(areaPrefix + keyPrefix));
  }

  return {
    getItem: (key) => storage.getItem(areaPrefix + key),
    async setItem(key, value) {
      if (isWritable) await storage.setItem(areaPrefix + key, value);
    },
    removeItem: (key) => storage.removeItem(areaPrefix + key),
    listKeys: async (keyPrefix) => (await listFullKeys(keyPrefix)).map((key) => key.slice(areaPrefix.length)),
    async clearItems() {
      const keys = await listFullKeys();
      if (keys.length > 0) await storage.multiRemove(keys);
    },
    disableWrites() {
      isWritable = false;
    },
  };
}

/** Storage that only `memberId` on `serverUrl` reads and writes. */
export function createMemberStorage(
  storage: DeviceStorage,
  serverUrl: string,
  memberId: string,
): MemberStorage {
  const cache = createStorageArea(storage, `${serverUrl}|${memberId}|cache|`);
  const durable = createStorageArea(storage, `${serverUrl}|${memberId}|durable|`);

  async function setDurableItem(key: string, value: string): Promise<void> {
    try {
      await durable.setItem(key, value);
    } catch {
      await cache.clearItems();
      await durable.setItem(key, value);
    }
  }

  return { cache, durable: { ...durable, setItem: setDurableItem } };
}
