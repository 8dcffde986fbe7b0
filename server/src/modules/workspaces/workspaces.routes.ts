import { workspaceEndpoints } from '@/contract/workspaces';
import { defineRoute, type Route } from '../../http/route';
import { getWorkspace } from './workspaces.service';

export const workspaceRoutes: Route[] = [
  defineRoute(workspaceEndpoints.getWorkspace, async ({ context, actor }) => ({
    workspace: await getWorkspace(context.db, actor.workspaceId),
  })),
];
