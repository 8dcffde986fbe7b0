import { randomUUID } from 'node:crypto';
import { deviceEndpoints } from '@/contract/devices';
import {
  addMember,
  createAdmin,
  inviteMember,
  signInMember,
  type TestAccount,
} from '@/test/support/accounts';
import { addShift, addVacation } from '@/test/support/attendance';
import { joinCall } from '@/test/support/calls';
import { connectChatMember } from '@/test/support/chat';
import { createImage, uploadFile } from '@/test/support/files';
import { createApiKeyClient } from '@/test/support/open-api';
import { createDepartment, createSystemLink } from '@/test/support/organization';
import type { ServerAddress } from '@/test/support/server-environment';

/** Every name and body in the fixture is this text, so a leak of any of them is detectable. */
export const CONFIDENTIAL_TEXT = 'Confidential';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createResource(account: TestAccount, url: string, responseKey: string, data: object) {
  const response = await account.sendRequest({ method: 'post', url, data });
  if (response.status >= 400) throw new Error(`POST ${url} failed: ${JSON.stringify(response.data)}`);
  return response.data[responseKey].id as string;
}

async function uploadImage(account: TestAccount) {
  const content = await createImage().png().toBuffer();
  return (await uploadFile(account, { name: `${CONFIDENTIAL_TEXT}.png`, content })).id;
}

async function signInSecondDevice(account: TestAccount) {
  await signInMember(account.server, account.member);
  const { devices } = await account.callEndpoint(deviceEndpoints.listDevices, { params: { id: account.id } });
  return devices.find(({ isCurrent }) => !isCurrent)!.id;
}

/** A workspace with one resource of every kind. `owner` is no admin, and shares a private channel with `admin`. */
export async function createFixture(server: ServerAddress) {
  const text = CONFIDENTIAL_TEXT;
  const admin = await connectChatMember(await createAdmin(server, { name: text, workspaceName: text }));
  const owner = await connectChatMember(await addMember(admin, text));
  const room = await owner.createRoom('channel', [admin], { name: text, isPublic: false });
  const directRoom = await owner.createRoom('direct', [admin]);
  const file = await uploadImage(owner);
  const post = await createResource(owner, '/posts', 'post', { title: text, body: text });
  const { call, participantId } = await joinCall(owner, room.id);
  const ids = {
    workspace: admin.member.workspaceId,
    admin: admin.id,
    owner: owner.id,
    invitee: (await inviteMember(admin, text)).id,
    device: await signInSecondDevice(owner),
    room: room.id,
    directRoom: directRoom.id,
    publicRoom: (await admin.createRoom('channel', [], { name: `${text} 2`, isPublic: true })).id,
    message: (await owner.sendMessage(room.id, text)).id,
    fileMessage: (await owner.sendMessage(room.id, text, { fileId: file })).id,
    directMessage: (await owner.sendMessage(directRoom.id, text)).id,
    file,
    unattachedFile: await uploadImage(owner),
    call: call.id,
    participant: participantId,
    peerParticipant: (await joinCall(admin, room.id)).participantId,
    post,
    comment: await createResource(owner, `/posts/${post}/comments`, 'comment', { body: text }),
    todo: await createResource(owner, '/todos', 'todo', { title: text }),
    shift: (await addShift(owner, '2020-03-02', '09:00', '18:00')).id,
    vacation: (await addVacation(owner, new Date().toISOString().slice(0, 10))).id,
    emoticonLink: await createResource(owner, '/emoticon-links', 'link', {
      source: 'matrix',
      sourceName: text,
      packs: [{ name: text, fileIds: [await uploadImage(owner)] }],
    }),
    department: (await createDepartment(admin, text)).id,
    systemLink: (await createSystemLink(admin, text)).id,
    apiKey: (await createApiKeyClient(admin, undefined, text)).id,
    integration: await createResource(admin, '/integrations', 'integration', {
      kind: 'custom',
      label: text,
      targetRoomId: room.id,
    }),
    unused: randomUUID(),
  };
  return { admin, owner, apiKey: await createApiKeyClient(admin), ids };
}
