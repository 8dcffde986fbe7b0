import { useEffect, useState } from 'react';
import { uploadFile } from '@/api/files/files.api';
import type { LocalFile } from '@/api/files/local-file';
import type { FileSummary } from '@/contract/files';

export type TrayItem = {
  key: string;
  /** The stored file once its upload has finished. */
  file: LocalFile | FileSummary;
  /** From 0 to 1 during the upload. */
  progress?: number;
  error?: unknown;
};

export type Uploads = {
  items: TrayItem[];
  /** The ids of the finished uploads. */
  fileIds: string[];
  /** `false` while an upload is running or has failed. */
  isComplete: boolean;
  addFiles: (files: LocalFile[]) => void;
  retryItem: (item: TrayItem) => void;
  /** Also cancels the item's upload. */
  removeItem: (item: TrayItem) => void;
};

/** The attachments of a form. Each file uploads as soon as it is added. */
export function useUploads(initialFiles: FileSummary[] = []): Uploads {
  const [items, setItems] = useState<TrayItem[]>(() => initialFiles.map((file) => ({ key: file.id, file })));
  const [controllerByKey] = useState(() => new Map<string, AbortController>());

  useEffect(() => () => controllerByKey.forEach((controller) => controller.abort()), [controllerByKey]);

  function updateItem(key: string, getUpdatedItem: (item: TrayItem) => TrayItem): void {
    setItems((current) => current.map((item) => (item.key === key ? getUpdatedItem(item) : item)));
  }

  async function runUpload(key: string, localFile: LocalFile): Promise<void> {
    const controller = new AbortController();
    controllerByKey.set(key, controller);
    updateItem(key, () => ({ key, file: localFile, progress: 0 }));
    try {
      const file = await uploadFile(localFile, {
        signal: controller.signal,
        onProgress: (progress) => updateItem(key, (item) => ({ ...item, progress })),
      });
      updateItem(key, () => ({ key, file }));
    } catch (error) {
      updateItem(key, () => ({ key, file: localFile, error }));
    }
  }

  const fileIds = items.flatMap(({ file }) => ('id' in file ? [file.id] : []));
  return {
    items,
    fileIds,
    isComplete: fileIds.length === items.length,
    addFiles(files) {
      setItems((current) => [...current, ...files.map((file) => ({ key: file.uri, file }))]);
      for (const file of files) void runUpload(file.uri, file);
    },
    retryItem({ key, file }) {
      if ('uri' in file) void runUpload(key, file);
    },
    removeItem({ key }) {
      controllerByKey.get(key)?.abort();
      setItems((current) => current.filter((item) => item.key !== key));
    },
  };
}
