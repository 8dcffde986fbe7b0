import { execFile } from 'node:child_process';
import { getFileExtension } from '@/contract/files';
import { TEXT_EXTRACTOR_PATH } from '../../../paths';
import type { FileRow } from '../../files/files.tables';

const MAX_EXTRACTED_FILE_BYTES = 30 * 1024 ** 2;
const MAX_OUTPUT_BYTES = 4 * 1024 ** 2;
const MAX_HEAP_MEGABYTES = 512;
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
  const args = [
    ...process.execArgv,
    `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
    TEXT_EXTRACTOR_PATH,
    format,
  ];
  const options = { timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES } as const;
  return new Promise((resolve) => {
    const child = execFile(process.execPath, args, options, (error, text) => resolve(error ? null : text));
    child.stdin?.on('error', () => resolve(null)).end(content);
  });
}
