import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { DEFAULT_MIME, MAX_FILE_BYTES, normalizeFileName } from '@/contract/files';
import type { ServerContext } from '../../context';
import { getFirstRow, runTransaction } from '../../db/database';
import { ApiError } from '../../errors/api-error';
import type { MultipartFile } from '../../http/multipart-file';
import { indexNewFile } from '../search/indexing/file-index.jobs';
import { computeSweepTime } from './attachments.service';
import type { FileActor } from './file-access';
import { type FileRow, files, unreferencedObjects } from './files.tables';
import { createPreview } from './previews';
import { discardObjects } from './removal.service';
import { addUsedBytes, assertStorageAvailable, getStorageUsage } from './storage-usage.service';

const SIGNATURE_RANGE = { start: 0, end: 4099 };
/** Longer than the HTTP server lets a request run. */
const ABANDONED_UPLOAD_HOURS = 24;

type ContentColumns = Pick<
  FileRow,
  'name' | 'mime' | 'sizeBytes' | 'storageKey' | 'width' | 'height' | 'hasPreview'
>;

/** The two-character segment keeps each directory of the disk storage small. */
function generateStorageKey(workspaceId: string): string {
  const objectId = randomUUID();
  return `${workspaceId}/${objectId.slice(0, 2)}/${objectId}`;
}

/** Stops at the first chunk over a limit. Resolves with the size in bytes. */
async function writeWithinLimits(
  context: ServerContext,
  workspaceId: string,
  storageKey: string,
  chunks: MultipartFile['chunks'],
): Promise<number> {
  const usage = await getStorageUsage(context.db, workspaceId);
  let sizeBytes = 0;
  async function* countChunks(): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES) throw createFileTooLargeError();
      assertStorageAvailable(usage, sizeBytes);
      yield chunk;
    }
  }
  await context.fileStorage.writeObject(storageKey, Readable.from(countChunks(), { objectMode: false }));
  return sizeBytes;
}

/** Images are typed by signature. For other files the declared type is more specific: XLSX is a ZIP. */
function selectMime(declaredMime: string, detectedMime: string | undefined): string {
  if (detectedMime?.startsWith('image/') || declaredMime === DEFAULT_MIME)
    return detectedMime ?? DEFAULT_MIME;
  return /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/.test(declaredMime) ? declaredMime : DEFAULT_MIME;
}

async function storeContent(
  context: ServerContext,
  workspaceId: string,
  storageKey: string,
  upload: MultipartFile,
): Promise<ContentColumns> {
  const sizeBytes = await writeWithinLimits(context, workspaceId, storageKey, upload.chunks);
  const signature = await buffer(await context.fileStorage.readObject(storageKey, SIGNATURE_RANGE));
  // The detection throws when a container's header points past the bytes that it was given.
  const detectedType = await fileTypeFromBuffer(signature).catch(() => undefined);
  const preview = await createPreview(context, storageKey, detectedType?.mime, sizeBytes);
  const mime = selectMime(upload.mime, detectedType?.mime);
  return { name: normalizeFileName(upload.name), mime, sizeBytes, storageKey, ...preview };
}

async function insertFile(
  context: ServerContext,
  owner: FileActor,
  content: ContentColumns,
): Promise<FileRow> {
  return runTransaction(context.db, async (tx) => {
    await addUsedBytes(tx, owner.workspaceId, content.sizeBytes);
    await tx.delete(unreferencedObjects).where(eq(unreferencedObjects.storageKey, content.storageKey));
    const file = await tx
      .insert(files)
      .values({
        ...content,
        workspaceId: owner.workspaceId,
        ownerId: owner.memberId,
        createdAt: context.clock.now().toISOString(),
        sweepAt: computeSweepTime(context),
      })
      .returning()
      .then(getFirstRow);
    await indexNewFile(context, tx, file);
    return file;
  });
}

export function createFileTooLargeError(): ApiError {
  return new ApiError('file_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes.`);
}

/** Streams `upload` to the storage and records it. On any failure, its objects are deleted. */
export async function createFile(
  context: ServerContext,
  owner: FileActor,
  upload: MultipartFile,
): Promise<FileRow> {
  const storageKey = generateStorageKey(owner.workspaceId);
  const deleteAt = dayjs(context.clock.now()).add(ABANDONED_UPLOAD_HOURS, 'hour').toISOString();
  await context.db.insert(unreferencedObjects).values({ storageKey, deleteAt });
  try {
    return await insertFile(
      context,
      owner,
      await storeContent(context, owner.workspaceId, storageKey, upload),
    );
  } catch (error) {
    await discardObjects(context, [storageKey]);
    throw error;
  }
}
