import { afterAll, describe, expect, test } from 'vitest';
import { assistantEndpoints } from '@/contract/assistant';
import { createLinkedEmoticonRef } from '@/contract/emoticons';
import { memberEndpoints } from '@/contract/members';
import { startModelServer } from '@/test/fakes/model-server';
import { createAdmin } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { createImage, uploadFile } from '@/test/support/files';
import { askQuestion, createPost, searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const SECRET = 'Zephyr';
const QUESTION = 'What is the merger codename?';

const modelServer = await startModelServer();
const server = setUpTestServer(modelServer.settings);
afterAll(() => modelServer.close());

async function shareSecret() {
  const group = await createChatGroup(server);
  const { id: fileId } = await uploadFile(group.alice, { name: `merger codename ${SECRET}.bin` });
  const message = await group.alice.sendMessage(group.room.id, `The merger codename is ${SECRET}.`, {
    fileId,
  });
  return { ...group, message };
}

async function uploadSecretImage(account) {
  const content = await createImage().png().toBuffer();
  return uploadFile(account, { name: `merger codename ${SECRET}.png`, content });
}

/** Everything that reaches `account` or the model: results, the answer, the history and the prompt. */
async function collectOutputs(account, roomId) {
  modelServer.requests.length = 0;
  const outputs = [
    await searchWorkspace(account, 'merger'),
    await searchWorkspace(account, 'merger', { roomId }),
    await askQuestion(account, QUESTION),
    await account.callEndpoint(assistantEndpoints.listTurns),
    modelServer.requests,
  ];
  return outputs.map((output) => JSON.stringify(output));
}

test('a room member receives the secret in every output', async () => {
  const { bob, room } = await shareSecret();
  for (const output of await collectOutputs(bob, room.id)) expect(output).toContain(SECRET);
});

describe('no output contains the secret', () => {
  test('for an admin outside the private room', async () => {
    const { alice, carol, room } = await shareSecret();
    await alice.callEndpoint(memberEndpoints.updateMember, {
      params: { id: carol.id },
      body: { role: 'admin' },
    });
    expect(String(await collectOutputs(carol, room.id))).not.toContain(SECRET);
  });

  test('after the member left the room', async () => {
    const { bob, room } = await shareSecret();
    await askQuestion(bob, QUESTION);
    await bob.removeRoomMember(room.id, bob.id);
    expect(String(await collectOutputs(bob, room.id))).not.toContain(SECRET);
  });

  test('after the message was deleted', async () => {
    const { alice, bob, room, message } = await shareSecret();
    await askQuestion(bob, QUESTION);
    await alice.deleteMessage(message.id);
    expect(String(await collectOutputs(bob, room.id))).not.toContain(SECRET);
  });

  test("for the file's owner after the message was deleted", async () => {
    const { alice, room, message } = await shareSecret();
    await askQuestion(alice, QUESTION);
    await alice.deleteMessage(message.id);
    expect(String(await collectOutputs(alice, room.id))).not.toContain(SECRET);
  });

  test("for the file's owner after they left the room", async () => {
    const { alice, room } = await shareSecret();
    await alice.removeRoomMember(room.id, alice.id);
    expect(String(await collectOutputs(alice, room.id))).not.toContain(SECRET);
  });

  test("from the name of the member's profile photo", async () => {
    const { alice, room } = await createChatGroup(server);
    const { id: photoId } = await uploadSecretImage(alice);
    await alice.callEndpoint(memberEndpoints.setOwnPhoto, { body: { photoId } });
    expect(String(await collectOutputs(alice, room.id))).not.toContain(SECRET);
  });

  test('from the name of an emoticon', async () => {
    const { alice, bob, room } = await createChatGroup(server);
    const image = await uploadSecretImage(alice);
    await alice.sendMessage(room.id, '', { emoticonRef: createLinkedEmoticonRef(image.id) });
    expect(String(await collectOutputs(bob, room.id))).not.toContain(SECRET);
  });

  test('for another workspace', async () => {
    const { alice, room } = await shareSecret();
    await createPost(alice, { title: `Merger codename ${SECRET}` });
    expect(String(await collectOutputs(await createAdmin(server), room.id))).not.toContain(SECRET);
  });
});
