import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { fileEndpoints } from '@/contract/files';
import { messageEndpoints } from '@/contract/messages';
import { sweepFiles } from '@/server/src/modules/files/removal.service';
import { createAdmin, refreshAccount, type TestAccount } from '../../support/accounts';
import { createChatGroup } from '../../support/chat';
import { countStoredObjects, downloadFile, setStorageLimit, uploadFile } from '../../support/files';
import { setUpTestServer } from '../../support/test-server';

const MINUTES_PER_DAY = 24 * 60;
const server = setUpTestServer();

async function shareFileInGroup() {
  const group = await createChatGroup(server);
  const file = await uploadFile(group.alice);
  const message = await group.alice.sendMessage(group.room.id, '', { fileId: file.id });
  const deleteMessage = () => group.alice.deleteMessage(message.id);
  const getReadStatus = async (account: TestAccount) => (await downloadFile(account, file.id)).status;
  return { ...group, file, message, deleteMessage, getReadStatus };
}

describe('reading', () => {
  test('only the members of the room can read its file', async () => {
    const { bob, carol, getReadStatus } = await shareFileInGroup();
    const nonMember = await createAdmin(server);
    expect(await Promise.all([bob, carol, nonMember].map(getReadStatus))).toEqual([200, 404, 404]);
  });

  test('a removed member loses access', async () => {
    const { alice, bob, room, getReadStatus } = await shareFileInGroup();
    await alice.removeRoomMember(room.id, bob.id);
    expect(await getReadStatus(bob)).toBe(404);
  });

  test('a deleted message no longer gives access', async () => {
    const { bob, deleteMessage, getReadStatus } = await shareFileInGroup();
    await deleteMessage();
    expect(await getReadStatus(bob)).toBe(404);
  });

  test('a forward gives access after the original is deleted', async () => {
    const { bob, carol, message, deleteMessage, getReadStatus } = await shareFileInGroup();
    const body = { roomId: (await bob.createRoom('direct', [carol])).id, clientId: randomUUID() };
    await bob.callEndpoint(messageEndpoints.forwardMessage, { params: { id: message.id }, body });
    await deleteMessage();
    expect(await getReadStatus(carol)).toBe(200);
  });

  test('a member cannot attach a file that they cannot read', async () => {
    const { bob, carol, file } = await shareFileInGroup();
    const room = await carol.createRoom('direct', [bob]);
    for (const content of [{ fileId: file.id }, { emoticonRef: `file:${file.id}` }]) {
      await expect(carol.sendMessage(room.id, '', content)).rejects.toMatchObject({
        code: 'file_unavailable',
      });
    }
  });

  test('only the members of the room can list its files', async () => {
    const { bob, carol, room, file } = await shareFileInGroup();
    const input = { params: { id: room.id }, query: {} };
    expect(await bob.callEndpoint(fileEndpoints.listRoomFiles, input)).toMatchObject({
      items: [{ file: { id: file.id } }],
    });
    await expect(carol.callEndpoint(fileEndpoints.listRoomFiles, input)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('the sweep', () => {
  async function sweepAfterDays(dayCount: number) {
    server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
    await sweepFiles(server.getContext());
  }

  test.each([
    [6, 1],
    [8, 0],
  ])('after %i days, %i objects of an unattached file remain', async (dayCount, expectedCount) => {
    const admin = await createAdmin(server);
    await uploadFile(admin);
    await sweepAfterDays(dayCount);
    expect(await countStoredObjects(server, admin)).toBe(expectedCount);
  });

  test('frees the quota of a swept file', async () => {
    const admin = await createAdmin(server);
    const { sizeBytes } = await uploadFile(admin);
    await setStorageLimit(server, admin, sizeBytes);
    await sweepAfterDays(8);
    expect(await uploadFile(await refreshAccount(admin))).toMatchObject({ sizeBytes });
  });

  test('keeps an attached file', async () => {
    const { alice } = await shareFileInGroup();
    await sweepAfterDays(8);
    expect(await countStoredObjects(server, alice)).toBe(1);
  });

  test('deletes a file whose only message was deleted', async () => {
    const { alice, deleteMessage } = await shareFileInGroup();
    await deleteMessage();
    await sweepAfterDays(8);
    expect(await countStoredObjects(server, alice)).toBe(0);
  });
});
