import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { create as createContentDisposition } from 'content-disposition';
import type { Request, Response } from 'express';
import { DEFAULT_MIME } from '@/contract/files';
import type { ServerContext } from '../../context';
import { ApiError, createNotFoundError } from '../../errors/api-error';
import type { ByteRange } from '../../storage/file-storage';
import type { FileRow } from './files.tables';
import { getPreviewKey, PREVIEW_MIME } from './previews';

/** Types that a browser never executes. Any other, such as HTML, SVG or JavaScript, is sent as plain bytes. */
const PASSIVE_MIME =
  /^(image\/(jpeg|a?png|webp|gif|avif|hei[cf])|(audio|video)\/[\w.-]+|application\/(pdf|zip)|text\/(plain|csv))$/;

const FILE_HEADERS = {
  // `no-cache` makes browsers revalidate, so access is checked at each read. `no-transform` prevents compression.
  'Cache-Control': 'private, no-cache, no-transform',
  'Content-Security-Policy': "default-src 'none'; sandbox",
};

type Exchange = { context: ServerContext; request: Request; response: Response };

/** A file's bytes never change, so its id is a strong validator. */
function getEntityTag(file: FileRow): string {
  return `"${file.id}"`;
}

/** Returns `undefined`, meaning the whole file, unless the request names exactly one current byte range. */
function selectRange({ request, response }: Exchange, file: FileRow): ByteRange | undefined {
  const ifRange = request.get('If-Range');
  if (ifRange !== undefined && ifRange !== getEntityTag(file)) return undefined;
  const ranges = request.range(file.sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${file.sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `The range is outside the file's ${file.sizeBytes} bytes.`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function isCachedByClient({ request, response }: Exchange, file: FileRow): boolean {
  // `request.fresh` reads the response's `ETag`, which an error response must not keep.
  response.set('ETag', getEntityTag(file));
  const isFresh = request.fresh;
  response.removeHeader('ETag');
  return isFresh;
}

function sendNotModified({ response }: Exchange, file: FileRow): void {
  response.set({ ...FILE_HEADERS, ETag: getEntityTag(file) });
  response.status(304).end();
}

async function sendContent({ request, response }: Exchange, file: FileRow, content: Readable): Promise<void> {
  response.set({ ...FILE_HEADERS, ETag: getEntityTag(file) });
  if (request.method === 'HEAD') {
    content.destroy();
    response.end();
    return;
  }
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelledByClient) throw error;
  });
}

export async function sendFile(exchange: Exchange, file: FileRow): Promise<void> {
  if (isCachedByClient(exchange, file)) return sendNotModified(exchange, file);
  const { context, response } = exchange;
  const range = selectRange(exchange, file);
  const content = await context.fileStorage.readObject(file.storageKey, range);
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Type': PASSIVE_MIME.test(file.mime) ? file.mime : DEFAULT_MIME,
    'Content-Disposition': createContentDisposition(file.name),
    'Content-Length': String(range ? range.end - range.start + 1 : file.sizeBytes),
  });
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  await sendContent(exchange, file, content);
}

export async function sendPreview(exchange: Exchange, file: FileRow): Promise<void> {
  if (!file.hasPreview) throw createNotFoundError('Preview');
  if (isCachedByClient(exchange, file)) return sendNotModified(exchange, file);
  const content = await exchange.context.fileStorage.readObject(getPreviewKey(file.storageKey));
  exchange.response.type(PREVIEW_MIME);
  await sendContent(exchange, file, content);
}
