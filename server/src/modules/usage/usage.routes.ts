import { usageEndpoints } from '@/contract/usage';
import { defineRoute, type Route } from '../../http/route';
import { getUsage, listRemovableFiles, removeFiles } from './usage.service';

export const usageRoutes: Route[] = [
  defineRoute(usageEndpoints.getUsage, async ({ context, actor }) => ({
    usage: await getUsage(context.db, actor.workspaceId),
  })),
  defineRoute(usageEndpoints.listFiles, async ({ context, actor, query }) => ({
    files: await listRemovableFiles(context.db, actor, query),
  })),
  defineRoute(usageEndpoints.removeFiles, async ({ context, actor, body }) => ({
    removedCount: await removeFiles(context, actor, body.fileIds),
  })),
];
