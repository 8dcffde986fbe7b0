import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@/contract/member-import';
import { PLAN_LIMITS } from '@/contract/plans';
import { addMember, createAdmin, deactivateMember, generateEmail } from '@/test/support/accounts';
import {
  createDepartment,
  importCsv,
  listAuditEntries,
  listDepartmentPaths,
  listMembers,
} from '@/test/support/organization';
import { setUpTestServer } from '@/test/support/test-server';

const CSV = `email,name,title,department,phone,time zone
mai@example.com,Nguyễn Thị Mai,Account Manager,Sales/Hanoi,+84 24 5550 0101,Asia/Ho_Chi_Minh
minho@example.com,최민호,Engineer,Product,,
`;

function generateCsv(rowCount) {
  const rows = range(rowCount).map(
    (index) => `m${index}@example.com,Member ${index},Office ${index % 20}/Team ${index % 500}`,
  );
  return ['email,name,department', ...rows].join('\n');
}

function getWorkspaceState(admin) {
  return Promise.all([listMembers(admin), listDepartmentPaths(admin), listAuditEntries(admin)]);
}

async function findMember(admin, email) {
  return (await listMembers(admin)).find((member) => member.email === email);
}

describe('on the standard plan', () => {
  const server = setUpTestServer();

  test('each row becomes an invited member', async () => {
    const admin = await createAdmin(server);
    expect(await importCsv(admin, CSV)).toMatchObject({ created: 2, updated: 0, errors: [] });
    expect(await findMember(admin, 'mai@example.com')).toMatchObject({
      name: 'Nguyễn Thị Mai',
      title: 'Account Manager',
      phone: '+84 24 5550 0101',
      timeZone: 'Asia/Ho_Chi_Minh',
      status: 'invited',
    });
  });

  test('an imported member receives an invitation', async () => {
    const email = generateEmail();
    await importCsv(await createAdmin(server), `name,email\nMai,${email}`);
    expect((await server.mailbox.waitForMail(email, /invited/)).subject).toBe(
      'Alice Park invited you to Acme on Madang',
    );
  });

  test('a path reuses existing departments and creates the missing levels', async () => {
    const admin = await createAdmin(server);
    await createDepartment(admin, 'SALES');
    await importCsv(admin, CSV);
    expect(await listDepartmentPaths(admin)).toEqual(['SALES', 'SALES / Hanoi', 'Product']);
  });

  test('spellings of one department name give one department', async () => {
    const rows = ['Finance', 'finance', 'Finance.', 'Ｆｉｎａｎｃｅ'].map(
      (name) => `${generateEmail()},Kim,${name}`,
    );
    const result = await importCsv(await createAdmin(server), ['email,name,department', ...rows].join('\n'));
    expect(result.newDepartments).toEqual(['Finance']);
  });

  test('a path matches an existing department whose name has a slash', async () => {
    const admin = await createAdmin(server);
    const { id } = await createDepartment(admin, 'UI/UX');
    await importCsv(admin, 'email,name,department\nmai@example.com,Mai,UI/UX');
    expect(await findMember(admin, 'mai@example.com')).toMatchObject({ departmentId: id });
  });

  test('a preview changes nothing', async () => {
    const admin = await createAdmin(server);
    const expectedState = await getWorkspaceState(admin);
    await importCsv(admin, CSV, { preview: true });
    expect(await getWorkspaceState(admin)).toEqual(expectedState);
  });

  test('a preview reports the same result as the import', async () => {
    const admin = await createAdmin(server);
    expect(await importCsv(admin, CSV, { preview: true })).toEqual(await importCsv(admin, CSV));
  });

  test('a second run changes nothing', async () => {
    const admin = await createAdmin(server);
    await importCsv(admin, CSV);
    const expectedState = await getWorkspaceState(admin);
    expect(await importCsv(admin, CSV)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    expect(await getWorkspaceState(admin)).toEqual(expectedState);
  });

  test('two concurrent runs create each department once', async () => {
    const admin = await createAdmin(server);
    await Promise.all([importCsv(admin, CSV), importCsv(admin, CSV)]);
    expect(await listDepartmentPaths(admin)).toEqual(['Sales', 'Sales / Hanoi', 'Product']);
  });

  test('an empty cell or a missing column keeps the stored value', async () => {
    const admin = await createAdmin(server);
    await importCsv(admin, CSV);
    const previous = await findMember(admin, 'mai@example.com');
    await importCsv(admin, 'email,name,title\nMai@Example.com,Mai Nguyen,');
    expect(await findMember(admin, 'mai@example.com')).toEqual({
      ...previous,
      name: 'Mai Nguyen',
      rev: expect.any(Number),
    });
  });

  test('an updated member keeps their role and status', async () => {
    const admin = await createAdmin(server);
    await importCsv(admin, `email,name\n${admin.member.email},Renamed`);
    expect(await listMembers(admin)).toMatchObject([{ name: 'Renamed', role: 'admin', status: 'active' }]);
  });

  test('an invalid row is reported and the valid rows are imported', async () => {
    expect(await importCsv(await createAdmin(server), `${CSV}nobody,Nobody,,,,`)).toMatchObject({
      created: 2,
      errors: [{ row: 4, column: 'email', code: 'invalid_email', value: 'nobody' }],
    });
  });

  test('a deactivated member is not reactivated', async () => {
    const admin = await createAdmin(server);
    const { member } = await addMember(admin);
    await deactivateMember(admin, member.id);
    expect(await importCsv(admin, `email,name\n${member.email},Bob`)).toMatchObject({
      created: 0,
      updated: 0,
      errors: [{ row: 2, code: 'member_deactivated' }],
    });
  });

  test('a file that needs more seats than are free imports nobody', async () => {
    const admin = await createAdmin(server);
    const { error } = await importCsv(admin, generateCsv(PLAN_LIMITS.standard.memberLimit));
    expect(error.code).toBe('member_limit_reached');
    expect(await listMembers(admin)).toHaveLength(1);
  });

  test('a byte-order mark, CRLF and a quoted comma give one member', async () => {
    const admin = await createAdmin(server);
    const csv = '\uFEFFemail,name,department\r\nkim@example.com,Kim,"영업, 해외"\r\n';
    expect(await importCsv(admin, csv)).toMatchObject({
      created: 1,
      errors: [],
      newDepartments: ['영업, 해외'],
    });
  });

  test('a CP949 file is refused with the advice to save it as UTF-8', async () => {
    // The bytes of "영업, 해외" in CP949.
    const csv = 'email,name,department\r\nkim@example.com,Kim,"\xBF\xB5\xBE\xF7, \xC7\xD8\xBF\xDC"\r\n';
    const { error } = await importCsv(await createAdmin(server), Buffer.from(csv, 'latin1'));
    expect(error).toMatchObject({
      code: 'csv_not_utf8',
      message: expect.stringContaining('Save it as "CSV UTF-8"'),
    });
  });

  test.each([
    ['rows', generateCsv(MAX_IMPORT_ROW_COUNT + 1)],
    ['bytes', 'a'.repeat(MAX_IMPORT_FILE_BYTES + 1)],
  ])('a file with too many %s is refused', async (_unit, csv) => {
    expect((await importCsv(await createAdmin(server), csv)).error.code).toBe('csv_too_large');
  });
});

describe('on the premium plan', () => {
  const server = setUpTestServer({ DEFAULT_PLAN: 'premium' });

  test('one file fills all 10,000 seats', async () => {
    const admin = await createAdmin(server);
    await importCsv(admin, generateCsv(PLAN_LIMITS.premium.memberLimit - 1));
    expect(await listMembers(admin)).toHaveLength(PLAN_LIMITS.premium.memberLimit);
  });
});
