import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { PLAN_LIMITS } from '@/contract/plans';
import { workspaceEndpoints } from '@/contract/workspaces';
import {
  addMember,
  createAdmin,
  deactivateMember,
  generateEmail,
  signInMember,
} from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/test-server';
import { runAdminCommand } from '../support/admin-command';
import { startCoturn } from '../support/coturn';

const server = setUpTestServer();

test('`workspaces` lists each workspace with its member count', async () => {
  const { member } = await addMember(await createAdmin(server));
  const { output } = await runAdminCommand(server.settings, 'workspaces');
  expect(output).toMatch(new RegExp(`${member.workspaceId}.+Acme.+standard\\D+2\\D+500`));
});

test('`set-plan` applies the given limit and the default of the other', async () => {
  const admin = await createAdmin(server);
  await runAdminCommand(
    server.settings,
    `set-plan --workspace ${admin.member.workspaceId} --plan premium --members 700`,
  );
  const { workspace } = await admin.callEndpoint(workspaceEndpoints.getWorkspace);
  expect(workspace).toMatchObject({ plan: 'premium', ...PLAN_LIMITS.premium, memberLimit: 700 });
});

test('`restore-admin` lets a deactivated member sign in as an admin', async () => {
  const admin = await createAdmin(server);
  const { member } = await addMember(admin);
  await deactivateMember(admin, member.id);
  await runAdminCommand(
    server.settings,
    `restore-admin --workspace ${member.workspaceId} --email ${member.email}`,
  );
  expect((await signInMember(server, member)).member.role).toBe('admin');
});

test.each([
  ['unknown', 'Usage:'],
  ['set-plan --plan free', '--workspace:'],
  [`set-plan --plan free --workspace ${randomUUID()}`, 'Workspace not found.'],
])('invalid command %# exits with a message', async (commandLine, expectedText) => {
  const result = await runAdminCommand(server.settings, commandLine);
  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining(expectedText) });
});

describe('`check`', () => {
  let coturn: Awaited<ReturnType<typeof startCoturn>>;
  beforeAll(async () => {
    coturn = await startCoturn();
    return coturn.stopProgram;
  });

  test('sends a test mail', async () => {
    const email = generateEmail();
    await runAdminCommand(server.settings, `check --mail-to ${email}`);
    expect(server.mailbox.listMails(email)).toHaveLength(1);
  });

  test('names a FILES_DIR that is not writable', async () => {
    const result = await runAdminCommand({ ...server.settings, FILES_DIR: 'package.json/files' }, 'check');
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Cannot write to FILES_DIR') });
  });

  test.each(['udp', 'tcp'])('allocates a TURN relay over %s', async (transport) => {
    const TURN_URLS = `${coturn.settings.TURN_URLS}?transport=${transport}`;
    const result = await runAdminCommand({ ...server.settings, ...coturn.settings, TURN_URLS }, 'check');
    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining(TURN_URLS) });
  });

  test('names a wrong TURN_SECRET', async () => {
    const result = await runAdminCommand(
      { ...server.settings, ...coturn.settings, TURN_SECRET: 'wrong' },
      'check',
    );
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('TURN_SECRET') });
  });
});
