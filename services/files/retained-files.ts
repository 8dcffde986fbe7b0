import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { LocalFile } from '@/api/files/local-file';

/** Pickers return files in the cache directory, which the system may purge. The document directory persists. */
const DIRECTORY_NAME = 'outbox';

// iOS moves the app's container at an update, so only the key is stored, never the URI.
function getRetainedFile(key: string): File {
  return new File(Paths.document, DIRECTORY_NAME, key);
}

/** `key` has the form `<member id>/<unique id>`. */
export async function retainFile(key: string, file: LocalFile): Promise<void> {
  const retainedFile = getRetainedFile(key);
  retainedFile.parentDirectory.create({ intermediates: true, idempotent: true });
  // `File.copy` is synchronous, and would block the interface for a large file.
  await copyAsync({ from: file.uri, to: retainedFile.uri });
}

export async function openRetainedFile(key: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | null> {
  const { exists, uri } = getRetainedFile(key);
  return exists ? { uri } : null;
}

export async function deleteRetainedFile(key: string): Promise<void> {
  const retainedFile = getRetainedFile(key);
  if (retainedFile.exists) retainedFile.delete();
}

export async function clearRetainedFiles(memberId: string): Promise<void> {
  const directory = new Directory(Paths.document, DIRECTORY_NAME, memberId);
  if (directory.exists) directory.delete();
}
