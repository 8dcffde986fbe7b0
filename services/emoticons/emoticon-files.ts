import { Directory, File, Paths } from 'expo-file-system';
import { getFileUrl } from '@/api/files/files.api';
import { session } from '@/api/session';
import { sortBy } from '@/tree-shaken/es-toolkit';

export const MAX_EMOTICON_CACHE_BYTES = 50 * 1024 ** 2;

/** Separate from expo-image's cache, where a few large photos would evict every emoticon. */
function getEmoticonDirectory(): Directory {
  return new Directory(Paths.cache, 'emoticons');
}

export function createEmoticonDirectory(): void {
  getEmoticonDirectory().create({ idempotent: true });
}

export function deleteEmoticonDirectory(): void {
  const directory = getEmoticonDirectory();
  if (directory.exists) directory.delete();
}

function evictOldestFiles(): void {
  const directory = getEmoticonDirectory();
  let excessBytes = (directory.size ?? 0) - MAX_EMOTICON_CACHE_BYTES;
  if (excessBytes <= 0) return;
  // Each read of `modificationTime` is a native call, so the comparisons use a copy.
  const entries = directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({ file, modifiedAtMs: file.modificationTime }));
  for (const { file } of sortBy(entries, ['modifiedAtMs'])) {
    if (excessBytes <= 0) return;
    excessBytes -= file.size;
    file.delete();
  }
}

/** Returns the `file:` URI of a linked emoticon, which is downloaded on first use. */
export async function loadEmoticonFile(fileId: string): Promise<string> {
  const file = new File(getEmoticonDirectory(), fileId);
  if (file.exists) return file.uri;

  const headers = { Authorization: `Bearer ${await session.getAccessToken()}` };
  // The system may have purged the cache directory.
  createEmoticonDirectory();
  // On Android an interrupted download leaves a partial file, which must not have the final name.
  const partialFile = new File(getEmoticonDirectory(), `${fileId}.partial`);
  await File.downloadFileAsync(getFileUrl(fileId), partialFile, { headers, idempotent: true });
  partialFile.rename(fileId);
  evictOldestFiles();
  return file.uri;
}
