import { Image } from 'expo-image';
import { session } from '@/api/session';
import { clearRetainedFiles } from '@/services/files/retained-files';
import { clearTemporaryFiles } from '@/services/files/temporary-files';

/** Erases downloads and cached images whenever a session ends, and unsent files only with their outbox. */
export function startFileCleanup(): void {
  session.store.subscribe(({ member, endReason }, { member: previousMember }) => {
    if (!previousMember || previousMember.id === member?.id) return;
    clearTemporaryFiles();
    void Image.clearDiskCache();
    void Image.clearMemoryCache();
    if (endReason !== null && endReason !== 'expired') void clearRetainedFiles(previousMember.id);
  });
}
