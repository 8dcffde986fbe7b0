import { create } from 'zustand';
import type { LocalFile } from '@/api/files/local-file';
import { showToast } from '@/components/ui';
import type { Uploads } from '@/lib/files';
import { useChatServices } from '@/lib/hooks/chat';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { i18n } from '@/lib/i18n';
import { createPendingAttachment } from '@/services/files/attachment-uploader';
import { getTimelineKey, type TimelineRef } from '@/services/sync';
import { selectUploadableFiles } from '../select-uploadable-files';

interface StagedFiles extends Pick<Uploads, 'items' | 'addFiles' | 'removeItem'> {
  /** Moves each file to the outbox as its own message. A file that cannot be stored stays staged. */
  sendFiles: () => Promise<void>;
}

/** Outlives the composer, so that the files are still there after a visit to another room. */
const useFilesByComposer = create<Record<string, LocalFile[]>>(() => ({}));

/** The files that are attached in a composer and not yet sent. */
export function useStagedFiles(timeline: TimelineRef): StagedFiles {
  const memberId = useCurrentMember().id;
  const { outbox } = useChatServices();
  const composerKey = `${memberId}:${getTimelineKey(timeline)}`;
  const files = useFilesByComposer((state) => state[composerKey]) ?? [];

  function updateFiles(getUpdatedFiles: (current: LocalFile[]) => LocalFile[]): void {
    useFilesByComposer.setState((state) => ({ [composerKey]: getUpdatedFiles(state[composerKey] ?? []) }));
  }

  function removeFile(uri: string): void {
    updateFiles((current) => current.filter((file) => file.uri !== uri));
  }

  return {
    items: files.map((file) => ({ key: file.uri, file })),
    removeItem: ({ key }) => removeFile(key),
    async addFiles(pickedFiles) {
      const uploadableFiles = await selectUploadableFiles(pickedFiles);
      updateFiles((current) => [...current, ...uploadableFiles]);
    },
    async sendFiles() {
      try {
        for (const file of files) {
          await outbox.enqueueMessage({
            ...timeline,
            attachment: await createPendingAttachment(memberId, file),
          });
          removeFile(file.uri);
        }
      } catch {
        showToast(i18n.t('files.pickFailed'), { tone: 'danger' });
      }
    },
  };
}
