import { auditEndpoints } from '@/contract/audit';
import { defineRoute, type Route } from '../../http/route';
import { listAuditEntries } from './audit.service';

export const auditRoutes: Route[] = [
  defineRoute(auditEndpoints.listAuditEntries, async ({ context, actor, query }) => ({
    entries: await listAuditEntries(context.db, actor.workspaceId, query.before),
  })),
];
