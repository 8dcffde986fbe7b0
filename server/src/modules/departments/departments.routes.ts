import { departmentEndpoints } from '@/contract/departments';
import { defineRoute, type Route } from '../../http/route';
import { setDepartmentTimeZone } from './department-time-zone.service';
import { listDepartments } from './department-tree.service';
import { createDepartment, deleteDepartment, updateDepartment } from './departments.service';

export const departmentRoutes: Route[] = [
  defineRoute(departmentEndpoints.listDepartments, async ({ context, actor }) => ({
    departments: await listDepartments(context.db, actor.workspaceId),
  })),
  defineRoute(departmentEndpoints.createDepartment, async ({ context, actor, body }) => ({
    department: await createDepartment(context, actor, body),
  })),
  defineRoute(departmentEndpoints.updateDepartment, async ({ context, actor, params, body }) => ({
    department: await updateDepartment(context, actor, params.id, body),
  })),
  defineRoute(departmentEndpoints.deleteDepartment, async ({ context, actor, params, query }) => {
    await deleteDepartment(context, actor, params.id, query.destinationId ?? null);
    return {};
  }),
  defineRoute(departmentEndpoints.setDepartmentTimeZone, async ({ context, actor, params, body }) => ({
    updatedCount: await setDepartmentTimeZone(context, actor, params.id, body.timeZone),
  })),
];
