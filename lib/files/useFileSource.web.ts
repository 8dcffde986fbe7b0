import { useMemo } from 'react';
import { type FileVariant, getFileUrl } from '@/api/files/files.api';

export type FileSource = { uri: string };

/** The browser authenticates the request with the file cookie. */
export function useFileSource(fileId: string | null | undefined, variant: FileVariant): FileSource | null {
  return useMemo(() => (fileId ? { uri: getFileUrl(fileId, variant) } : null), [fileId, variant]);
}
