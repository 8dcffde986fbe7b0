import { addDays } from '@/contract/calendar-dates';
import { openApiEndpoints } from '@/contract/open-api';
import { getLocalDate } from '@/contract/zoned-time';
import { addMember } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { createApiKeyClient } from '../support/open-api';
import { expect, PHONE_WIDTH, test } from './support';

function postCurrentVacation(client, account) {
  const startDate = getLocalDate(new Date(), 'Asia/Seoul');
  const body = { email: account.member.email, startDate, endDate: addDays(startDate, 2), kind: 'sick' };
  return client.callEndpoint(openApiEndpoints.storeVacation, { body });
}

function formatDate(date) {
  return new Date(date).toLocaleDateString('en', { month: 'short', day: 'numeric', timeZone: 'UTC' });
}

test('acceptance check 7: a vacation posted with a new attendance key shows on the profile', async ({
  admin,
  server,
  openPage,
}) => {
  const colleaguePage = await openPage(await addMember(admin), `/members/${admin.id}`, {
    width: PHONE_WIDTH,
  });
  const attendancePanel = colleaguePage.getByRole('region', { name: 'Attendance' });
  const adminPage = await openPage(admin, '/admin/api-keys');
  await adminPage.getByRole('button', { name: 'Create a key' }).first().click();
  await adminPage.getByRole('textbox', { name: 'Name' }).fill('HR system');
  await adminPage.getByRole('checkbox', { name: 'Attendance and vacations' }).click();
  await adminPage.getByRole('button', { name: 'Create', exact: true }).click();
  const secret = await adminPage.getByText(/^madang_/).innerText();

  const { startDate, endDate } = await postCurrentVacation(createApiClient(server.url, secret), admin);

  // The status chip, and the row that names no kind of leave to a colleague.
  await expect(attendancePanel.getByText('Vacation', { exact: true })).toHaveCount(2);
  // A range that crosses New Year includes its years.
  await expect(attendancePanel).toContainText(
    new RegExp(`${formatDate(startDate)}(, \\d{4})? – ${formatDate(endDate)}(?!\\d)`),
  );
});

test('acceptance check 8: a key revoked in the console gets 401 and leaves the profile unchanged', async ({
  admin,
  openPage,
}) => {
  const client = await createApiKeyClient(admin, ['attendance:write']);
  const page = await openPage(admin, '/admin/api-keys');
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByLabel('Revoke “HR system”?').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('Revoked')).toBeVisible();

  await expect(postCurrentVacation(client, admin)).rejects.toMatchObject({ status: 401 });

  await page.goto(`/app/members/${admin.id}`);
  const attendancePanel = page.getByRole('region', { name: 'Attendance' });
  await expect(attendancePanel).toContainText('Off');
  await expect(attendancePanel).not.toContainText('Sick leave');
});

test("a notice to one member appears in a chat under the key's label", async ({ admin, openPage }) => {
  const bob = await addMember(admin);
  const page = await openPage(bob, '/chats', { width: PHONE_WIDTH });
  const client = await createApiKeyClient(admin, ['message:write'], 'Payroll');
  await client.callEndpoint(openApiEndpoints.postMessage, {
    body: { memberId: bob.id, body: 'Your payslip is ready.' },
  });

  await page.getByText('Your payslip is ready.').click();
  await expect(page.getByRole('heading', { name: 'Payroll' })).toBeVisible();
  await expect(page.getByText('Only you can see these notices')).toBeVisible();
});
