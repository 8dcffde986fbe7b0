import { callEndpoint } from '@/api/http';
import {
  type Department,
  departmentEndpoints,
  type DepartmentUpdate,
  type NewDepartment,
} from '@/contract/departments';

export async function listDepartments(): Promise<Department[]> {
  const { departments } = await callEndpoint(departmentEndpoints.listDepartments);
  return departments;
}

export async function createDepartment(body: NewDepartment): Promise<void> {
  await callEndpoint(departmentEndpoints.createDepartment, { body });
}

export async function updateDepartment(id: string, body: DepartmentUpdate): Promise<void> {
  await callEndpoint(departmentEndpoints.updateDepartment, { params: { id }, body });
}

export async function deleteDepartment(id: string, destinationId: string | undefined): Promise<void> {
  await callEndpoint(departmentEndpoints.deleteDepartment, { params: { id }, query: { destinationId } });
}

/** Resolves with the number of members whose time zone changed. */
export async function setDepartmentTimeZone(id: string, timeZone: string | null): Promise<number> {
  const input = { params: { id }, body: { timeZone } };
  const { updatedCount } = await callEndpoint(departmentEndpoints.setDepartmentTimeZone, input);
  return updatedCount;
}
