import { authEndpoints } from '@/contract/auth';
import { getClientAddress } from '../../http/authorization';
import { defineRoute, type Route } from '../../http/route';
import { defineRateLimit } from '../../rate-limits/rate-limit';
import { getMember } from '../members/directory.service';
import { createWorkspace } from '../workspaces/workspaces.service';
import { deleteSession } from './revocation.service';
import { createSession, refreshSession, signOutSession } from './sessions.service';
import { sendSignInCode } from './sign-in-codes.service';
import { admitMember, listWorkspaces, verifyEmail } from './sign-in.service';
import { verifyTicket } from './signed-tokens';
import { selectTokenTransport } from './token-transport';

/** A sign-in takes two points, so 500 members of one office can sign in within the window. */
const signInAddressLimit = defineRateLimit({
  name: 'sign-in-requests-per-address',
  maxCount: 1000,
  windowSeconds: 300,
  store: 'database',
  isScaled: true,
});

export const authRoutes: Route[] = [
  defineRoute(authEndpoints.startSignIn, async ({ context, request, body }) => {
    await signInAddressLimit.consumePoint(context, getClientAddress(request));
    await sendSignInCode(context, body.email, body.language);
    return {};
  }),

  defineRoute(authEndpoints.verifyCode, async ({ context, request, body }) => {
    await signInAddressLimit.consumePoint(context, getClientAddress(request));
    return verifyEmail(context, body.email, body.code);
  }),

  defineRoute(authEndpoints.createSession, async (routeRequest) => {
    const { context, request, body } = routeRequest;
    const transport = selectTokenTransport(routeRequest);
    const email = await verifyTicket(context, body.ticket);
    const member = await admitMember(context, email, body.workspaceId, body.language);
    return transport.deliverGrant(await createSession(context, member, request.get('User-Agent')));
  }),

  defineRoute(authEndpoints.createWorkspace, async (routeRequest) => {
    const { context, request, body } = routeRequest;
    const transport = selectTokenTransport(routeRequest);
    const member = await createWorkspace(context, await verifyTicket(context, body.ticket), body);
    return transport.deliverGrant(await createSession(context, member, request.get('User-Agent')));
  }),

  defineRoute(authEndpoints.refreshSession, async (routeRequest) => {
    const transport = selectTokenTransport(routeRequest);
    return transport.deliverGrant(await refreshSession(routeRequest.context, transport.refreshToken));
  }),

  defineRoute(authEndpoints.signOut, async (routeRequest) => {
    const transport = selectTokenTransport(routeRequest);
    await signOutSession(routeRequest.context, transport.refreshToken);
    transport.clearToken();
    return {};
  }),

  defineRoute(authEndpoints.listWorkspaces, async ({ context, actor }) => {
    const { email } = await getMember(context.db, actor.workspaceId, actor.memberId);
    return { workspaces: await listWorkspaces(context, email) };
  }),

  defineRoute(authEndpoints.switchWorkspace, async (routeRequest) => {
    const { context, actor, request, body } = routeRequest;
    const transport = selectTokenTransport(routeRequest);
    const { email, language } = await getMember(context.db, actor.workspaceId, actor.memberId);
    const member = await admitMember(context, email, body.workspaceId, language);
    return transport.deliverGrant(await createSession(context, member, request.get('User-Agent')));
  }),

  defineRoute(authEndpoints.endSession, async ({ context, actor }) => {
    await deleteSession(context, actor.sessionId);
    return {};
  }),
];
