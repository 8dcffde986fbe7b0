import * as z from '@/tree-shaken/zod';
import { defineEndpoint } from './endpoint';
import { counterSchema, emptySchema, idParamsSchema, idSchema, nameSchema, timeZoneSchema } from './fields';

export const DEPARTMENTS_TOPIC = 'departments';
export const MAX_DEPARTMENT_COUNT = 3000;
export const MAX_DEPARTMENT_DEPTH = 10;

const departmentSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  /** Orders the department among its siblings. */
  sortOrder: counterSchema,
  /** The head may belong to another department, and may head several. */
  headId: idSchema.nullable(),
});
export type Department = z.infer<typeof departmentSchema>;

export const departmentFieldsSchema = z.object({
  name: nameSchema,
  parentId: idSchema.nullable(),
  headId: idSchema.nullable(),
});

const newDepartmentSchema = departmentFieldsSchema.partial({ parentId: true, headId: true });
export type NewDepartment = z.infer<typeof newDepartmentSchema>;

/** `sortOrder` is the new zero-based index among the siblings. */
const departmentUpdateSchema = departmentFieldsSchema.extend({ sortOrder: counterSchema }).partial();
export type DepartmentUpdate = z.infer<typeof departmentUpdateSchema>;

const departmentResponseSchema = z.object({ department: departmentSchema });

export const departmentEndpoints = {
  listDepartments: defineEndpoint({
    method: 'get',
    path: '/departments',
    access: 'member',
    response: z.object({ departments: z.array(departmentSchema) }),
  }),
  createDepartment: defineEndpoint({
    method: 'post',
    path: '/departments',
    access: 'admin',
    body: newDepartmentSchema,
    response: departmentResponseSchema,
  }),
  updateDepartment: defineEndpoint({
    method: 'patch',
    path: '/departments/:id',
    access: 'admin',
    params: idParamsSchema,
    body: departmentUpdateSchema,
    response: departmentResponseSchema,
  }),
  /** Its members move to `destinationId`, or to no department. Its sub-departments move up one level. */
  deleteDepartment: defineEndpoint({
    method: 'delete',
    path: '/departments/:id',
    access: 'admin',
    params: idParamsSchema,
    query: z.object({ destinationId: idSchema.optional() }),
    response: emptySchema,
  }),
  /** Sets the time zone of every current member of the department and of the departments below it. */
  setDepartmentTimeZone: defineEndpoint({
    method: 'post',
    path: '/departments/:id/time-zone',
    access: 'admin',
    params: idParamsSchema,
    body: z.object({ timeZone: timeZoneSchema.nullable() }),
    response: z.object({ updatedCount: counterSchema }),
  }),
};
