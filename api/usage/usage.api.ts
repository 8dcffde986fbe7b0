import { callEndpoint, type RequestOptions } from '@/api/http';
import { type Usage, usageEndpoints, type UsageFile, type UsageScope } from '@/contract/usage';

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
  const { removedCount } = await callEndpoint(usageEndpoints.removeFiles, { body: { fileIds } });
  return removedCount;
}
