import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui';
import type { FileSummary } from '@/contract/files';
import { type FileDescription, getFileIcon } from './file-description';
import { FileImage } from './FileImage';

const LOCALLY_DISPLAYABLE_MIME = /^image\/(jpeg|png|webp|gif)$/;

export interface FileThumbnailProps {
  /** A stored file, or a file on this device. */
  file: FileSummary | (FileDescription & { uri?: string });
  size?: number;
}

export function FileThumbnail({ file, size = 40 }: FileThumbnailProps): ReactNode {
  const style = { width: size, height: size, borderRadius: size * 0.3 };
  const icon = <IconTile icon={getFileIcon(file)} size={size} />;
  if ('id' in file) {
    return file.hasPreview ? (
      <FileImage fileId={file.id} variant="preview" accessibilityLabel="" fallback={icon} style={style} />
    ) : (
      icon
    );
  }
  return file.uri && LOCALLY_DISPLAYABLE_MIME.test(file.mime) ? (
    <Image source={file.uri} accessibilityLabel="" style={style} />
  ) : (
    icon
  );
}
