import { callEndpoint } from '@/api/http';
import type { EndpointInput, EndpointResponse } from '@/contract/endpoint';
import { type MembershipUpdate, type Room, roomEndpoints, type RoomUpdate } from '@/contract/rooms';

export type NewRoom = EndpointInput<typeof roomEndpoints.createRoom>['body'];
export type ChannelPage = EndpointResponse<typeof roomEndpoints.listChannels>;
type RoomMemberPage = EndpointResponse<typeof roomEndpoints.listRoomMembers>;

export async function createRoom(body: NewRoom): Promise<Room> {
  return (await callEndpoint(roomEndpoints.createRoom, { body })).room;
}

export async function updateRoom(id: string, body: RoomUpdate): Promise<Room> {
  return (await callEndpoint(roomEndpoints.updateRoom, { params: { id }, body })).room;
}

export function listChannels(searchText: string, after: string | undefined): Promise<ChannelPage> {
  return callEndpoint(roomEndpoints.listChannels, { query: { q: searchText, after } });
}

export async function joinChannel(id: string): Promise<Room> {
  return (await callEndpoint(roomEndpoints.joinChannel, { params: { id } })).room;
}

export function listRoomMembers(
  id: string,
  query: { after?: string; unreadSeq?: number },
): Promise<RoomMemberPage> {
  return callEndpoint(roomEndpoints.listRoomMembers, { params: { id }, query });
}

export async function addRoomMembers(id: string, memberIds: string[]): Promise<void> {
  await callEndpoint(roomEndpoints.addRoomMembers, { params: { id }, body: { memberIds } });
}

export async function removeRoomMember(id: string, memberId: string): Promise<void> {
  await callEndpoint(roomEndpoints.removeRoomMember, { params: { id, memberId } });
}

export async function updateMembership(id: string, body: MembershipUpdate): Promise<void> {
  await callEndpoint(roomEndpoints.updateMembership, { params: { id }, body });
}
