import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createDepartment,
  deleteDepartment,
  listDepartments,
  setDepartmentTimeZone,
  updateDepartment,
} from '@/api/departments/departments.api';
import { buildDepartmentTree, type DepartmentTree } from '@/contract/department-tree';
import {
  type Department,
  DEPARTMENTS_TOPIC,
  type DepartmentUpdate,
  type NewDepartment,
} from '@/contract/departments';
import { MEMBERS_TOPIC } from '@/contract/members';
import { PERSISTED_QUERY } from '@/lib/query';
import { useTopicMutation } from '../useTopicMutation';
import { departmentKeys } from './keys';

const EMPTY_TREE = buildDepartmentTree([]);

const treeByDepartments = new WeakMap<Department[], DepartmentTree>();

/** Memoised, because `select` runs once for each observer, and every message row with a name is one. */
function getDepartmentTree(departments: Department[]): DepartmentTree {
  const tree = treeByDepartments.get(departments) ?? buildDepartmentTree(departments);
  treeByDepartments.set(departments, tree);
  return tree;
}

export function useDepartmentTreeQuery(): UseQueryResult<DepartmentTree> {
  return useQuery({
    queryKey: departmentKeys.list,
    queryFn: listDepartments,
    select: getDepartmentTree,
    ...PERSISTED_QUERY,
  });
}

/** Empty until the departments have loaded. */
export function useDepartmentTree(): DepartmentTree {
  return useDepartmentTreeQuery().data ?? EMPTY_TREE;
}

export function useCreateDepartment(): UseMutationResult<void, Error, NewDepartment> {
  return useTopicMutation(DEPARTMENTS_TOPIC, createDepartment);
}

export function useUpdateDepartment(): UseMutationResult<
  void,
  Error,
  { id: string; update: DepartmentUpdate }
> {
  return useTopicMutation(DEPARTMENTS_TOPIC, ({ id, update }) => updateDepartment(id, update));
}

export function useDeleteDepartment(): UseMutationResult<
  void,
  Error,
  { id: string; destinationId?: string }
> {
  return useTopicMutation(DEPARTMENTS_TOPIC, ({ id, destinationId }) => deleteDepartment(id, destinationId));
}

export function useSetDepartmentTimeZone(): UseMutationResult<
  number,
  Error,
  { id: string; timeZone: string | null }
> {
  return useTopicMutation(MEMBERS_TOPIC, ({ id, timeZone }) => setDepartmentTimeZone(id, timeZone));
}
