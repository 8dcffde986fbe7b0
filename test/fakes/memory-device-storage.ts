/** AsyncStorage in memory. A write that would exceed `maxCharacterCount` rejects, as a full device does. */
export function createMemoryDeviceStorage(maxCharacterCount = Infinity) {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      const values = [...new Map(items).set(key, value).values()];
      const characterCount = values.reduce((sum, item) => sum + item.length, 0);
      if (characterCount > maxCharacterCount) throw new Error('The storage quota is exceeded.');
      items.set(key, value);
    },
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
}
