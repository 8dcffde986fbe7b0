import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import type { FileVariant } from '@/api/files/files.api';
import { type FileSource, useFileSource } from '@/lib/files';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

export interface FileImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  fileId: string;
  variant: FileVariant;
  /** Replaces an image that failed to load. */
  fallback: ReactNode;
}

/** A stored image. After a failure it loads again when the connection returns or the token changes. */
export function FileImage({ fileId, variant, fallback, ...props }: FileImageProps): ReactNode {
  const source = useFileSource(fileId, variant);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ source: FileSource | null; isOnline: boolean }>();
  if (failure?.source === source && failure.isOnline === isOnline) return fallback;
  return (
    <Image
      {...props}
      source={source}
      recyclingKey={fileId}
      onLoad={() => setFailure(undefined)}
      onError={() => setFailure({ source, isOnline })}
    />
  );
}
