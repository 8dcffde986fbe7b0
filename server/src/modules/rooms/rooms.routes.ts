import { roomEndpoints } from '@/contract/rooms';
import { defineRoute, type Route } from '../../http/route';
import { listChannels } from './channels.service';
import { updateMembership } from './memberships.service';
import { addRoomMembers, joinChannel, listRoomMembers, removeRoomMember } from './room-members.service';
import { createRoom, updateRoom } from './rooms.service';

export const roomRoutes: Route[] = [
  defineRoute(roomEndpoints.createRoom, async ({ context, actor, body }) => ({
    room: await createRoom(context, actor, body),
  })),
  defineRoute(roomEndpoints.updateRoom, async ({ context, actor, params, body }) => ({
    room: await updateRoom(context, actor, params.id, body),
  })),
  defineRoute(roomEndpoints.listChannels, ({ context, actor, query }) => listChannels(context, actor, query)),
  defineRoute(roomEndpoints.joinChannel, async ({ context, actor, params }) => ({
    room: await joinChannel(context, actor, params.id),
  })),
  defineRoute(roomEndpoints.listRoomMembers, ({ context, actor, params, query }) =>
    listRoomMembers(context, actor, params.id, query),
  ),
  defineRoute(roomEndpoints.addRoomMembers, async ({ context, actor, params, body }) => ({
    room: await addRoomMembers(context, actor, params.id, body.memberIds),
  })),
  defineRoute(roomEndpoints.removeRoomMember, async ({ context, actor, params }) => {
    await removeRoomMember(context, actor, params.id, params.memberId);
    return {};
  }),
  defineRoute(roomEndpoints.updateMembership, async ({ context, actor, params, body }) => ({
    membership: await updateMembership(context, actor, params.id, body),
  })),
];
