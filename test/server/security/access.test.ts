import { isEqual } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { roomEndpoints } from '@/contract/rooms';
import { addMember, createAdmin, deactivateMember } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/api-client';
import { createApiKeyClient } from '@/test/support/open-api';
import { updateMember } from '@/test/support/organization';
import { connectSocket } from '@/test/support/socket-client';
import { setUpTestServer } from '@/test/support/test-server';
import { type Audience, getAccessRule } from './access-table';
import { CONFIDENTIAL_TEXT, createFixture, type Fixture } from './fixture';
import { type Caller, OPERATIONS, orderDeletionsLast } from './operations';

// Without background work, only the operation under test can change a row.
vi.mock(import('@/server/src/modules'), async (importOriginal) => {
  const modules = await importOriginal();
  const jobWorkers = modules.jobWorkers.map((worker) => ({ ...worker, runJob: async () => {} }));
  return { ...modules, jobWorkers, backgroundTasks: [] };
});

/** Every other audience must refuse the caller. None of the callers owns a resource of the fixture. */
const ALLOWED_AUDIENCES_BY_CALLER = {
  anonymous: ['public'],
  deactivatedRoomMember: ['public'],
  otherWorkspaceAdmin: ['public', 'anyMember', 'anyAdmin'],
  otherWorkspaceApiKey: ['public'],
  nonAdminOutsideRoom: ['public', 'anyMember', 'workspaceMembers'],
  adminOutsideRoom: [
    'public',
    'anyMember',
    'anyAdmin',
    'workspaceMembers',
    'workspaceAdmins',
    'ownerAndAdmins',
  ],
} satisfies Record<string, Audience[]>;

const REFUSAL_CODES = ['unauthorized', 'member_deactivated', 'forbidden', 'not_found', 'file_unavailable'];
/** These are idempotent, so they treat a resource of someone else as one that is already deleted. */
const NO_OP_RESPONSES = { 'POST /usage/removals': { removedCount: 0 }, 'call:decline': {}, 'call:leave': {} };
/** Without Janus, these answer `not_found` to a participant too. */
const JANUS_EVENTS = ['call:publish', 'call:subscribe', 'call:subscribe-answer', 'call:candidate'];

const server = setUpTestServer({ RATE_LIMIT_SCALE: '100', OUTBOUND_ALLOW: '127.0.0.1' });

async function createCaller(token?: string): Promise<Caller> {
  const connection = await connectSocket(server.url, token).catch(({ code }) => ({
    handshakeErrorCode: code,
  }));
  return { ...createApiClient(server.url, token), ...connection };
}

async function addAdmin({ admin }: Fixture) {
  const account = await addMember(admin);
  await updateMember(admin, account.id, { role: 'admin' });
  return account;
}

async function addDeactivatedRoomMember(fixture: Fixture) {
  const account = await addAdmin(fixture);
  const input = { params: { id: fixture.ids.room }, body: { memberIds: [account.id] } };
  await fixture.owner.callEndpoint(roomEndpoints.addRoomMembers, input);
  await deactivateMember(fixture.admin, account.id);
  return account;
}

/** Every row of every table, except the counters that a refused request also updates. */
async function listRows() {
  const pool = server.getContext().db.$client;
  const tables = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
  );
  const selects = tables.rows.map(
    ({ tablename }) =>
      `select '${tablename}' || (to_jsonb(t) - 'last_used_at')::text as json from ${tablename} t`,
  );
  const { rows } = await pool.query(`${selects.join(' union all ')} order by json`);
  return rows.map(({ json }) => json as string);
}

/** A batch reports its refusal for each row, and an unknown member in a body is a field error. */
function isRefusal(response) {
  const error = response.error ?? response.results?.[0].error;
  return (
    REFUSAL_CODES.includes(error?.code) ||
    Object.keys(error?.fields ?? {}).some((field) => /^memberIds?$/.test(field))
  );
}

describe('callers without access', () => {
  let fixture: Fixture;
  let callers: Record<keyof typeof ALLOWED_AUDIENCES_BY_CALLER, Caller>;
  let fixtureRows: string[];

  beforeAll(async () => {
    fixture = await createFixture(server);
    const workspaceCallers = {
      deactivatedRoomMember: await createCaller((await addDeactivatedRoomMember(fixture)).accessToken),
      nonAdminOutsideRoom: await createCaller((await addMember(fixture.admin)).accessToken),
      adminOutsideRoom: await createCaller((await addAdmin(fixture)).accessToken),
    };
    fixtureRows = await listRows();
    const otherAdmin = await createAdmin(server);
    callers = {
      ...workspaceCallers,
      anonymous: await createCaller(),
      otherWorkspaceAdmin: await createCaller(otherAdmin.accessToken),
      otherWorkspaceApiKey: await createCaller((await createApiKeyClient(otherAdmin)).secret),
    };
  });
  afterAll(() => Object.values(callers).forEach(({ socket }) => socket?.close()));

  test.each(OPERATIONS)('$name refuses them and changes nothing', async ({ name, sendInput }) => {
    const { audience, input } = getAccessRule(fixture, name);
    const expectedRows = await listRows();
    for (const [callerName, allowedAudiences] of Object.entries<Audience[]>(ALLOWED_AUDIENCES_BY_CALLER)) {
      if (allowedAudiences.includes(audience)) continue;
      const response = await sendInput(callers[callerName], input);
      if (isEqual(response, NO_OP_RESPONSES[name])) continue;
      expect.soft(response, callerName).toSatisfy(isRefusal);
    }
    expect(await listRows()).toEqual(expectedRows);
  });

  test.each(orderDeletionsLast(OPERATIONS))(
    '$name neither reveals nor changes another workspace',
    async ({ name, sendInput }) => {
      const { audience, input } = getAccessRule(fixture, name);
      // The input of a public operation is itself a credential.
      const response = await sendInput(
        callers.otherWorkspaceAdmin,
        audience === 'public' ? { params: input.params } : input,
      );
      // An error may repeat an id from the input.
      const secretIds = Object.values(fixture.ids).filter(
        (id) => !response.error || !JSON.stringify(input).includes(id),
      );
      const secretPattern = new RegExp([CONFIDENTIAL_TEXT, ...secretIds].join('|'));
      expect(JSON.stringify(response)).not.toMatch(secretPattern);
      expect(await listRows()).toEqual(expect.arrayContaining(fixtureRows));
    },
  );
});

// Shows that the refusals above come from the access checks, and not from an invalid input.
describe('the entitled caller', () => {
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await createFixture(server);
  });

  const operations = orderDeletionsLast(OPERATIONS).filter(({ name }) => !JANUS_EVENTS.includes(name));
  test.each(operations.filter(({ isPublic }) => !isPublic))('may use $name', async ({ name, sendInput }) => {
    const { input, entitledCaller } = getAccessRule(fixture, name);
    const response = await sendInput(entitledCaller, input);
    expect(response.error ?? response.results?.[0].error).toBeUndefined();
  });
});
