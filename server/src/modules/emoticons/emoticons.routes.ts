import { emoticonEndpoints } from '@/contract/emoticons';
import { defineRoute, type Route } from '../../http/route';
import { listLinks, markLinkFailed, revokeLink, saveLink } from './emoticons.service';

export const emoticonRoutes: Route[] = [
  defineRoute(emoticonEndpoints.listLinks, async ({ context, actor }) => ({
    links: await listLinks(context.db, actor.memberId),
  })),
  defineRoute(emoticonEndpoints.saveLink, async ({ context, actor, body }) => ({
    link: await saveLink(context, actor, body),
  })),
  defineRoute(emoticonEndpoints.markLinkFailed, async ({ context, actor, params }) => {
    await markLinkFailed(context, actor, params.id);
    return {};
  }),
  defineRoute(emoticonEndpoints.revokeLink, async ({ context, actor, params }) => {
    await revokeLink(context, actor, params.id);
    return {};
  }),
];
