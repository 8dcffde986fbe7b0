import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '@/api/files/local-file';
import { EmptyState } from '@/components/ui';
import { DEFAULT_MIME, normalizeFileName } from '@/contract/files';
import { applyOpacity, radii, spacing, useTheme } from '@/theme';
import type { FileDropZoneProps } from './FileDropZone';

/** A dropped directory appears as an unreadable file, so it is left out. */
function readTransferredFiles(transfer: DataTransfer | null): LocalFile[] {
  return [...(transfer?.items ?? [])].flatMap((item) => {
    const blob = item.getAsFile();
    if (!blob || item.webkitGetAsEntry()?.isDirectory) return [];
    const name = normalizeFileName(blob.name);
    return {
      name,
      mime: blob.type || DEFAULT_MIME,
      sizeBytes: blob.size,
      uri: URL.createObjectURL(blob),
      blob,
    };
  });
}

/** Office programs copy a selection as text and as a picture of it. The text is what the member means to paste. */
function isRichText(transfer: DataTransfer | null): boolean {
  return ['text/plain', 'text/html'].every((type) => transfer?.types.includes(type));
}

/** Accepts the files that are dropped on its children or pasted into them. */
export function FileDropZone({ onFiles, style, children }: FileDropZoneProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  useEffect(() => {
    if (!onFiles) return;
    // React Native for Web gives a view's DOM element as its ref.
    const element = viewRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    const options = { signal: controller.signal };

    function acceptFiles(event: Event, transfer: DataTransfer | null): void {
      setIsDraggedOver(false);
      if (!transfer?.types.includes('Files')) return;
      event.preventDefault();
      onFiles?.(readTransferredFiles(transfer));
    }

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDraggedOver(true);
    }

    function handleDragLeave(event: DragEvent): void {
      if (!element.contains(event.relatedTarget as Node | null)) setIsDraggedOver(false);
    }

    function handlePaste(event: ClipboardEvent): void {
      if (!isRichText(event.clipboardData)) acceptFiles(event, event.clipboardData);
    }

    element.addEventListener('dragover', handleDragOver, options);
    element.addEventListener('dragleave', handleDragLeave, options);
    element.addEventListener('drop', (event) => acceptFiles(event, event.dataTransfer), options);
    element.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  }, [onFiles]);

  return (
    <View ref={viewRef} style={style}>
      {children}
      {isDraggedOver && (
        <View
          style={[
            styles.hint,
            { backgroundColor: applyOpacity(colors.panel, 0.92), borderColor: colors.accent },
          ]}
        >
          <EmptyState icon="cloud-upload" title={t('files.dropHint')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...StyleSheet.absoluteFillObject,
    margin: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
