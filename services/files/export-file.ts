import { Directory, File } from 'expo-file-system';
import { createDownloadResumable } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { getFileUrl, type TransferOptions } from '@/api/files/files.api';
import type { LocalFile } from '@/api/files/local-file';
import { ApiError, type ApiErrorCode } from '@/api/http';
import { session } from '@/api/session';
import type { FileSummary } from '@/contract/files';
import { getDeviceFileName } from './device-file-name';
import { createTemporaryFile, deleteTemporaryFile } from './temporary-files';

const COPY_CHUNK_BYTES = 4 * 1024 ** 2;
const ERROR_CODE_BY_STATUS: Record<number, ApiErrorCode> = { 401: 'token_expired', 404: 'file_unavailable' };

export type ExportFile = (file: FileSummary, options?: TransferOptions) => Promise<void>;

async function runDownload(
  fileId: string,
  targetUri: string,
  accessToken: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const download = createDownloadResumable(
    getFileUrl(fileId),
    targetUri,
    { headers: { Authorization: `Bearer ${accessToken}` } },
    (progress) => onProgress?.(progress.totalBytesWritten / progress.totalBytesExpectedToWrite),
  );
  signal?.addEventListener('abort', () => void download.cancelAsync());
  const result = await download.downloadAsync().catch((error: Error) => {
    throw new ApiError(signal?.aborted ? 'cancelled' : 'network_error', { message: error.message });
  });
  if (!result || signal?.aborted) throw new ApiError('cancelled');
  if (result.status !== 200) throw new ApiError(ERROR_CODE_BY_STATUS[result.status] ?? 'unavailable');
}

async function downloadTemporaryFile(file: FileSummary, options: TransferOptions = {}): Promise<LocalFile> {
  const localFile = createTemporaryFile(file.name, file.mime, '');
  try {
    await session.runAuthorized((accessToken) => runDownload(file.id, localFile.uri, accessToken, options));
    return localFile;
  } catch (error) {
    deleteTemporaryFile(localFile);
    throw error;
  }
}

/** `File.copy` cannot write to the `content:` URI of a directory picked on Android. */
function copyInChunks(source: File, target: File): void {
  const handle = source.open();
  try {
    for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
      target.write(handle.readBytes(Math.min(COPY_CHUNK_BYTES, source.size - offset)), { append: true });
    }
  } finally {
    handle.close();
  }
}

function openShareSheet({ uri, mime, name }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: name });
}

/** Downloads `file` into a directory that the member picks. Rejects with `cancelled` if they pick none. */
export const downloadFile: ExportFile = async (file, options) => {
  const directory = await Directory.pickDirectoryAsync().catch((error: Error) => {
    throw new ApiError('cancelled', { message: error.message });
  });
  const localFile = await downloadTemporaryFile(file, options);
  try {
    // iOS refuses to create a file whose name exists, and lists names in NFD.
    const existingNames = new Directory(directory.uri).list().map(({ name }) => name.normalize('NFC'));
    const target = directory.createFile(getDeviceFileName(file.name, existingNames), file.mime);
    copyInChunks(new File(localFile.uri), new File(target.uri));
  } finally {
    deleteTemporaryFile(localFile);
  }
};

/** `null` where the platform has no share sheet. */
export const shareFile: ExportFile | null = async (file, options) => {
  await openShareSheet(await downloadTemporaryFile(file, options));
};

/** Passes generated text, such as a CSV, to the share sheet, from which it can be saved or sent. */
export async function saveTextFile(name: string, mime: string, text: string): Promise<void> {
  await openShareSheet(createTemporaryFile(name, mime, text));
}
