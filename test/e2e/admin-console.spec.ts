import { addMember } from '../support/accounts';
import {
  createDepartment,
  createSystemLink,
  getMember,
  listDepartmentPaths,
  updateMember,
} from '../support/organization';
import { listAxeViolations } from './screens/screen-checks';
import { expect, PHONE_WIDTH, test } from './support';
import { selectOption } from './support/forms';

async function chooseRowAction(page, rowName, actionName) {
  await page.getByRole('button', { name: `Actions for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

async function confirmRowAction(page, rowName, actionName) {
  await chooseRowAction(page, rowName, actionName);
  await page.getByRole('button', { name: actionName, exact: true }).click();
}

async function saveForm(page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a member has no admin console, even at its address', async ({ admin, openPage }) => {
  const page = await openPage(await addMember(admin), '/admin/members');
  await expect(page.getByText('For admins only')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Admin console' })).toHaveCount(0);
});

test('a demoted admin loses the open console', async ({ admin, openPage }) => {
  const bob = await addMember(admin);
  await updateMember(admin, bob.id, { role: 'admin' });
  const page = await openPage(admin, '/admin/departments');
  await expect(page.getByText('No departments yet')).toBeVisible();
  await updateMember(bob, admin.id, { role: 'member' });
  await expect(page.getByText('For admins only')).toBeVisible();
});

test('an admin invites pasted addresses, then resends one invitation and cancels the other', async ({
  admin,
  openPage,
}) => {
  const page = await openPage(admin, '/admin', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'Members', exact: true }).click();
  await page.getByRole('button', { name: 'Invite people' }).click();
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill('Mai <mai@example.com>, Minho <minho@example.com>');
  await page.getByRole('button', { name: 'Send 2 invitations' }).click();
  await expect(page.getByText('3 of 500 seats')).toBeVisible();
  await chooseRowAction(page, 'Mai', 'Resend invitation');
  await expect(page.getByText('1 invitation sent')).toBeVisible();
  await chooseRowAction(page, 'Minho', 'Cancel invitation');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel invitation' }).click();
  await expect(page.getByText('2 of 500 seats')).toBeVisible();
});

test('an admin promotes, deactivates and reactivates a member, and the audit log records it', async ({
  admin,
  openPage,
}) => {
  await addMember(admin, 'Bob');
  const page = await openPage(admin, '/admin');
  await confirmRowAction(page, 'Bob', 'Make admin');
  await confirmRowAction(page, 'Bob', 'Deactivate');
  await expect(page.getByText('1 of 500 seats')).toBeVisible();
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await confirmRowAction(page, 'Bob', 'Reactivate');
  await expect(page.getByText('2 of 500 seats')).toBeVisible();
  await page.getByRole('button', { name: 'Audit log' }).click();
  for (const text of ['Role: Member → Admin', 'Deactivated Bob', 'Reactivated Bob']) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('an admin adds, moves, reorders and deletes departments', async ({ admin, openPage }) => {
  const sales = await createDepartment(admin, 'Sales');
  const hanoi = await createDepartment(admin, 'Hanoi');
  await updateMember(admin, admin.id, { departmentId: hanoi.id });
  const page = await openPage(admin, '/admin/departments');

  await chooseRowAction(page, 'Sales', 'Add sub-department');
  await page.getByRole('textbox', { name: 'Name' }).fill('Seoul');
  await selectOption(page, 'Department head', admin.member.name);
  await saveForm(page);
  await expect(page.getByText(`Head: ${admin.member.name}`)).toBeVisible();

  await chooseRowAction(page, 'Hanoi', 'Edit department');
  await selectOption(page, 'Parent department', 'Seoul');
  await saveForm(page);
  await createDepartment(admin, 'Finance', { parentId: sales.id });
  await chooseRowAction(page, 'Finance', 'Move up');
  await expect
    .poll(() => listDepartmentPaths(admin))
    .toEqual(['Sales', 'Sales / Finance', 'Sales / Seoul', 'Sales / Seoul / Hanoi']);

  await chooseRowAction(page, 'Hanoi', 'Delete');
  await selectOption(page, 'Move its members to', 'No department');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => getMember(admin, admin.id)).toMatchObject({ departmentId: null });
});

test('an admin imports a CSV after its preview and sets the time zone of an office', async ({
  admin,
  openPage,
}) => {
  const csv =
    'Name;E-mail;Department\nMai;mai@example.com;Hanoi/Sales\nBinh;binh@example.com;Hanoi\nMinho;minho;Seoul';
  const page = await openPage(admin, '/admin/import');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose CSV file' }).click();
  await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByText('Row 4 · E-mail · minho')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 members' }).click();
  await expect(page.getByText('Import finished. New: 2, updated: 0.')).toBeVisible();

  await page.getByRole('button', { name: 'Departments' }).click();
  await chooseRowAction(page, 'Hanoi', 'Set members’ time zone');
  await selectOption(page, 'Time zone', 'Asia/Ho Chi Minh', { query: 'vietnam' });
  await saveForm(page);
  await expect(page.getByText('Time zone changed for 2 members')).toBeVisible();
});

test("a refused save shows its toast above the dialog's backdrop", async ({ admin, openPage }) => {
  await createDepartment(admin, 'Sales');
  const page = await openPage(admin, '/admin/departments');
  await page.getByRole('button', { name: 'Add department' }).click();
  await page.getByLabel('Name', { exact: true }).fill('sales');
  await page.keyboard.press('Enter');

  // A trial click fails if another element covers its target.
  await page.getByRole('alert').getByText('already has this name').click({ trial: true });
  await expect(page.getByRole('dialog', { name: 'Add department' })).toBeVisible();
});

test('a picker above a dialog has no serious axe violation', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/admin/members?invite=open');
  await page.getByRole('button', { name: 'Department:' }).click();
  await page.getByRole('radio', { name: 'No department' }).waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});

test('an admin adds one system link and deletes another', async ({ admin, openPage }) => {
  await createSystemLink(admin, 'Wiki');
  const page = await openPage(admin, '/admin/links', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: 'Add link' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Payroll');
  await page.getByRole('textbox', { name: 'Web address' }).fill('https://payroll.example.com');
  await saveForm(page);
  await confirmRowAction(page, 'Wiki', 'Delete');
  await expect(page.getByRole('button', { name: 'https://' })).toHaveText([/Payroll/]);
});

test('an admin renames the workspace', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/admin/workspace');
  await page.getByRole('button', { name: 'Workspace name' }).click();
  await page.getByRole('textbox', { name: 'Workspace name' }).fill('Dawon Tea');
  await saveForm(page);
  await expect(page.getByRole('button', { name: 'Workspace name' })).toContainText('Dawon Tea');
});
