import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '@/contract/files';
import { createAdmin, type TestAccount } from '../../support/accounts';
import {
  countStoredObjects,
  createImage,
  downloadFile,
  MEGABYTE,
  MULTIPART_HEAD,
  MULTIPART_TYPE,
  openUploadRequest,
  setStorageLimit,
  streamUpload,
  uploadFile,
} from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createAdminWithLimit(limitBytes: number) {
  const admin = await createAdmin(server);
  await setStorageLimit(server, admin, limitBytes);
  return admin;
}

describe('limits', () => {
  test('acceptance check 6: a 1 MB file is refused once the storage is exactly full', async () => {
    const admin = await createAdminWithLimit(MEGABYTE);
    const content = Buffer.alloc(MEGABYTE);
    await uploadFile(admin, { content });
    await expect(uploadFile(admin, { content })).rejects.toMatchObject({
      status: 413,
      code: 'storage_limit_reached',
    });
  });

  test('parallel uploads do not exceed the workspace limit', async () => {
    const admin = await createAdminWithLimit(3500);
    const results = await Promise.allSettled(
      range(12).map(() => uploadFile(admin, { content: Buffer.alloc(1000) })),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    expect(await countStoredObjects(server, admin)).toBe(3);
  });

  test('a chunked upload one byte over 300 MB is refused and deleted', async () => {
    const admin = await createAdmin(server);
    const response = await streamUpload(admin, MAX_FILE_BYTES + 1);
    expect(response).toMatchObject({ status: 413, data: { error: { code: 'file_too_large' } } });
    expect(await countStoredObjects(server, admin)).toBe(0);
  });

  test('an aborted upload leaves nothing in the storage', async () => {
    const admin = await createAdmin(server);
    const request = openUploadRequest(admin).on('error', () => {});
    request.write(Buffer.alloc(MEGABYTE));
    await expect.poll(() => countStoredObjects(server, admin)).toBe(1);
    request.destroy();
    await expect.poll(() => countStoredObjects(server, admin)).toBe(0);
  });

  test('an empty file is stored', async () => {
    const admin = await createAdmin(server);
    const file = await uploadFile(admin, { content: '' });
    expect(await downloadFile(admin, file.id)).toMatchObject({ status: 200, data: Buffer.alloc(0) });
  });
});

test.each([
  ['a JSON body', 'application/json', '{}'],
  ['a truncated body', MULTIPART_TYPE, `${MULTIPART_HEAD}partial`],
  [
    'a file under another field name',
    MULTIPART_TYPE,
    `${MULTIPART_HEAD.replace('"file"', '"other"')}content`,
  ],
])('%s is refused with 400', async (_description, contentType, data) => {
  const admin = await createAdmin(server);
  const response = await admin.sendRequest({
    method: 'post',
    url: '/files',
    data,
    headers: { 'Content-Type': contentType },
  });
  expect(response.status).toBe(400);
  expect(await countStoredObjects(server, admin)).toBe(0);
});

describe('previews', () => {
  async function readPreviewMetadata(account: TestAccount, fileId: string) {
    const { data } = await account.sendRequest({
      url: `/files/${fileId}/preview`,
      responseType: 'arraybuffer',
    });
    return sharp(data).metadata();
  }

  test('a JPEG with EXIF orientation 6 gets an upright, reduced preview', async () => {
    const admin = await createAdmin(server);
    const content = await createImage(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const file = await uploadFile(admin, { name: 'photo.jpg', content });
    expect(file).toMatchObject({ mime: 'image/jpeg', hasPreview: true, width: 1200, height: 1600 });
    expect(await readPreviewMetadata(admin, file.id)).toMatchObject({
      autoOrient: { width: 600, height: 800 },
    });
  });

  test.each([
    { name: 'whiteboard.HEIC', mime: 'image/heic', content: '\0\0\0\x18ftypheic\0\0\0\0mif1heic' },
    {
      name: 'logo.svg',
      mime: 'image/svg+xml',
      content: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    },
    { name: 'corrupt.gif', mime: 'image/gif', content: 'GIF89a' },
  ])('$name is stored as a file without a preview', async (upload) => {
    const file = await uploadFile(await createAdmin(server), upload);
    expect(file).toMatchObject({ mime: upload.mime, hasPreview: false, width: null });
  });
});
