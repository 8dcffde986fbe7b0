import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { matchMembership } from '@/server/src/modules/rooms/room-access';
import { changeRoom } from '@/server/src/modules/rooms/room-transaction';
import { roomMembers } from '@/server/src/modules/rooms/rooms.tables';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

async function countLockWaiters() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await server.getContext().db.execute(query)).rowCount;
}

/** Commits `applyChange`, as another node would, while the request that `startRequest` began waits for the room's lock. */
async function requestDuringChange(roomId, startRequest, applyChange) {
  const { settledRequest } = await changeRoom(server.getContext(), roomId, async (writer) => {
    const pendingRequest = startRequest().catch((error) => error);
    await expect.poll(countLockWaiters).toBe(1);
    await applyChange(writer);
    return { settledRequest: pendingRequest };
  });
  return settledRequest;
}

test('a send that waited for the lock sees the sender’s removal', async () => {
  const { bob, room } = await createChatGroup(server);
  const result = await requestDuringChange(
    room.id,
    () => bob.sendMessage(room.id, 'hello'),
    ({ tx }) => tx.update(roomMembers).set({ hasLeft: true }).where(matchMembership(bob.id, room.id)),
  );
  expect(result).toMatchObject({ code: 'not_found' });
});

test('a retry that waited for the lock sees the first attempt', async () => {
  const { bob, room } = await createChatGroup(server);
  const clientId = randomUUID();
  const result = await requestDuringChange(
    room.id,
    () => bob.sendMessage(room.id, 'retry', { clientId }),
    (writer) => writer.addMessage({ kind: 'text', senderId: bob.id, clientId, body: 'first attempt' }),
  );
  expect(result).toMatchObject({ seq: 1, body: 'first attempt' });
});

test('a receipt that waited for the lock takes the revision after the change', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { seq, rev } = await alice.sendMessage(room.id, 'first');
  await requestDuringChange(
    room.id,
    () => bob.readRoom(room.id, seq),
    (writer) => writer.updateRoom({ topic: 'Launch plan' }),
  );
  const [membership] = await server
    .getContext()
    .db.select()
    .from(roomMembers)
    .where(matchMembership(bob.id, room.id));
  expect(membership).toMatchObject({ lastReadSeq: seq, rev: rev + 2 });
});
