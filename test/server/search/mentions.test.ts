import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { memberEndpoints } from '@/contract/members';
import { createMentionToken } from '@/contract/mentions';
import { MIGRATIONS_DIRECTORY } from '@/server/src/paths';
import {
  addMember,
  createAdmin,
  deactivateMember,
  inviteMember,
  type TestAccount,
} from '@/test/support/accounts';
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

test('a mention follows a cancelled invite that is repeated under another name', async () => {
  const { alice, room } = await createChatGroup(server);
  const invitee = await inviteMember(alice, 'Dana Lee');
  const { id: messageId } = await alice.sendMessage(room.id, createMentionToken(invitee.id));
  await searchIds(alice, 'lee');

  await deactivateMember(alice, invitee.id);
  await inviteMember(alice, 'Dana Sato', invitee.email);

  await expect.poll(() => searchIds(alice, 'sato')).toEqual([messageId]);
});

test("a mention does not reveal the name of another workspace's member", async () => {
  const { alice, room } = await createChatGroup(server);
  const outsider = await addMember(await createAdmin(server), 'Olga Outsider');
  await alice.sendMessage(room.id, createMentionToken(outsider.id));

  expect(await searchIds(alice, 'outsider')).toEqual([]);
});

test('the migration makes a mention that was indexed without its name findable', async () => {
  const { alice, messageId } = await createIndexedMention();
  const { db } = server.getContext();
  await db.execute(`update message_terms set terms = 'please review'`);

  await db.execute(await readFile(join(MIGRATIONS_DIRECTORY, '0004_index_mention_names.sql'), 'utf8'));

  expect(await searchIds(alice, 'tanaka')).toEqual([messageId]);
});
