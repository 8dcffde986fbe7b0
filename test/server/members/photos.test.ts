import { expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { addMember, createAdmin } from '@/test/support/accounts';
import { createImage, downloadFile, uploadFile } from '@/test/support/files';
import { createPost } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function setOwnPhoto(account, photoId) {
  return account.callEndpoint(memberEndpoints.setOwnPhoto, { body: { photoId } });
}

function downloadPreview(account, fileId) {
  return account.sendRequest({ url: `/files/${fileId}/preview` });
}

async function createUploadedImage() {
  const owner = await createAdmin(server);
  const image = await uploadFile(owner, { content: await createImage().png().toBuffer() });
  return { owner, image, colleague: await addMember(owner) };
}

test("colleagues can read the preview of a member's photo", async () => {
  const { owner, image, colleague } = await createUploadedImage();
  await setOwnPhoto(owner, image.id);
  expect((await downloadPreview(colleague, image.id)).status).toBe(200);
});

test("colleagues cannot read the original of a member's photo", async () => {
  const { owner, image, colleague } = await createUploadedImage();
  await setOwnPhoto(owner, image.id);
  expect((await downloadFile(colleague, image.id)).status).toBe(404);
});

test("another workspace cannot read the preview of a member's photo", async () => {
  const { owner, image } = await createUploadedImage();
  await setOwnPhoto(owner, image.id);
  expect((await downloadPreview(await createAdmin(server), image.id)).status).toBe(404);
});

test('colleagues cannot read a removed photo', async () => {
  const { owner, image, colleague } = await createUploadedImage();
  await setOwnPhoto(owner, image.id);
  await setOwnPhoto(owner, null);
  expect((await downloadPreview(colleague, image.id)).status).toBe(404);
});

test("another member's image cannot become a photo", async () => {
  const { owner, image, colleague } = await createUploadedImage();
  await createPost(owner, { fileIds: [image.id] });
  await expect(setOwnPhoto(colleague, image.id)).rejects.toMatchObject({ code: 'file_unavailable' });
});

test('a file that is not an image is refused', async () => {
  const admin = await createAdmin(server);
  const file = await uploadFile(admin, { content: 'plain text' });
  await expect(setOwnPhoto(admin, file.id)).rejects.toMatchObject({ code: 'unsupported_photo' });
});
