import { expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { createMentionToken } from '@/contract/mentions';
import { addMember, createAdmin, type TestAccount } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { importCsv } from '@/test/support/organization';
import { searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100' });

async function searchIds(account: TestAccount, query: string) {
  return (await searchWorkspace(account, query, { group: 'messages' })).messages.map(({ id }) => id);
}

/** Alice mentions Bob Tanaka, and her search indexes the message. */
async function createIndexedMention() {
  const { alice, bob, room } = await createChatGroup(server);
  const { id } = await alice.sendMessage(room.id, `${createMentionToken(bob.id)} please review`);
  await searchIds(alice, 'review');
  return { alice, bob, messageId: id };
}

test('a message is found by the name in its mention', async () => {
  const { alice, messageId } = await createIndexedMention();
  expect(await searchIds(alice, 'tanaka review')).toEqual([messageId]);
});

test('after a rename, a mention is found by the new name only', async () => {
  const { alice, bob, messageId } = await createIndexedMention();
  await alice.callEndpoint(memberEndpoints.updateMember, {
    params: { id: bob.id },
    body: { name: 'Bob Sato' },
  });

  await expect.poll(() => searchIds(alice, 'sato')).toEqual([messageId]);
  expect(await searchIds(alice, 'tanaka')).toEqual([]);
});

test('a mention follows a rename by import', async () => {
  const { alice, bob, messageId } = await createIndexedMention();
  await importCsv(alice, `name,email\nBob Sato,${bob.member.email}`);

  await expect.poll(() => searchIds(alice, 'sato')).toEqual([messageId]);
});

test("a mention does not reveal the name of another workspace's member", async () => {
  const { alice, room } = await createChatGroup(server);
  const outsider = await addMember(await createAdmin(server), 'Olga Outsider');
  await alice.sendMessage(room.id, createMentionToken(outsider.id));

  expect(await searchIds(alice, 'outsider')).toEqual([]);
});
