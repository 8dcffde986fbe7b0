import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDepartmentTree } from '@/contract/department-tree';
import { buildOrgChart, getMemberCount, listOrgRows } from '@/features/org/org-chart';

function createDepartment(id, fields = {}) {
  return { id, name: id, workspaceId: 'workspace', parentId: null, headId: null, sortOrder: 0, ...fields };
}

function listRowIds(chart, expandedIds) {
  return listOrgRows(chart, new Set(expandedIds)).map((row) =>
    row.type === 'member' ? row.memberId : row.department.id,
  );
}

const tree = buildDepartmentTree([
  createDepartment('sales', { headId: 'quang' }),
  createDepartment('hanoi', { parentId: 'sales', headId: 'quang' }),
]);
const chart = buildOrgChart(
  tree,
  [
    { id: 'ann', name: 'Ann', departmentId: 'sales' },
    { id: 'jiwon', name: 'Jiwon', departmentId: null },
    { id: 'mai', name: 'Mai', departmentId: 'hanoi' },
    { id: 'quang', name: 'Quang', departmentId: 'sales' },
  ],
  'en',
);

test('members are in alphabetical order', () => {
  const members = ['Zoe', 'Émile', 'Ann'].map((name) => ({ id: name, name, departmentId: null }));
  expect(listRowIds(buildOrgChart(buildDepartmentTree([]), members, 'en'), [])).toEqual([
    'Ann',
    'Émile',
    'Zoe',
  ]);
});

test('a collapsed department hides its members and sub-departments', () => {
  expect(listRowIds(chart, ['hanoi'])).toEqual(['sales', 'jiwon']);
});

test('the head comes first', () => {
  expect(listRowIds(chart, ['sales'])).toEqual(['sales', 'quang', 'ann', 'hanoi', 'jiwon']);
});

test('a count includes sub-departments', () => {
  expect(getMemberCount(chart, 'sales')).toBe(3);
});

test('a head from another department is not counted', () => {
  expect(getMemberCount(chart, 'hanoi')).toBe(1);
});

test('a fully expanded chart lists every department and member once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), fc.array(fc.nat(12)), (parentSeeds, departmentIndexes) => {
      const departments = parentSeeds.map((seed, index) =>
        createDepartment(`d${index}`, { parentId: index === 0 ? null : `d${seed % index}` }),
      );
      // Some indexes name a department that does not exist, as after a concurrent deletion.
      const members = departmentIndexes.map((departmentIndex, index) => ({
        id: `m${index}`,
        name: `Member ${index}`,
        departmentId: `d${departmentIndex}`,
      }));
      const expectedIds = [...departments, ...members].map(({ id }) => id);
      const rowIds = listRowIds(buildOrgChart(buildDepartmentTree(departments), members, 'en'), expectedIds);
      expect(rowIds.sort()).toEqual(expectedIds.sort());
    }),
    { seed: 1 },
  );
});
