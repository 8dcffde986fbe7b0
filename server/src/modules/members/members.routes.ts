import { memberEndpoints } from '@/contract/members';
import { defineRoute, type Route } from '../../http/route';
import { createInvites, resendInvite } from './invites.service';
import { encodeMemberList } from './member-list.service';
import { updateMember } from './members.service';
import { setOwnPhoto } from './photos.service';

export const memberRoutes: Route[] = [
  defineRoute(memberEndpoints.listMembers, ({ context, actor, query }) =>
    encodeMemberList(context, actor.workspaceId, query.sinceRev),
  ),
  defineRoute(memberEndpoints.updateMember, async ({ context, actor, params, body }) => ({
    member: await updateMember(context, actor, params.id, body),
  })),
  defineRoute(memberEndpoints.setOwnPhoto, async ({ context, actor, body }) => ({
    member: await setOwnPhoto(context, actor, body.photoId),
  })),
  defineRoute(memberEndpoints.createInvites, async ({ context, actor, body }) => ({
    members: await createInvites(context, actor, body.invites),
  })),
  defineRoute(memberEndpoints.resendInvite, async ({ context, actor, params }) => {
    await resendInvite(context, actor, params.id);
    return {};
  }),
];
