import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/api/files/local-file';
import { getDeviceFileName } from './device-file-name';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary-files');
}

/** Each file gets its own directory, so that the share sheet shows its real name. */
export function createTemporaryFile(name: string, mime: string, content: string | Uint8Array): LocalFile {
  const file = new File(getTemporaryDirectory(), randomUUID(), getDeviceFileName(name));
  file.create({ intermediates: true });
  file.write(content);
  return { name, mime, sizeBytes: file.size, uri: file.uri };
}

export function deleteTemporaryFile({ uri }: LocalFile): void {
  const directory = new File(uri).parentDirectory;
  if (directory.exists) directory.delete();
}

export function clearTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

export function readFileBytes({ uri }: LocalFile): Promise<Uint8Array> {
  return new File(uri).bytes();
}
