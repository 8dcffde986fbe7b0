import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FileDropZone } from '@/components/files';
import { useStagedFiles } from '@/features/files';
import type { TimelineRef } from '@/services/sync';
import { useReadOnlyReason } from '../read-only';

/** Stages the files that are dropped on a conversation or pasted into it. */
export function AttachmentDropZone({
  children,
  ...timeline
}: TimelineRef & { children: ReactNode }): ReactNode {
  const { addFiles } = useStagedFiles(timeline);
  const isReadOnly = useReadOnlyReason(timeline.roomId) !== undefined;
  return (
    <FileDropZone onFiles={isReadOnly ? undefined : addFiles} style={styles.zone}>
      {children}
    </FileDropZone>
  );
}

const styles = StyleSheet.create({ zone: { flex: 1 } });
