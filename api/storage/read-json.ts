import type { KeyValueStorage } from './member-storage';

/** Returns the JSON value under `key`, or `null` if it is missing or unreadable. */
export async function readJson<T>(storage: KeyValueStorage, key: string): Promise<T | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as T | null;
  } catch {
    return null;
  }
}
