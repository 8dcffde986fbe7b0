import type { LocalFile } from '@/api/files/local-file';
import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';

export type PickFiles = () => Promise<LocalFile[]>;

/** Resolves with the picked files. If the system's picker fails, shows a toast and resolves with none. */
export async function runPicker(pickFiles: PickFiles): Promise<LocalFile[]> {
  try {
    return await pickFiles();
  } catch {
    showToast(i18n.t('files.pickFailed'), { tone: 'danger' });
    return [];
  }
}
