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
  /** Moves each file to the outbox as its own message. A file that cannot be stored is staged again. */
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

  async function sendFile(file: LocalFile): Promise<void> {
    try {
      await outbox.enqueueMessage({ ...timeline, attachment: await createPendingAttachment(memberId, file) });
    } catch {
      updateFiles((current) => [...current, file]);
      showToast(i18n.t('files.pickFailed'), { tone: 'danger' });
    }
  }

  return {
    items: files.map((file) => ({ key: file.uri, file })),
    removeItem: ({ key }) => updateFiles((current) => current.filter((file) => file.uri !== key)),
    async addFiles(pickedFiles) {
      const uploadableFiles = await selectUploadableFiles(pickedFiles);
      updateFiles((current) => [...current, ...uploadableFiles]);
    },
    async sendFiles() {
      // Unstaged first, so that a second submit during the copy cannot send them again.
      updateFiles((current) => current.filter((file) => !files.includes(file)));
      for (const file of files) await sendFile(file);
    },
  };
}
