import { uploadFile } from '@/api/files/files.api';
import type { LocalFile } from '@/api/files/local-file';
import { ApiError } from '@/api/http';
import { generateId } from '@/services/generate-id';
import type { AttachmentUploader, PendingAttachment } from '@/services/outbox';
import { deleteRetainedFile, openRetainedFile, retainFile } from './retained-files';

/** Copies `file` to storage that survives a restart. The outbox releases the copy. */
export async function createPendingAttachment(memberId: string, file: LocalFile): Promise<PendingAttachment> {
  const localKey = `${memberId}/${generateId()}`;
  await retainFile(localKey, file);
  return { localKey, name: file.name, mime: file.mime, sizeBytes: file.sizeBytes };
}

export const attachmentUploader: AttachmentUploader = {
  async uploadAttachment({ localKey, ...description }, options) {
    const content = await openRetainedFile(localKey);
    if (!content)
      throw new ApiError('file_unavailable', { message: `No retained file has the key ${localKey}.` });
    const file = await uploadFile({ ...description, ...content }, options);
    return file.id;
  },
  releaseAttachment: ({ localKey }) => deleteRetainedFile(localKey),
};
