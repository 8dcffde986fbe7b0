import { create } from 'zustand';
import { showToast } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { translateError } from '@/lib/i18n';
import { downloadFile, shareFile } from '@/services/files/export-file';
import { isPlayable } from '../file-description';

/** The viewer is open while `files[index]` exists. */
export const useViewerStore = create<{ files: FileSummary[]; index: number }>(() => ({
  files: [],
  index: 0,
}));

export function closeViewer(): void {
  useViewerStore.setState({ files: [], index: 0 });
}

/** Opens the viewer, or downloads at once where the viewer would offer nothing else. */
export function openFile(file: FileSummary, gallery: FileSummary[] = [file]): void {
  if (file.hasPreview || isPlayable(file) || shareFile) {
    useViewerStore.setState({ files: gallery, index: gallery.findIndex(({ id }) => id === file.id) });
    return;
  }
  downloadFile(file).catch((error: unknown) => showToast(translateError(error), { tone: 'danger' }));
}
