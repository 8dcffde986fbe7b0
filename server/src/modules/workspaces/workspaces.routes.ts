import { workspaceEndpoints } from '@/contract/workspaces';
import { defineRoute, type Route } from '../../http/route';
import { listTimeZones } from './time-zone-names';
import { getWorkspace, updateWorkspace } from './workspaces.service';

export const workspaceRoutes: Route[] = [
  defineRoute(workspaceEndpoints.getWorkspace, async ({ context, actor }) => ({
    workspace: await getWorkspace(context.db, actor.workspaceId),
  })),
  defineRoute(workspaceEndpoints.updateWorkspace, async ({ context, actor, body }) => ({
    workspace: await updateWorkspace(context, actor, body),
  })),
  defineRoute(workspaceEndpoints.listTimeZones, async ({ query }) => ({
    timeZones: listTimeZones(query.language),
  })),
];
