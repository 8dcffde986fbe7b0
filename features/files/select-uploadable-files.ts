import type { LocalFile } from '@/api/files/local-file';
import { getUsage } from '@/api/usage/usage.api';
import { showToast } from '@/components/ui';
import { MAX_FILE_BYTES } from '@/contract/files';
import { formatFileSize, i18n } from '@/lib/i18n';

const USAGE_TIMEOUT_MS = 1500;

/** Offline the free space is unknown, and the server decides at upload time. */
function getFreeBytes(): Promise<number> {
  return getUsage({ timeout: USAGE_TIMEOUT_MS }).then(
    (usage) => usage.storageLimitBytes - usage.storageUsedBytes,
    () => Infinity,
  );
}

/** Omits the files that the server would refuse, and shows the reason, before any byte is sent. */
export async function selectUploadableFiles(files: LocalFile[]): Promise<LocalFile[]> {
  let freeBytes = await getFreeBytes();
  const uploadableFiles: LocalFile[] = [];
  const refusals = new Set<string>();
  for (const file of files) {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      refusals.add(i18n.t('files.tooLarge', { name: file.name, limit: formatFileSize(MAX_FILE_BYTES) }));
    } else if (file.sizeBytes > freeBytes) {
      refusals.add(i18n.t('errors.storage_limit_reached'));
    } else {
      uploadableFiles.push(file);
      freeBytes -= file.sizeBytes;
    }
  }
  for (const refusal of refusals) showToast(refusal, { tone: 'danger' });
  return uploadableFiles;
}
