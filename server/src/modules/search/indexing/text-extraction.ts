import { getFileExtension } from '@/contract/files';
import { runChildProcess } from '../../../child-process';
import { TEXT_EXTRACTOR_PATH } from '../../../paths';
import type { FileRow } from '../../files/files.tables';

const MAX_EXTRACTED_FILE_BYTES = 30 * 1024 ** 2;
const TIMEOUT_MS = 30_000;

export type TextFormat = 'pdf' | 'docx' | 'text';

const FORMAT_BY_EXTENSION: Record<string, TextFormat> = {
  '.pdf': 'pdf',
  '.docx': 'docx',
  '.txt': 'text',
  '.md': 'text',
  '.csv': 'text',
  '.tsv': 'text',
  '.log': 'text',
  '.json': 'text',
};

/** `undefined` for a file whose text is not extracted. */
export function getTextFormat({ name, mime, sizeBytes }: FileRow): TextFormat | undefined {
  if (sizeBytes > MAX_EXTRACTED_FILE_BYTES) return undefined;
  return (
    FORMAT_BY_EXTENSION[getFileExtension(name).toLowerCase()] ?? (mime === 'text/plain' ? 'text' : undefined)
  );
}

/** Parses in a child process, so that no document can block or crash the server. `null` means that it failed. */
export function extractText(format: TextFormat, content: Buffer): Promise<string | null> {
  return runChildProcess([TEXT_EXTRACTOR_PATH, format], content, TIMEOUT_MS);
}
