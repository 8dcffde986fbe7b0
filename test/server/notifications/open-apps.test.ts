import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { postEndpoints } from '@/contract/posts';
import { todoEndpoints } from '@/contract/todos';
import { flushMessageBatch } from '@/server/src/modules/notifications/message-batches';
import { runSchedule } from '@/server/src/modules/notifications/notifications.module';
import { pinnedPostWorker } from '@/server/src/modules/notifications/pinned-posts.jobs';
import { posts } from '@/server/src/modules/posts/posts.tables';
import { createChatGroup } from '../../support/chat';
import { listNotifications } from '../../support/notifications';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const POST = { title: 'Office move', body: 'Text' };

function getFutureInstant(minuteCount: number) {
  return new Date(server.clock.now().getTime() + minuteCount * 60_000).toISOString();
}

async function advanceSchedule(minuteCount: number) {
  server.clock.advanceMinutes(minuteCount);
  await Promise.all([runSchedule(server.getContext()), runSchedule(server.getContext())]);
}

test('a top-level message costs no extra event', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  await alice.sendMessage(room.id, 'Hello');
  await flushMessageBatch(server.getContext());
  expect(await listNotifications(bob)).toEqual([]);
});

test('a reply notifies only the other followers of its thread', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const room = await alice.createRoom('group', [bob, carol]);
  const parent = await bob.sendMessage(room.id, 'Question');

  await alice.sendMessage(room.id, 'Answer', { parentId: parent.id });
  await flushMessageBatch(server.getContext());

  await expect.poll(() => listNotifications(bob)).toMatchObject([{ parentId: parent.id, preview: 'Answer' }]);
  expect([await listNotifications(alice), await listNotifications(carol)]).toEqual([[], []]);
});

test('a to-do notifies once for each due time', async () => {
  const { bob } = await createChatGroup(server);
  const { todo } = await bob.callEndpoint(todoEndpoints.createTodo, {
    body: { title: 'Report', dueAt: getFutureInstant(1) },
  });
  await advanceSchedule(2);
  await expect.poll(() => listNotifications(bob)).toHaveLength(1);

  await bob.callEndpoint(todoEndpoints.updateTodo, {
    params: { id: todo.id },
    body: { dueAt: getFutureInstant(1) },
  });
  await advanceSchedule(2);
  await advanceSchedule(2);

  const expected = { type: 'dueTodo', todoId: todo.id, preview: 'Report' };
  await expect.poll(() => listNotifications(bob)).toEqual([expected, expected]);
});

test('a finished to-do does not notify', async () => {
  const { bob } = await createChatGroup(server);
  const { todo } = await bob.callEndpoint(todoEndpoints.createTodo, {
    body: { title: 'Report', dueAt: getFutureInstant(1) },
  });
  await bob.callEndpoint(todoEndpoints.updateTodo, { params: { id: todo.id }, body: { status: 'done' } });
  await advanceSchedule(2);
  expect(await listNotifications(bob)).toEqual([]);
});

test('a pin notifies everyone but the admin who pinned', async () => {
  const { alice, bob } = await createChatGroup(server);
  const { post } = await alice.callEndpoint(postEndpoints.createPost, { body: POST });
  await alice.callEndpoint(postEndpoints.pinPost, { params: { id: post.id }, body: { pinned: true } });

  await expect
    .poll(() => listNotifications(bob))
    .toMatchObject([{ type: 'pinnedPost', preview: POST.title }]);
  expect(await listNotifications(alice)).toEqual([]);
});

test('a pinned post that is deleted before its job runs does not notify', async () => {
  const { alice, bob } = await createChatGroup(server);
  const context = server.getContext();
  const { post } = await alice.callEndpoint(postEndpoints.createPost, { body: POST });
  await context.db.update(posts).set({ pinned: true }).where(eq(posts.id, post.id));
  await alice.callEndpoint(postEndpoints.deletePost, { params: { id: post.id } });

  await pinnedPostWorker.runJob(context, { postId: post.id, adminId: alice.id });

  expect(await listNotifications(bob)).toEqual([]);
});

test('a comment notifies only the author of the post', async () => {
  const { alice, bob, carol } = await createChatGroup(server);
  const { post } = await bob.callEndpoint(postEndpoints.createPost, { body: POST });
  await alice.callEndpoint(postEndpoints.createComment, {
    params: { id: post.id },
    body: { body: 'Agreed' },
  });

  await expect
    .poll(() => listNotifications(bob))
    .toEqual([{ type: 'comment', postId: post.id, senderName: 'Alice Park', preview: 'Agreed' }]);
  expect(await listNotifications(carol)).toEqual([]);
});
