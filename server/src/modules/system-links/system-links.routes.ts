import { systemLinkEndpoints } from '@/contract/system-links';
import { defineRoute, type Route } from '../../http/route';
import {
  createSystemLink,
  deleteSystemLink,
  listSystemLinks,
  updateSystemLink,
} from './system-links.service';

export const systemLinkRoutes: Route[] = [
  defineRoute(systemLinkEndpoints.listSystemLinks, async ({ context, actor }) => ({
    systemLinks: await listSystemLinks(context.db, actor.workspaceId),
  })),
  defineRoute(systemLinkEndpoints.createSystemLink, async ({ context, actor, body }) => ({
    systemLink: await createSystemLink(context, actor, body),
  })),
  defineRoute(systemLinkEndpoints.updateSystemLink, async ({ context, actor, params, body }) => ({
    systemLink: await updateSystemLink(context, actor, params.id, body),
  })),
  defineRoute(systemLinkEndpoints.deleteSystemLink, async ({ context, actor, params }) => {
    await deleteSystemLink(context, actor, params.id);
    return {};
  }),
];
