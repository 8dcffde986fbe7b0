import { beforeAll, expect, test } from 'vitest';
import { callEvents, type CallMode } from '@/contract/calls';
import { createAdmin } from '../../support/accounts';
import { addChatMembers, joinCall, VOICE_MEDIA } from '../../support/calls';
import { type ChatMember, connectChatMember } from '../../support/chat';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

let admin: ChatMember;
let members: ChatMember[];

beforeAll(async () => {
  admin = await connectChatMember(await createAdmin(server));
  members = await addChatMembers(admin, 10);
});

async function createCall(mode: CallMode, participantCount: number) {
  const room = await admin.createRoom('group', members);
  await Promise.all(members.slice(0, participantCount).map((member) => joinCall(member, room.id, { mode })));
  return room;
}

function startCamera(participantId: string) {
  return admin.emitEvent(callEvents.updateMedia, {
    participantId,
    media: { ...VOICE_MEDIA, isCameraOn: true },
  });
}

test.each([
  { mode: 'video', maxCount: 6 },
  { mode: 'voice', maxCount: 10 },
] as const)('a peer-to-peer $mode call is full at $maxCount participants', async ({ mode, maxCount }) => {
  const room = await createCall(mode, maxCount);

  await expect(joinCall(admin, room.id)).rejects.toMatchObject({ code: 'call_full' });
});

test('a participant of a full call can move to another device', async () => {
  const room = await createCall('video', 6);

  const { call } = await joinCall(await connectChatMember(members[0]!), room.id);

  expect(call.participants).toHaveLength(6);
});

test('a camera turns a voice call into a video meeting', async () => {
  const participant = await joinCall(admin, (await createCall('voice', 5)).id);

  await startCamera(participant.participantId);

  expect((await participant.sendHeartbeat()).call.mode).toBe('video');
});

test('a camera is refused in a voice call above the video limit', async () => {
  const { participantId } = await joinCall(admin, (await createCall('voice', 6)).id);

  await expect(startCamera(participantId)).rejects.toMatchObject({ code: 'call_full' });
});
