import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Zoomable } from '@/components/gestures';
import type { ZoomableProps } from '@/components/gestures/Zoomable';
import { EmptyState } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { useFileSource } from '@/lib/files';
import { getFileIcon, isPlayable } from '../file-description';
import { FileImage } from '../FileImage';

interface ViewerContentProps extends Pick<ZoomableProps, 'onSwipe'> {
  file: FileSummary;
}

function NoPreview({ file }: { file: FileSummary }): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={getFileIcon(file)} title={file.name} message={t('files.noPreview')} />;
}

function MediaPlayer({ file }: { file: FileSummary }): ReactNode {
  const player = useVideoPlayer(useFileSource(file.id, 'original'));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <NoPreview file={file} />;
  return <VideoView player={player} contentFit="contain" style={styles.media} />;
}

export function ViewerContent({ file, onSwipe }: ViewerContentProps): ReactNode {
  if (isPlayable(file)) return <MediaPlayer file={file} />;
  if (!file.hasPreview) return <NoPreview file={file} />;

  const imageProps = {
    fileId: file.id,
    accessibilityLabel: file.name,
    contentFit: 'scale-down',
    draggable: false,
    style: styles.media,
  } as const;
  // Offline, the preview is often cached when the original is not.
  const preview = <FileImage {...imageProps} variant="preview" fallback={<NoPreview file={file} />} />;
  return (
    <Zoomable onSwipe={onSwipe}>
      <FileImage {...imageProps} variant="original" allowDownscaling={false} fallback={preview} />
    </Zoomable>
  );
}

const styles = StyleSheet.create({ media: { position: 'absolute', width: '100%', height: '100%' } });
