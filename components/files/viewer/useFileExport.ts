import { useEffect, useRef, useState } from 'react';
import { hasErrorCode } from '@/api/http';
import { showToast } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { translateError } from '@/lib/i18n';
import type { ExportFile } from '@/services/files/export-file';

type FileExport = {
  /** From 0 to 1 while an export runs. */
  progress: number | null;
  /** Resolves with whether the export finished. A failure is shown as a toast. */
  runExport: (exportFile: ExportFile) => Promise<boolean>;
  cancelExport: () => void;
};

/** Unmounting cancels the export. */
export function useFileExport(file: FileSummary): FileExport {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(exportFile: ExportFile): Promise<boolean> {
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      await exportFile(file, { signal: controllerRef.current.signal, onProgress: setProgress });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) showToast(translateError(error), { tone: 'danger' });
      return false;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runExport, cancelExport: () => controllerRef.current?.abort() };
}
