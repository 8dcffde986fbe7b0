import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { authEndpoints } from '@/contract/auth';
import { presenceEvent } from '@/contract/presence';
import { eventsMissedEvent } from '@/contract/realtime';
import { patchEvents } from '@/contract/sync';
import { createAdmin, refreshAccount } from '@/test/support/accounts';
import { getLastCallState, joinCall } from '@/test/support/calls';
import { type ChatMember, connectChatMember, createChatGroup } from '@/test/support/chat';
import {
  createImage,
  downloadFile,
  MEGABYTE,
  setStorageLimit,
  streamUpload,
  uploadFile,
} from '@/test/support/files';
import { runAdminCommand } from '../support/admin-command';
import { type Cluster, routeAccount, startCluster } from '../support/cluster';
import { LOOPBACK_ADDRESS } from '../support/programs';
import { startTcpProxy } from '../support/tcp-proxy';
import { startConcurrentSends } from './concurrent-sends';

const UNAVAILABLE = { status: 503, code: 'unavailable' };

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.close());

/** Alice and Bob are on the first node. `remoteBob` is Bob's session on the second. */
async function createSplitGroup() {
  const group = await createChatGroup(cluster.firstNode);
  return { ...group, remoteBob: await connectChatMember(routeAccount(group.bob, cluster.secondNode)) };
}

function listReceivedBodies(member: ChatMember) {
  return member
    .listPayloads(patchEvents.messageNew)
    .flatMap(({ messages }) => messages.map(({ body }) => body));
}

function signOutMember({ callEndpoint, refreshToken }: ChatMember) {
  return callEndpoint(authEndpoints.signOut, { body: { refreshToken } });
}

/** Waits until an event crosses between the nodes in each direction. */
async function waitForRecovery() {
  for (const { url } of [cluster.firstNode, cluster.secondNode]) {
    await expect.poll(async () => (await fetch(`${url}/healthz`)).status).toBe(200);
  }
  const { alice, remoteBob, room } = await createSplitGroup();
  async function exchangeMessages() {
    await Promise.all([alice.sendMessage(room.id, 'first'), remoteBob.sendMessage(room.id, 'second')]);
    return listReceivedBodies(alice).includes('second') && listReceivedBodies(remoteBob).includes('first');
  }
  await expect.poll(exchangeMessages).toBe(true);
}

async function runDuringOutage(serviceName: keyof Cluster['proxies'], operation: () => Promise<unknown>) {
  cluster.proxies[serviceName].refuseConnections();
  await operation().finally(() => cluster.proxies[serviceName].resumeForwarding());
  await waitForRecovery();
}

describe('across nodes', () => {
  test('a message is delivered', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    await alice.sendMessage(room.id, 'hello');
    await expect.poll(() => listReceivedBodies(remoteBob)).toEqual(['hello']);
  });

  test('a disconnect changes presence', async () => {
    const { carol, remoteBob } = await createSplitGroup();
    const fetchSnapshot = () => remoteBob.socket.emitWithAck('presence:snapshot', { memberIds: [carol.id] });
    await expect.poll(fetchSnapshot).toMatchObject({ onlineMemberIds: [carol.id] });
    carol.socket.close();
    const listUpdates = () => remoteBob.listPayloads(presenceEvent).flatMap(({ updates }) => updates);
    await expect.poll(listUpdates).toContainEqual({ memberId: carol.id, isOnline: false });
  });

  test('a call rings', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    const { call } = await joinCall(alice, room.id);
    await expect.poll(() => getLastCallState(remoteBob)).toMatchObject({ id: call.id, state: 'ringing' });
  });

  test("a sign-out disconnects the session's socket", async () => {
    const { bob, remoteBob } = await createSplitGroup();
    await signOutMember(bob);
    await expect.poll(() => remoteBob.socket.connected).toBe(false);
  });

  test("a member's requests count against one limit", async () => {
    // The scale leaves one request a minute.
    const strictNode = await cluster.startNode({ RATE_LIMIT_SCALE: '0.0001' });
    onTestFinished(() => strictNode.stopProcess());
    const admin = await createAdmin(cluster.firstNode);
    await admin.sendRequest({ url: '/workspace' });
    expect((await routeAccount(admin, strictNode).sendRequest({ url: '/workspace' })).status).toBe(429);
  });

  test('the admin command checks Redis and the bucket', async () => {
    const result = await runAdminCommand(cluster.settings, 'check');
    expect(result).toMatchObject({ exitCode: 0, output: expect.stringMatching(/ok +Redis/) });
  });
});

describe('S3 storage', () => {
  test.each([0, 100, 12 * MEGABYTE])('a file of %i bytes is read from the other node', async (sizeBytes) => {
    const admin = await createAdmin(cluster.firstNode);
    const content = randomBytes(sizeBytes);
    const file = await uploadFile(admin, { content });
    const { data } = await downloadFile(routeAccount(admin, cluster.secondNode), file.id);
    expect(content.equals(data)).toBe(true);
  });

  test('a byte range is served', async () => {
    const admin = await createAdmin(cluster.firstNode);
    const file = await uploadFile(admin, { content: '0123456789' });
    expect(String((await downloadFile(admin, file.id, { Range: 'bytes=2-4' })).data)).toBe('234');
  });

  test('an image has a preview', async () => {
    const admin = await createAdmin(cluster.firstNode);
    const file = await uploadFile(admin, { content: await createImage().png().toBuffer() });
    expect((await admin.sendRequest({ url: `/files/${file.id}/preview` })).status).toBe(200);
  });

  test('an upload that exceeds the quota midway leaves no object', async () => {
    const admin = await createAdmin(cluster.firstNode);
    await setStorageLimit(cluster, admin, 11 * MEGABYTE);
    expect((await streamUpload(admin, 12 * MEGABYTE)).status).toBe(413);
    expect(await cluster.listObjectKeys(admin.member.workspaceId)).toEqual([]);
  });
});

describe('concurrent sends converge', () => {
  test.each(['SIGKILL', 'SIGTERM'] as const)('after a node receives %s', async (signal) => {
    const { alice, bob, room } = await createChatGroup(cluster.firstNode);
    const thirdNode = await cluster.startNode();
    const loadBalancer = await startTcpProxy(thirdNode.address);
    onTestFinished(loadBalancer.close);
    const balancedBob = routeAccount(bob, { url: `http://${LOOPBACK_ADDRESS}:${loadBalancer.port}` });
    const sends = await startConcurrentSends(room.id, [alice, balancedBob, balancedBob]);
    await thirdNode.stopProcess(signal);
    loadBalancer.resumeForwarding(cluster.secondNode.address);
    await sends.finishSends();
    await sends.expectConvergence();
  });

  test('after a Redis outage', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    const sends = await startConcurrentSends(room.id, [alice, remoteBob]);
    await runDuringOutage('redis', sends.finishSends);
    await sends.expectConvergence();
  });

  test('after a PostgreSQL outage', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    const sends = await startConcurrentSends(room.id, [alice, remoteBob]);
    await runDuringOutage('database', sends.waitForFailedAttempts);
    await sends.finishSends();
    await sends.expectConvergence();
  });

  test('after PostgreSQL terminates the connections', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    const sends = await startConcurrentSends(room.id, [alice, remoteBob]);
    const client = new pg.Client(cluster.database.url);
    await client.connect();
    await client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    await client.end();
    await sends.finishSends();
    await sends.expectConvergence();
  });

  test('during a file storage outage', async () => {
    const { alice, remoteBob, room } = await createSplitGroup();
    const sends = await startConcurrentSends(room.id, [alice, remoteBob]);
    await runDuringOutage('s3', async () => {
      await expect(uploadFile(alice)).rejects.toMatchObject(UNAVAILABLE);
      await sends.finishSends();
      await sends.expectConvergence();
    });
  });
});

describe('a Redis outage', () => {
  test('leaves delivery on the same node working', async () => {
    const { alice, bob, room } = await createSplitGroup();
    await runDuringOutage('redis', async () => {
      await alice.sendMessage(room.id, 'hello');
      await expect.poll(() => listReceivedBodies(bob)).toEqual(['hello']);
    });
  });

  test('only delays a send when the connection hangs', async () => {
    const { alice, room } = await createSplitGroup();
    cluster.proxies.redis.stallConnections();
    const send = alice.sendMessage(room.id, 'hello').finally(cluster.proxies.redis.resumeForwarding);
    await expect(send).resolves.toMatchObject({ seq: 1 });
    await waitForRecovery();
  });

  test('does not delay a sign-out on the same node', async () => {
    const { bob, room } = await createSplitGroup();
    await runDuringOutage('redis', async () => {
      await signOutMember(bob);
      const send = bob.socket.timeout(1000).emitWithAck('typing', { roomId: room.id });
      await expect(send).rejects.toThrow();
    });
  });

  test('ends with a notice to resync', async () => {
    const { remoteBob, room } = await createSplitGroup();
    await runDuringOutage('redis', () => remoteBob.sendMessage(room.id, 'hello'));
    await expect.poll(() => remoteBob.listPayloads(eventsMissedEvent)).not.toEqual([]);
  });
});

describe('a PostgreSQL outage', () => {
  test('answers requests, refreshes, handshakes and events with `unavailable`', async () => {
    const { alice, room } = await createSplitGroup();
    await runDuringOutage('database', async () => {
      await expect(alice.listMessages(room.id)).rejects.toMatchObject(UNAVAILABLE);
      await expect(refreshAccount(alice)).rejects.toMatchObject(UNAVAILABLE);
      await expect(alice.connectSocket()).rejects.toMatchObject({ code: 'unavailable' });
      await expect(alice.sendMessage(room.id, 'hello')).rejects.toMatchObject({ code: 'unavailable' });
    });
  });

  test('is reported when the connection hangs', async () => {
    const { alice, room } = await createSplitGroup();
    cluster.proxies.database.stallConnections();
    const send = alice.sendMessage(room.id, 'hello').finally(cluster.proxies.database.resumeForwarding);
    await expect(send).rejects.toMatchObject({ code: 'unavailable' });
    await waitForRecovery();
  });
});

test('a file storage outage refuses downloads only while it lasts', async () => {
  const admin = await createAdmin(cluster.firstNode);
  const file = await uploadFile(admin);
  await runDuringOutage('s3', async () => expect((await downloadFile(admin, file.id)).status).toBe(503));
  expect((await downloadFile(admin, file.id)).status).toBe(200);
});
