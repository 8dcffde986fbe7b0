import { expect, test } from 'vitest';
import { memberEndpoints, MEMBERS_TOPIC } from '@/contract/members';
import { changedEvent } from '@/contract/realtime';
import { addMember, createAdmin, deactivateMember, signInMember } from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

function updateMember(caller, id, body) {
  return caller.callEndpoint(memberEndpoints.updateMember, { params: { id }, body });
}

test('a member edits their own profile', async () => {
  const bob = await addMember(await createAdmin(server));
  const profile = { name: 'Trần Bình', language: 'vi', timeZone: 'Asia/Ho_Chi_Minh' };
  expect((await updateMember(bob, bob.id, profile)).member).toMatchObject(profile);
});

test('a member cannot change their own role', async () => {
  const bob = await addMember(await createAdmin(server));
  await expect(updateMember(bob, bob.id, { role: 'admin' })).rejects.toMatchObject({ status: 403 });
});

test('a member cannot edit another member', async () => {
  const admin = await createAdmin(server);
  await expect(updateMember(await addMember(admin), admin.id, { name: 'X' })).rejects.toMatchObject({
    status: 403,
  });
});

test('an admin cannot edit a member of another workspace', async () => {
  const [admin, nonMember] = await Promise.all([createAdmin(server), createAdmin(server)]);
  await expect(updateMember(admin, nonMember.id, { name: 'X' })).rejects.toMatchObject({ status: 404 });
});

test('the last admin cannot be deactivated', async () => {
  const admin = await createAdmin(server);
  await expect(deactivateMember(admin, admin.id)).rejects.toMatchObject({ code: 'last_admin' });
});

test('two admins who demote each other at once leave one admin', async () => {
  const alice = await createAdmin(server);
  const bob = await addMember(alice);
  await updateMember(alice, bob.id, { role: 'admin' });
  await Promise.allSettled([
    updateMember(alice, bob.id, { role: 'member' }),
    updateMember(bob, alice.id, { role: 'member' }),
  ]);
  const { members } = await alice.callEndpoint(memberEndpoints.listMembers);
  expect(members.filter(({ role }) => role === 'admin')).toHaveLength(1);
});

test('a reactivated member signs in again', async () => {
  const admin = await createAdmin(server);
  const bob = await addMember(admin);
  await deactivateMember(admin, bob.id);
  await updateMember(admin, bob.id, { status: 'active' });
  expect((await signInMember(server, bob.member)).id).toBe(bob.id);
});

test('sinceRev returns only the members that changed', async () => {
  const admin = await createAdmin(server);
  const bob = await addMember(admin);
  await updateMember(admin, admin.id, { title: 'CEO' });
  const { members } = await bob.callEndpoint(memberEndpoints.listMembers, {
    query: { sinceRev: bob.member.rev },
  });
  expect(members).toMatchObject([{ id: admin.id, title: 'CEO' }]);
});

test('a member change notifies connected devices', async () => {
  const admin = await createAdmin(server);
  const client = await admin.connectSocket();
  await updateMember(admin, admin.id, { title: 'CEO' });
  await expect.poll(() => client.listPayloads(changedEvent)).toContainEqual({ topic: MEMBERS_TOPIC });
});
