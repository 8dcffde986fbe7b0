import type { ServerContext } from '@/server/src/context';
import { createDepartment } from '@/server/src/modules/departments/departments.service';
import { updateMember } from '@/server/src/modules/members/members.service';
import { createSystemLink } from '@/server/src/modules/system-links/system-links.service';
import { DEMO_ADMIN_KEY, type DemoCompany, type DemoMemberKey } from './company';

type DemoDepartment = {
  name: string;
  head?: DemoMemberKey;
  memberKeys: DemoMemberKey[];
  children?: DemoDepartment[];
};

const DEMO_DEPARTMENTS: DemoDepartment[] = [
  { name: 'Executive Office', head: 'jiwon', memberKeys: ['jiwon'] },
  {
    name: 'Product',
    head: 'seoyeon',
    memberKeys: ['seoyeon', 'mateo'],
    children: [{ name: 'Engineering', head: 'haruka', memberKeys: ['haruka', 'minho', 'wei'] }],
  },
  {
    name: 'Sales',
    head: 'quang',
    memberKeys: ['quang'],
    children: [
      { name: 'Hanoi', memberKeys: ['mai'] },
      { name: 'Bangkok', memberKeys: ['ploy'] },
    ],
  },
  {
    name: 'Operations',
    head: 'sari',
    memberKeys: ['sari'],
    children: [
      { name: 'People', memberKeys: ['olivia'] },
      { name: 'Finance', memberKeys: ['daniel'] },
    ],
  },
];

const DEMO_SYSTEM_LINKS = [
  { label: 'Expenses', url: 'https://expenses.dawon-tea.example/' },
  { label: 'Inventory', url: 'https://erp.dawon-tea.example/inventory' },
  { label: 'Payroll', url: 'https://payroll.dawon-tea.example/' },
  { label: 'Company wiki', url: 'https://wiki.dawon-tea.example/' },
  { label: 'IT help desk', url: 'https://help.dawon-tea.example/' },
];

async function seedDepartment(
  context: ServerContext,
  company: DemoCompany,
  { name, head, memberKeys, children = [] }: DemoDepartment,
  parentId: string | null,
): Promise<void> {
  const admin = company.actors[DEMO_ADMIN_KEY];
  const headId = head && company.actors[head].memberId;
  const { id: departmentId } = await createDepartment(context, admin, { name, parentId, headId });
  for (const key of memberKeys)
    await updateMember(context, admin, company.actors[key].memberId, { departmentId });
  for (const child of children) await seedDepartment(context, company, child, departmentId);
}

export async function seedOrganization(context: ServerContext, company: DemoCompany): Promise<void> {
  for (const department of DEMO_DEPARTMENTS) await seedDepartment(context, company, department, null);
  for (const link of DEMO_SYSTEM_LINKS) await createSystemLink(context, company.actors[DEMO_ADMIN_KEY], link);
}
