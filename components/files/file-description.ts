import type { IconName } from '@/components/ui';
import { type FileSummary, getFileExtension } from '@/contract/files';
import { formatFileSize } from '@/lib/i18n';

export type FileDescription = Pick<FileSummary, 'name' | 'mime' | 'sizeBytes'>;

const ICON_BY_MIME_PATTERN: [RegExp, IconName][] = [
  [/^image\//, 'image'],
  [/^video\//, 'videocam'],
  [/^audio\//, 'musical-notes'],
  [/spreadsheet|excel|csv/, 'grid'],
  [/presentation|powerpoint/, 'easel'],
  [/zip|compressed|x-tar/, 'archive'],
];

const PLAYABLE_MIME = /^(video\/(mp4|quicktime|webm)|audio\/(mpeg|mp4|aac|(x-)?m4a|(x-)?wav))$/;

export function getFileIcon({ mime }: FileDescription): IconName {
  return ICON_BY_MIME_PATTERN.find(([pattern]) => pattern.test(mime))?.[1] ?? 'document-text';
}

export function isPlayable({ mime }: FileDescription): boolean {
  return PLAYABLE_MIME.test(mime);
}

/** "PDF · 1.2 MB". */
export function formatFileDetails({ name, sizeBytes }: FileDescription): string {
  const format = getFileExtension(name).slice(1).toUpperCase();
  return [format, formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}
