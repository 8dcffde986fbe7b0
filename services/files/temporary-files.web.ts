import type { LocalFile } from '@/api/files/local-file';

const objectUrls = new Set<string>();

export function createTemporaryFile(name: string, mime: string, content: string | Uint8Array): LocalFile {
  const blob = new Blob([content as BlobPart], { type: mime });
  const uri = URL.createObjectURL(blob);
  objectUrls.add(uri);
  return { name, mime, sizeBytes: blob.size, uri, blob };
}

export function deleteTemporaryFile({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
  objectUrls.delete(uri);
}

export function clearTemporaryFiles(): void {
  for (const uri of objectUrls) URL.revokeObjectURL(uri);
  objectUrls.clear();
}

export async function readFileBytes({ uri }: LocalFile): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}
