import { expect, test } from 'vitest';
import { changeRoom } from '@/server/src/modules/rooms/room-transaction';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

test('a stop commits and acknowledges the sends that are still queued', async () => {
  const { alice, room } = await createChatGroup(server);
  const bodies = ['one', 'two', 'three'];
  // The room's lock keeps the sends in the queue until the stop has begun.
  const { sends, restart } = await changeRoom(server.getContext(), room.id, async () => {
    const pendingSends = Promise.all(bodies.map((body) => alice.sendMessage(room.id, body)));
    await alice.waitForPendingEvents();
    return { sends: pendingSends, restart: server.restartServer() };
  });
  const [acknowledgedMessages] = await Promise.all([sends, restart]);
  expect(await alice.listMessages(room.id)).toEqual(acknowledgedMessages);
});

test('the request timeout admits a 300 MB upload at 128 kbit/s', () => {
  const uploadDurationMs = ((300 * 1024 ** 2 * 8) / 128_000) * 1000;
  expect(server.getContext().io.httpServer).toSatisfy(
    ({ requestTimeout }) => requestTimeout > uploadDurationMs,
  );
});
