import { randomUUID } from 'node:crypto';
import { range, sortBy } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { connectChatMember, createChatGroup } from '@/test/support/chat';
import { createServerEnvironment } from '@/test/support/server-environment';
import { startServerProcess } from '@/test/support/server-process';

const SEND_LOOPS_PER_MEMBER = 10;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 300;

/** Appends to `acknowledged` until a send fails, and returns that send's `clientId`. */
async function sendUntilDisconnected(sender, roomId, acknowledged) {
  let clientId = randomUUID();
  while (sender.socket.connected) {
    const message = await sender.sendMessage(roomId, clientId, { clientId }).catch(() => null);
    if (!message) break;
    acknowledged.push(message);
    clientId = randomUUID();
  }
  return clientId;
}

async function listAllMessages(member, roomId, after = 0) {
  const page = await member.listMessages(roomId, { after, limit: 100 });
  return page.length === 0 ? [] : [...page, ...(await listAllMessages(member, roomId, page.at(-1).seq))];
}

test('SIGKILL during concurrent sends loses and duplicates no message', async () => {
  const environment = await createServerEnvironment({ RATE_LIMIT_SCALE: '1000' });
  let serverProcess = await startServerProcess(environment.settings, 'source');
  onTestFinished(async () => {
    await serverProcess.stopProcess();
    await environment.close();
  });
  const { alice, bob, room } = await createChatGroup(environment);
  const senders = [alice, bob].flatMap((member) => range(SEND_LOOPS_PER_MEMBER).map(() => member));
  const acknowledged = [];
  const sendLoops = senders.map((sender) => sendUntilDisconnected(sender, room.id, acknowledged));
  await expect.poll(() => acknowledged.length).toBeGreaterThan(ACKNOWLEDGEMENTS_BEFORE_KILL);

  await serverProcess.stopProcess('SIGKILL');
  const interruptedClientIds = await Promise.all(sendLoops);
  serverProcess = await startServerProcess(environment.settings, 'source');
  for (const [index, clientId] of interruptedClientIds.entries()) {
    const sender = await connectChatMember(senders[index]);
    acknowledged.push(await sender.sendMessage(room.id, clientId, { clientId }));
  }

  const stored = await listAllMessages(alice, room.id);
  expect(stored).toEqual(sortBy(acknowledged, ['seq']));
  expect(stored.map(({ seq }) => seq)).toEqual(range(1, stored.length + 1));
}, 120_000);
