// The entry point of the child process that `extractText` starts: a document on stdin, its text on stdout.
import { buffer } from 'node:stream/consumers';
import type { TextFormat } from './modules/search/indexing/text-extraction';

const MAX_TEXT_LENGTH = 500_000;
const MAX_RESIDENT_BYTES = 1024 ** 3;
const MEMORY_CHECK_INTERVAL_MS = 100;

const TEXT_READERS: Record<TextFormat, (content: Buffer) => Promise<string>> = {
  async pdf(content) {
    const { extractText } = await import('unpdf');
    const { text: pages } = await extractText(new Uint8Array(content));
    return pages.join('\n');
  },
  async docx(content) {
    const { default: mammoth } = await import('mammoth');
    return (await mammoth.extractRawText({ buffer: content })).value;
  },
  text: async (content) => new TextDecoder().decode(content),
};

async function runExtractor(): Promise<void> {
  // pdf.js prints its warnings with `console.log`, which would mix them into the text.
  console.log = console.error;
  // The heap limit does not cover buffers, which a compressed stream can inflate without bound.
  setInterval(() => {
    if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) process.exit(1);
  }, MEMORY_CHECK_INTERVAL_MS).unref();

  const readText = TEXT_READERS[process.argv[2] as TextFormat];
  const text = await readText(await buffer(process.stdin));
  process.stdout.write(text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', ''));
}

void runExtractor();
