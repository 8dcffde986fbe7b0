import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SEARCH_PAGE_SIZE } from '@/contract/search';
import { rooms } from '@/server/src/modules/rooms/rooms.tables';
import { createChatGroup } from '@/test/support/chat';
import { searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

/** Has the effect of `messageCount` messages in other workspaces. */
function skipOrdinals(messageCount) {
  const sequence = sql`pg_get_serial_sequence('messages', 'ordinal')`;
  return server
    .getContext()
    .db.execute(sql`select setval(${sequence}, nextval(${sequence}) + ${messageCount - 1})`);
}

function simulateLongHistory(roomId: string) {
  return server.getContext().db.update(rooms).set({ lastSeq: 1_000_000 }).where(eq(rooms.id, roomId));
}

async function searchIds(account, offset = 0) {
  return (await searchWorkspace(account, 'invoice', { offset })).messages.map(({ id }) => id);
}

test.each([400, 4998, 4999, 100_000])(
  'paging returns each match once, newest first, with %i other messages between matches',
  async (gapSize) => {
    const { alice, room } = await createChatGroup(server);
    const expectedIds: string[] = [];
    while (expectedIds.length < SEARCH_PAGE_SIZE + 3) {
      await skipOrdinals(gapSize);
      expectedIds.unshift((await alice.sendMessage(room.id, 'invoice')).id);
    }
    expect([...(await searchIds(alice)), ...(await searchIds(alice, SEARCH_PAGE_SIZE))]).toEqual(expectedIds);
  },
);

test('a member with a long history finds only the messages of their own rooms', async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  const { id } = await alice.sendMessage(room.id, 'invoice');
  await alice.sendMessage((await alice.createRoom('direct', [carol])).id, 'invoice');
  await simulateLongHistory(room.id);
  expect(await searchIds(bob)).toEqual([id]);
});

test('a frequent word is still required of a match in older history', async () => {
  const { alice, room } = await createChatGroup(server);
  const { id } = await alice.sendMessage(room.id, 'the invoice');
  await alice.sendMessage(room.id, 'an invoice');
  await skipOrdinals(100_000);
  await Promise.all(range(10).map(() => alice.sendMessage(room.id, 'the end')));

  expect((await searchWorkspace(alice, 'the invoice')).messages).toMatchObject([{ id }]);
});

test("older history is searched only in the member's own rooms", async () => {
  const { alice, bob, carol, room } = await createChatGroup(server);
  const { id } = await alice.sendMessage(room.id, 'invoice');
  await alice.sendMessage((await alice.createRoom('direct', [carol])).id, 'invoice');
  await skipOrdinals(100_000);
  await alice.sendMessage(room.id, 'lunch');
  await simulateLongHistory(room.id);

  expect(await searchIds(bob)).toEqual([id]);
});
