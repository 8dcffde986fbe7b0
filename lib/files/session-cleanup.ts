import { session } from '@/api/session';
import { createImageCache, deleteImageCache } from '@/services/files/image-cache';
import { clearRetainedFiles } from '@/services/files/retained-files';
import { clearTemporaryFiles } from '@/services/files/temporary-files';

/** Erases downloads and cached images whenever a session ends, and unsent files only with their outbox. */
export function startFileCleanup(): void {
  session.store.subscribe(async ({ member, endReason }, { member: previousMember }) => {
    if (previousMember?.id === member?.id) return;
    if (previousMember) {
      clearTemporaryFiles();
      if (endReason !== null && endReason !== 'expired') void clearRetainedFiles(previousMember.id);
      await deleteImageCache();
    }
    if (member) await createImageCache();
  });
}
