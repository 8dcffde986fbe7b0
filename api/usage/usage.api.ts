import { callEndpoint, type RequestOptions } from '@/api/http';
import {
  MAX_FILES_PER_REMOVAL,
  type Usage,
  usageEndpoints,
  type UsageFile,
  type UsageScope,
} from '@/contract/usage';
import { chunk } from '@/tree-shaken/es-toolkit';

export async function getUsage(options?: RequestOptions): Promise<Usage> {
  const { usage } = await callEndpoint(usageEndpoints.getUsage, undefined, options);
  return usage;
}

export async function listUsageFiles(scope: UsageScope, afterFile?: UsageFile): Promise<UsageFile[]> {
  const query = { scope, afterSizeBytes: afterFile?.sizeBytes, afterId: afterFile?.id };
  const { files } = await callEndpoint(usageEndpoints.listFiles, { query });
  return files;
}

export async function removeFiles(fileIds: string[]): Promise<number> {
  let removedCount = 0;
  for (const batch of chunk(fileIds, MAX_FILES_PER_REMOVAL)) {
    const response = await callEndpoint(usageEndpoints.removeFiles, { body: { fileIds: batch } });
    removedCount += response.removedCount;
  }
  return removedCount;
}
