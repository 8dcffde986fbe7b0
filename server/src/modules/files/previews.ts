import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Semaphore } from 'es-toolkit';
import sharp from 'sharp';
import type { ServerContext } from '../../context';
import type { FileRow } from './files.tables';

export const PREVIEW_MIME = 'image/webp';

/** The formats that sharp, browsers and phones all decode. HEIC and SVG are not among them. */
const PREVIEWABLE_MIMES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif', 'image/avif'];
const PREVIEW_MAX_PIXELS_PER_SIDE = 800;

// Decoding holds the image in memory, so the input and the concurrency are bounded.
const MAX_SOURCE_BYTES = 40 * 1024 ** 2;
const MAX_SOURCE_PIXELS = 65_000_000;
const decoderSemaphore = new Semaphore(2);
sharp.cache(false);

type PreviewColumns = Pick<FileRow, 'width' | 'height' | 'hasPreview'>;
type RenderedPreview = { content: Buffer; width: number; height: number };

const NO_PREVIEW: PreviewColumns = { width: null, height: null, hasPreview: false };

export function getPreviewKey(storageKey: string): string {
  return `${storageKey}.preview`;
}

/** Resolves with `undefined` if `source` is corrupt or has too many pixels. */
async function renderPreview(source: Buffer): Promise<RenderedPreview | undefined> {
  try {
    const image = sharp(source, { autoOrient: true, limitInputPixels: MAX_SOURCE_PIXELS, failOn: 'error' });
    const { autoOrient: uprightSize } = await image.metadata();
    const content = await image
      .resize(PREVIEW_MAX_PIXELS_PER_SIDE, PREVIEW_MAX_PIXELS_PER_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp()
      .toBuffer();
    return { content, ...uprightSize };
  } catch {
    return undefined;
  }
}

/** Stores an upright thumbnail beside an image. `detectedMime` must come from the bytes, not from the client. */
export async function createPreview(
  context: ServerContext,
  storageKey: string,
  detectedMime: string | undefined,
  sizeBytes: number,
): Promise<PreviewColumns> {
  if (!detectedMime || !PREVIEWABLE_MIMES.includes(detectedMime) || sizeBytes > MAX_SOURCE_BYTES)
    return NO_PREVIEW;
  const storage = context.fileStorage;
  await decoderSemaphore.acquire();
  try {
    const preview = await renderPreview(await buffer(await storage.readObject(storageKey)));
    if (!preview) return NO_PREVIEW;
    await storage.writeObject(getPreviewKey(storageKey), Readable.from(preview.content));
    return { width: preview.width, height: preview.height, hasPreview: true };
  } finally {
    decoderSemaphore.release();
  }
}
