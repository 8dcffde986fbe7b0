import { noop, omit } from '@/tree-shaken/es-toolkit';
import type { AttachmentUploader, OutboxEntry } from './outbox-entry';
import type { OutboxRepository } from './outbox-repository';

export type OutboxUploads = {
  /** Uploads the entry's attachment and stores its `fileId`, so that a retry does not upload it again. */
  uploadEntry: (entry: OutboxEntry) => Promise<void>;
  /** Cancels an upload in progress and deletes the local bytes. */
  releaseEntry: (entry: OutboxEntry) => Promise<void>;
};

export function createOutboxUploads(
  { store, updateEntry }: OutboxRepository,
  uploader: AttachmentUploader | undefined,
): OutboxUploads {
  const controllerByClientId = new Map<string, AbortController>();

  return {
    async uploadEntry({ clientId, attachment }) {
      if (!attachment || !uploader) throw new Error(`Entry ${clientId} has no attachment or no uploader.`);
      const controller = new AbortController();
      controllerByClientId.set(clientId, controller);
      try {
        const fileId = await uploader.uploadAttachment(attachment, {
          signal: controller.signal,
          onProgress: (fraction) =>
            store.setState(({ uploadProgress }) => ({
              uploadProgress: { ...uploadProgress, [clientId]: fraction },
            })),
        });
        await updateEntry(clientId, (entry) => ({ ...entry, fileId }));
      } finally {
        controllerByClientId.delete(clientId);
        store.setState(({ uploadProgress }) => ({ uploadProgress: omit(uploadProgress, [clientId]) }));
      }
    },
    async releaseEntry({ clientId, attachment }) {
      controllerByClientId.get(clientId)?.abort();
      // The entry is already deleted, so a failure only leaves an unused local file.
      if (attachment) await uploader?.releaseAttachment(attachment).catch(noop);
    },
  };
}
