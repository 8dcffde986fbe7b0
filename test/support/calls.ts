import { randomUUID } from 'node:crypto';
import { callEvents, callStateEvent, type JoinRequest } from '@/contract/calls';
import { addMember } from './accounts';
import { type ChatMember, connectChatMember } from './chat';

export const VOICE_MEDIA = { isMuted: false, isCameraOn: false, isSharingScreen: false };

/** Joins over the member's socket, without any media connection. */
export async function joinCall(member: ChatMember, roomId: string, fields: Partial<JoinRequest> = {}) {
  const participantId = randomUUID();
  const request = { roomId, participantId, mode: 'voice', media: VOICE_MEDIA, ...fields } as const;
  return {
    ...(await member.emitEvent(callEvents.joinCall, request)),
    participantId,
    sendHeartbeat: () => member.emitEvent(callEvents.sendHeartbeat, { participantId }),
    leaveCall: () => member.emitEvent(callEvents.leaveCall, { participantId }),
  };
}

export async function listCalls(member: ChatMember) {
  return (await member.emitEvent(callEvents.listCalls, {})).calls;
}

export function getLastCallState(member: Pick<ChatMember, 'listPayloads'>) {
  return member.listPayloads(callStateEvent).at(-1);
}

export async function listParticipantMemberIds(member: ChatMember) {
  const [call] = await listCalls(member);
  return call?.participants.map(({ memberId }) => memberId);
}

export async function listCallEvents(member: ChatMember, roomId: string) {
  const messages = await member.listMessages(roomId);
  return messages.flatMap(({ systemEvent }) => (systemEvent?.type.startsWith('call_') ? [systemEvent] : []));
}

export function addChatMembers(admin: ChatMember, memberCount: number) {
  return Promise.all(
    Array.from({ length: memberCount }, (_, index) =>
      addMember(admin, `Member ${index}`).then(connectChatMember),
    ),
  );
}
