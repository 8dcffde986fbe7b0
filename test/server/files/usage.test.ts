import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { auditEndpoints } from '@/contract/audit';
import { USAGE_FILES_PAGE_SIZE, usageEndpoints, type UsageFilesQuery } from '@/contract/usage';
import {
  addMember,
  createAdmin,
  deactivateMember,
  inviteMember,
  type TestAccount,
} from '../../support/accounts';
import { createChatGroup } from '../../support/chat';
import { countStoredObjects, uploadFile } from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function getUsage(account: TestAccount) {
  return (await account.callEndpoint(usageEndpoints.getUsage)).usage;
}

async function listFiles(account: TestAccount, query: Partial<UsageFilesQuery> = {}) {
  return (await account.callEndpoint(usageEndpoints.listFiles, { query })).files;
}

async function removeFile(account: TestAccount, fileId: string) {
  return (await account.callEndpoint(usageEndpoints.removeFiles, { body: { fileIds: [fileId] } }))
    .removedCount;
}

test('invited and active members take seats, and deactivated ones do not', async () => {
  const admin = await createAdmin(server);
  await inviteMember(admin);
  await deactivateMember(admin, (await addMember(admin)).id);
  expect(await getUsage(admin)).toMatchObject({ seatCount: 2 });
});

test('a removal frees the quota and the storage once, however often it is sent', async () => {
  const admin = await createAdmin(server);
  await uploadFile(admin, { content: 'kept' });
  const file = await uploadFile(admin, { content: 'removed' });
  await Promise.all([removeFile(admin, file.id), removeFile(admin, file.id)]);
  expect(await getUsage(admin)).toMatchObject({ storageUsedBytes: 4 });
  expect(await countStoredObjects(server, admin)).toBe(1);
});

test('the message of a removed file keeps its kind and loses its file', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const file = await uploadFile(bob);
  await bob.sendMessage(room.id, '', { fileId: file.id });
  await removeFile(bob, file.id);
  await expect
    .poll(async () => (await alice.listMessages(room.id)).at(-1))
    .toMatchObject({ kind: 'file', file: null, fileId: null, deletedAt: null });
});

test('neither another member nor another workspace’s admin can remove a file', async () => {
  const admin = await createAdmin(server);
  const file = await uploadFile(admin);
  expect(await removeFile(await addMember(admin), file.id)).toBe(0);
  expect(await removeFile(await createAdmin(server), file.id)).toBe(0);
});

test('a member cannot list the files of the workspace', async () => {
  const member = await addMember(await createAdmin(server));
  await expect(listFiles(member, { scope: 'workspace' })).rejects.toMatchObject({ status: 403 });
});

test('an admin sees only the owner, size and date of a private room’s file', async () => {
  const { alice: admin, bob, carol } = await createChatGroup(server);
  const { id, sizeBytes, createdAt } = await uploadFile(bob, { name: 'resignation.pdf' });
  await bob.sendMessage((await bob.createRoom('direct', [carol])).id, '', { fileId: id });
  expect(await listFiles(admin, { scope: 'workspace' })).toEqual([
    { id, ownerId: bob.id, sizeBytes, createdAt, summary: null },
  ]);
});

test('an admin’s removal of a member’s file is audited', async () => {
  const admin = await createAdmin(server);
  await removeFile(admin, (await uploadFile(await addMember(admin))).id);
  const { entries } = await admin.callEndpoint(auditEndpoints.listAuditEntries, { query: {} });
  expect(entries[0]).toMatchObject({ action: 'files_removed', values: { fileCount: 1 } });
});

test('paging returns files of equal size exactly once', async () => {
  const admin = await createAdmin(server);
  const uploadedFiles = await Promise.all(range(USAGE_FILES_PAGE_SIZE + 2).map(() => uploadFile(admin)));
  const firstPage = await listFiles(admin);
  const { id: afterId, sizeBytes: afterSizeBytes } = firstPage.at(-1)!;
  const listedFiles = [...firstPage, ...(await listFiles(admin, { afterId, afterSizeBytes }))];
  expect(listedFiles.map(({ id }) => id).sort()).toEqual(uploadedFiles.map(({ id }) => id).sort());
});
