import { ApiError, callEndpoint } from '@/api/http';
import { session } from '@/api/session';
import { buildPath } from '@/contract/endpoint';
import { fileEndpoints, MAX_FILE_BYTES, type RoomFile, type StoredFile } from '@/contract/files';
import { createFileForm, type LocalFile } from './local-file';

export type FileVariant = 'original' | 'preview';

/** `fraction` ranges from 0 to 1. */
export type TransferOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

export function getFileUrl(fileId: string, variant: FileVariant = 'original'): string {
  const endpoint = variant === 'preview' ? fileEndpoints.downloadPreview : fileEndpoints.downloadFile;
  return session.getServerUrl() + buildPath(endpoint, { id: fileId });
}

export async function uploadFile(
  localFile: LocalFile,
  { signal, onProgress }: TransferOptions = {},
): Promise<StoredFile> {
  if (localFile.sizeBytes > MAX_FILE_BYTES) throw new ApiError('file_too_large');
  const { file } = await callEndpoint(fileEndpoints.uploadFile, undefined, {
    data: createFileForm(localFile),
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return file;
}

export async function listRoomFiles(roomId: string, before?: number): Promise<RoomFile[]> {
  const { items } = await callEndpoint(fileEndpoints.listRoomFiles, {
    params: { id: roomId },
    query: { before },
  });
  return items;
}
