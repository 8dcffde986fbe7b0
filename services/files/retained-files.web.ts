import { createStore, del, get, keys, set } from 'idb-keyval';
import type { LocalFile } from '@/api/files/local-file';

const blobStore = createStore('madang-outbox', 'files');
const objectUrlByKey = new Map<string, string>();

/** `key` has the form `<member id>/<unique id>`. */
export function retainFile(key: string, file: LocalFile): Promise<void> {
  return set(key, file.blob, blobStore);
}

export async function openRetainedFile(key: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | null> {
  const blob = await get<Blob>(key, blobStore);
  if (!blob) return null;
  const uri = objectUrlByKey.get(key) ?? URL.createObjectURL(blob);
  objectUrlByKey.set(key, uri);
  return { uri, blob };
}

export function deleteRetainedFile(key: string): Promise<void> {
  const uri = objectUrlByKey.get(key);
  if (uri) URL.revokeObjectURL(uri);
  objectUrlByKey.delete(key);
  return del(key, blobStore);
}

export async function clearRetainedFiles(memberId: string): Promise<void> {
  const memberKeys = (await keys<string>(blobStore)).filter((key) => key.startsWith(`${memberId}/`));
  await Promise.all(memberKeys.map(deleteRetainedFile));
}
