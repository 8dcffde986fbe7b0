// The entry point of the child process that `extractText` starts: a document on stdin, its text on stdout.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { TextFormat } from './modules/search/indexing/text-extraction';

const MAX_TEXT_LENGTH = 500_000;
const MAX_RESIDENT_BYTES = 1024 ** 3;
const MEMORY_CHECK_INTERVAL_MS = 100;

/**
 * Many Chinese, Japanese and Korean PDFs name a predefined character map, which pdfjs-dist ships. unpdf's default
 * for `cMapUrl` is a `file:` URL string, which pdf.js cannot read under Node.
 */
function getCharacterMapDirectory(): string {
  return `${dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'))}/cmaps/`;
}

const TEXT_READERS: Record<TextFormat, (content: Buffer) => Promise<string>> = {
  async pdf(content) {
    const { extractText, getDocumentProxy } = await import('unpdf');
    const pdf = await getDocumentProxy(new Uint8Array(content), {
      cMapUrl: getCharacterMapDirectory(),
      cMapPacked: true,
    });
    const { text: pages } = await extractText(pdf);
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
