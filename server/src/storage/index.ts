import type { Logger } from 'pino';
import type { Config } from '../config';
import { ApiError, createUnavailableError } from '../errors/api-error';
import { createDiskStorage } from './disk-storage';
import type { FileStorage } from './file-storage';

async function selectBackend(config: Config): Promise<FileStorage> {
  if (!config.S3_BUCKET) return createDiskStorage(config.FILES_DIR);
  // Imported on demand, so that a server that stores files on disk never loads the S3 SDK.
  const { createS3Storage } = await import('./s3-storage');
  return createS3Storage(config, config.S3_BUCKET);
}

function isMissingObjectError(error: unknown): boolean {
  const { code, name } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' || name === 'NoSuchKey';
}

/** The storage that `config` selects. A failed read or write is logged and rejects with an `ApiError`. */
export async function createFileStorage(config: Config, logger: Logger): Promise<FileStorage> {
  const backend = await selectBackend(config);

  function handleWriteError(error: unknown): never {
    // The content stream fails with an `ApiError` when the upload is truncated or exceeds a limit.
    if (error instanceof ApiError) throw error;
    logger.error({ err: error }, 'File storage write failed');
    throw createUnavailableError('file storage');
  }

  function handleReadError(error: unknown): never {
    logger.error({ err: error }, 'File storage read failed');
    if (isMissingObjectError(error))
      throw new ApiError('file_unavailable', 'The file storage lacks the object.');
    throw createUnavailableError('file storage');
  }

  return {
    ...backend,
    writeObject: (key, content) => backend.writeObject(key, content).catch(handleWriteError),
    readObject: (key, range) => backend.readObject(key, range).catch(handleReadError),
  };
}
