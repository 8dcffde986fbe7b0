import { expect, test } from 'vitest';
import { todoEndpoints } from '@/contract/todos';
import { addMember, createAdmin } from '@/test/support/accounts';
import { createChatGroup } from '@/test/support/chat';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

const createTodo = async (account, body) =>
  (await account.callEndpoint(todoEndpoints.createTodo, { body })).todo;
const listTodos = async (account, status) =>
  (await account.callEndpoint(todoEndpoints.listTodos, { query: { status } })).todos;
const updateTodo = (account, id, body) =>
  account.callEndpoint(todoEndpoints.updateTodo, { params: { id }, body });
const deleteTodo = (account, id) => account.callEndpoint(todoEndpoints.deleteTodo, { params: { id } });

test('open to-dos are ordered by due date, with undated ones last', async () => {
  const alice = await createAdmin(server);
  await createTodo(alice, { title: 'later', dueAt: '2027-03-09T09:00:00+09:00' });
  await createTodo(alice, { title: 'undated' });
  await createTodo(alice, { title: 'sooner', dueAt: '2027-03-08T09:00:00+09:00' });
  expect((await listTodos(alice, 'open')).map(({ title }) => title)).toEqual(['sooner', 'later', 'undated']);
});

test('completing a to-do moves it to the done list', async () => {
  const alice = await createAdmin(server);
  const { id } = await createTodo(alice, { title: 'Sign' });
  await updateTodo(alice, id, { status: 'done' });
  expect([await listTodos(alice, 'open'), await listTodos(alice, 'done')]).toMatchObject([[], [{ id }]]);
});

test('an empty update changes nothing', async () => {
  const alice = await createAdmin(server);
  const todo = await createTodo(alice, { title: 'Sign', dueAt: '2027-03-08T00:00:00Z' });
  expect(await updateTodo(alice, todo.id, {})).toEqual({ todo });
});

test('a to-do outlives its source message', async () => {
  const { alice, bob, room } = await createChatGroup(server);
  const { id: sourceMessageId } = await alice.sendMessage(room.id, 'Send the quote');
  await createTodo(bob, { title: 'Send the quote', sourceMessageId });
  await alice.deleteMessage(sourceMessageId);
  expect(await listTodos(bob, 'open')).toMatchObject([{ title: 'Send the quote', sourceRoomId: room.id }]);
});

test('a message outside the member’s rooms cannot be a source', async () => {
  const { alice, carol, room } = await createChatGroup(server);
  const { id: sourceMessageId } = await alice.sendMessage(room.id, 'Private');
  await expect(createTodo(carol, { title: 'Read', sourceMessageId })).rejects.toMatchObject({ status: 404 });
});

test('a to-do is private, even from admins', async () => {
  const admin = await createAdmin(server);
  const { id } = await createTodo(await addMember(admin), { title: 'Private' });
  expect(await listTodos(admin, 'open')).toEqual([]);
  await expect(updateTodo(admin, id, { title: 'X' })).rejects.toMatchObject({ status: 404 });
  await expect(deleteTodo(admin, id)).rejects.toMatchObject({ status: 404 });
});
