import { noop, range } from 'es-toolkit';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  emoticonEndpoints,
  getEmoticonFileId,
  MAX_EMOTICON_LINKS,
  type NewEmoticonLink,
} from '@/contract/emoticons';
import { usageEndpoints } from '@/contract/usage';
import { readPackFile } from '@/services/emoticons/pack-file';
import { uploadPacks } from '@/services/emoticons/upload-packs';
import { addMember, createAdmin, type TestAccount } from '../../support/accounts';
import { createChatGroup } from '../../support/chat';
import { createAnimation, createImage, downloadFile, uploadFile } from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function uploadArchive(account: TestAccount, entries: Record<string, Uint8Array>) {
  return uploadPacks(readPackFile('Cats.zip', zipSync(entries)), {
    uploadBytes: (name, content) => uploadFile(account, { name, content }),
    onProgress: noop,
  });
}

async function saveLink(
  account: TestAccount,
  packs: NewEmoticonLink['packs'],
  sourceName = '@minji:matrix.test',
) {
  const body = { source: 'matrix' as const, sourceName, packs };
  return (await account.callEndpoint(emoticonEndpoints.saveLink, { body })).link;
}

async function linkOneEmoticon(account: TestAccount) {
  const { packs } = await uploadArchive(account, { 'a.png': await createImage().png().toBuffer() });
  const link = await saveLink(account, packs);
  const emoticonRef = link.packs[0]!.itemRefs[0]!;
  return { packs, params: { id: link.id }, emoticonRef, fileId: getEmoticonFileId(emoticonRef)! };
}

async function listLinks(account: TestAccount) {
  return (await account.callEndpoint(emoticonEndpoints.listLinks)).links;
}

test.each(['gif', 'webp'] as const)('an animated %s arrives byte for byte', async (format) => {
  const admin = await createAdmin(server);
  const content = await (await createAnimation()).toFormat(format).toBuffer();
  const { packs } = await uploadArchive(admin, { [`a.${format}`]: content });
  expect((await downloadFile(admin, packs[0]!.fileIds[0]!)).data).toEqual(content);
});

test('an entry that is not an image is skipped and counted', async () => {
  const entries = { 'a.png': await createImage().png().toBuffer(), 'b.png': Buffer.from('<html>') };
  expect(await uploadArchive(await createAdmin(server), entries)).toMatchObject({
    imageCount: 1,
    skippedCount: 1,
  });
});

test('a link to a file that is not an image is refused', async () => {
  const admin = await createAdmin(server);
  const packs = [{ name: 'Text', fileIds: [(await uploadFile(admin)).id] }];
  await expect(saveLink(admin, packs)).rejects.toMatchObject({ fields: { packs: 'invalid' } });
});

test('other members cannot read an emoticon before it is sent', async () => {
  const admin = await createAdmin(server);
  const { fileId } = await linkOneEmoticon(admin);
  expect((await downloadFile(await addMember(admin), fileId)).status).toBe(404);
});

test('a sent emoticon stays readable after its link is revoked', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { params, emoticonRef, fileId } = await linkOneEmoticon(alice);
  await alice.sendMessage(room.id, '', { emoticonRef });
  await alice.callEndpoint(emoticonEndpoints.revokeLink, { params });
  expect(await listLinks(alice)).toEqual([]);
  expect((await downloadFile(bob, fileId)).status).toBe(200);
});

test('linking a Matrix account again replaces its failed link', async () => {
  const admin = await createAdmin(server);
  const { params } = await linkOneEmoticon(admin);
  await admin.callEndpoint(emoticonEndpoints.markLinkFailed, { params });
  expect(await listLinks(admin)).toMatchObject([{ status: 'failed' }]);
  const { emoticonRef } = await linkOneEmoticon(admin);
  expect(await listLinks(admin)).toMatchObject([{ status: 'linked', packs: [{ itemRefs: [emoticonRef] }] }]);
});

test('a member cannot revoke another member’s link', async () => {
  const admin = await createAdmin(server);
  const { params } = await linkOneEmoticon(await addMember(admin));
  await expect(admin.callEndpoint(emoticonEndpoints.revokeLink, { params })).rejects.toMatchObject({
    status: 404,
  });
});

test('parallel requests do not exceed the number of links allowed', async () => {
  const admin = await createAdmin(server);
  const { packs } = await linkOneEmoticon(admin);
  await Promise.allSettled(
    range(MAX_EMOTICON_LINKS + 3).map((index) => saveLink(admin, packs, `@${index}:matrix.test`)),
  );
  expect(await listLinks(admin)).toHaveLength(MAX_EMOTICON_LINKS);
});

test('emoticons are not listed among the files to remove', async () => {
  const admin = await createAdmin(server);
  await linkOneEmoticon(admin);
  expect(await admin.callEndpoint(usageEndpoints.listFiles, { query: {} })).toEqual({ files: [] });
});
