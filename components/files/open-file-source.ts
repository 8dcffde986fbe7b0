import { router } from 'expo-router';
import type { FileSummary } from '@/contract/files';
import type { FileSource } from '@/contract/search';
import { getMessagePath } from '@/lib/chat';
import { getPostPath } from '@/lib/post-path';
import { openFile } from './viewer/open-file';

/** Opens the message or post that holds `file`, or the file itself when `source` is `null`. */
export function openFileSource(file: FileSummary, source: FileSource | null): void {
  if (!source) void openFile(file);
  else router.push(source.type === 'message' ? getMessagePath(source) : getPostPath(source.id));
}
