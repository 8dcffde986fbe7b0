import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import sharp from 'sharp';
import { fileEndpoints } from '@/contract/files';
import type { TestAccount } from './accounts';
import type { ServerEnvironment } from './server-environment';

export const MEGABYTE = 1024 ** 2;

const BOUNDARY = 'test-boundary';
export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;
export const MULTIPART_HEAD = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="data.bin"\r\n\r\n`;
const MULTIPART_TAIL = `\r\n--${BOUNDARY}--\r\n`;

type Upload = { name?: string; content?: string | Uint8Array; mime?: string };

/** Resolves with the file, or rejects with `{status, code}`. */
export async function uploadFile(
  account: TestAccount,
  { name = 'notes.txt', content = 'content', mime }: Upload = {},
) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)], { type: mime }), name);
  const { status, data } = await account.sendRequest({ method: 'post', url: '/files', data: form });
  if (status >= 400) throw Object.assign(new Error(), data.error, { status });
  return fileEndpoints.uploadFile.response.parse(data).file;
}

export function downloadFile(account: TestAccount, fileId: string, headers: Record<string, string> = {}) {
  return account.sendRequest({ url: `/files/${fileId}`, headers, responseType: 'arraybuffer' });
}

/** Starts a chunked upload and leaves its body open. */
export function openUploadRequest(account: TestAccount) {
  const headers = { Authorization: `Bearer ${account.accessToken}`, 'Content-Type': MULTIPART_TYPE };
  const uploadRequest = request(`${account.server.url}/files`, { method: 'POST', headers });
  uploadRequest.write(MULTIPART_HEAD);
  return uploadRequest;
}

/** Uploads `sizeBytes` without a Content-Length header and without holding them in memory. */
export async function streamUpload(account: TestAccount, sizeBytes: number) {
  const block = Buffer.alloc(MEGABYTE, 'x');
  function* generateBody() {
    for (let offset = 0; offset < sizeBytes; offset += MEGABYTE) yield block.subarray(0, sizeBytes - offset);
    yield MULTIPART_TAIL;
  }
  const uploadRequest = openUploadRequest(account);
  return new Promise<{ status?: number; data: unknown }>((resolve, reject) => {
    uploadRequest.on('response', async (response) => {
      resolve({ status: response.statusCode, data: await json(response) });
      uploadRequest.destroy();
    });
    pipeline(generateBody(), uploadRequest).catch(reject);
  });
}

export async function setStorageLimit(
  server: Pick<ServerEnvironment, 'database'>,
  account: TestAccount,
  limitBytes: number,
) {
  const client = new pg.Client(server.database.url);
  await client.connect();
  await client
    .query('update workspaces set storage_limit_bytes = $1 where id = $2', [
      limitBytes,
      account.member.workspaceId,
    ])
    .finally(() => client.end());
}

/** Counts the files on disk, previews included, of the account's workspace. */
export async function countStoredObjects(
  server: Pick<ServerEnvironment, 'filesDirectory'>,
  account: TestAccount,
) {
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  const workspaceDirectory = join(server.filesDirectory, account.member.workspaceId);
  return entries.filter((entry) => entry.isFile() && entry.parentPath.startsWith(workspaceDirectory)).length;
}

export function createImage(width = 64, height = 48, background = '#5865F2') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createAnimation() {
  const frames = await Promise.all(
    ['red', 'blue'].map((color) => createImage(32, 32, color).png().toBuffer()),
  );
  return sharp(frames, { join: { animated: true } });
}
