import { getFileUrl, type TransferOptions } from '@/api/files/files.api';
import { callEndpoint } from '@/api/http';
import { fileEndpoints, type FileSummary } from '@/contract/files';
import { createTemporaryFile } from './temporary-files';

export type ExportFile = (file: FileSummary, options?: TransferOptions) => Promise<void>;

function startBrowserDownload(url: string, name: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}

/** The browser streams the file to disk, authenticated by the file cookie, and shows its own progress. */
export const downloadFile: ExportFile = async (file) => {
  // A link reports no failure to the page, so one byte is requested first.
  const headers = file.sizeBytes > 0 ? { Range: 'bytes=0-0' } : {};
  await callEndpoint(fileEndpoints.downloadFile, { params: { id: file.id } }, { headers });
  startBrowserDownload(getFileUrl(file.id), file.name);
};

/** The Web Share API needs the whole file in memory, and most PC browsers lack it. */
export const shareFile: ExportFile | null = null;

/** Downloads generated text, such as a CSV. */
export async function saveTextFile(name: string, mime: string, text: string): Promise<void> {
  startBrowserDownload(createTemporaryFile(name, mime, text).uri, name);
}
