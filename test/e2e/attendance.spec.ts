import { readFile } from 'node:fs/promises';
import { attendanceEndpoints } from '@/contract/attendance';
import { addDays, getWeekRange, listDates } from '@/contract/calendar-dates';
import { getLocalDate } from '@/contract/zoned-time';
import { addMember } from '../support/accounts';
import { addShift, fetchWeek } from '../support/attendance';
import { expect, PHONE_WIDTH, test } from './support';

function getLastMonday() {
  return addDays(getWeekRange(getLocalDate(new Date(), 'Asia/Seoul')).startDate, -7);
}

test('a colleague sees clock actions live in the org chart', async ({ admin, openPage }) => {
  const bobPage = await openPage(await addMember(admin, 'Bob Tanaka'), '/more', { width: PHONE_WIDTH });
  const adminPage = await openPage(admin, '/org');
  const bobRow = adminPage.getByRole('button', { name: /Bob Tanaka/ }).first();
  await expect(bobRow).toContainText('Off');

  await bobPage.getByRole('button', { name: 'Clock in' }).click();
  await expect(bobRow).toContainText('Working');
  await bobPage.getByRole('button', { name: 'Attendance' }).click();
  await bobPage.getByRole('button', { name: 'Step away' }).click();
  await expect(bobRow).toContainText('Away');
  await bobPage.getByRole('button', { name: 'Clock out' }).click();
  await expect(bobRow).toContainText('Off');
});

test('correcting a shift in an earlier week takes the total over the limit', async ({ admin, openPage }) => {
  const monday = getLastMonday();
  for (const date of listDates(monday, addDays(monday, 4))) await addShift(admin, date, '09:00', '19:00');
  const page = await openPage(admin, '/attendance', { width: PHONE_WIDTH });

  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('50 h', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Correct Mon/ }).click();
  await page.getByRole('menuitem', { name: 'Correct 09:00 – 19:00' }).click();
  await page.getByLabel('Clock-out time').fill('2130');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('52 h 30 min')).toBeVisible();
  await expect(page.getByText('Over 52 h')).toBeVisible();
});

test('a member adds a half day on the calendar and cancels it', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/attendance/vacations', { width: PHONE_WIDTH });
  await page.getByRole('button', { name: / 15, / }).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: / 15, \d+, Annual leave · Morning$/ })).toBeVisible();

  await page.getByRole('button', { name: /^Cancel vacation:/ }).click();
  await page.getByRole('button', { name: 'Cancel vacation', exact: true }).click();
  await expect(page.getByText('No vacations planned')).toBeVisible();
});

test('a date picked twice in the Thai Buddhist era is stored once, as a Gregorian date', async ({
  admin,
  openPage,
}) => {
  const expectedDate = `${getLocalDate(new Date(), 'Asia/Seoul').slice(0, 7)}-08`;
  const buddhistYear = Number(expectedDate.slice(0, 4)) + 543;
  const page = await openPage(admin, '/attendance/vacations', { language: 'th' });
  const saveButton = page.getByRole('button', { name: 'บันทึก', exact: true });

  for (let saveCount = 0; saveCount < 2; saveCount += 1) {
    await page.getByRole('button', { name: new RegExp(`^วัน.* 8 .*${buddhistYear}`) }).click();
    await saveButton.click();
    await expect(saveButton).toBeHidden();
  }
  const { days } = await fetchWeek(admin, expectedDate);
  expect(days.flatMap((day) => day.vacations)).toMatchObject([
    { startDate: expectedDate, endDate: expectedDate },
  ]);
});

test('an admin filters the team view and exports the week', async ({ admin, openPage }) => {
  const monday = getLastMonday();
  const bob = await addMember(admin, 'Đỗ Bình');
  for (const date of listDates(monday, addDays(monday, 3))) await addShift(bob, date, '08:00', '20:00');
  const page = await openPage(admin, `/attendance/team?week=${monday}`);

  await page.getByRole('radio', { name: 'Near or over the limit 1' }).click();
  await expect(page.getByRole('button', { name: /Đỗ Bình/ })).toContainText('48 h');
  await expect(page.getByRole('img', { name: 'Thu 12 h, Fri 0 min' })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe(`attendance-${monday}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"name".*"Đỗ Bình".*,48,2880,"near"/s);
});

test('an admin sets the weekly limit and the break', async ({ admin, openPage }) => {
  const page = await openPage(admin, '/admin/attendance');
  await page.getByRole('button', { name: /Weekly limit/ }).click();
  await page.getByRole('textbox', { name: 'Weekly limit' }).fill('37,5');
  await page.getByRole('textbox', { name: 'Daily unpaid break' }).fill('45');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('37 h 30 min')).toBeVisible();
  const { policy } = await admin.callEndpoint(attendanceEndpoints.getPolicy);
  expect(policy).toEqual({ weeklyLimitMinutes: 2250, dailyBreakMinutes: 45 });
});
