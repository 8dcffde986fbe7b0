import { and, eq } from 'drizzle-orm';
import { beforeAll, onTestFinished } from 'vitest';
import { dispatchJob } from '@/server/src/modules/integrations/integrations.jobs';
import { integrations } from '@/server/src/modules/integrations/integrations.tables';
import { scanIntegration } from '@/server/src/modules/integrations/scan.service';
import { messages } from '@/server/src/modules/messages/messages.tables';
import { startPartnerServer } from '@/test/fakes/partner-server';
import { createAdmin } from '@/test/support/accounts';
import { connectIntegration } from '@/test/support/integrations';
import { setUpTestServer } from '@/test/support/test-server';

/** A server that may reach loopback and scans only when a test triggers it. */
export function setUpScanServer() {
  const server = setUpTestServer({ OUTBOUND_ALLOW: '127.0.0.1' });
  beforeAll(() => stopScheduledScans(server));
  return server;
}

export function stopScheduledScans(server) {
  return server.getContext().jobQueue.offWork(dispatchJob.name);
}

/** Connects `path` of a new partner server. Reads use the database, because moving the clock expires tokens. */
export async function connectSource(server, { path, state, ...fields }) {
  const partner = await startPartnerServer();
  onTestFinished(partner.close);
  Object.assign(partner.state, state);
  const admin = await createAdmin(server);
  const integration = await connectIntegration(admin, { url: partner.url + path, ...fields });
  const isAlertMessage = and(eq(messages.roomId, integration.targetRoomId), eq(messages.kind, 'integration'));
  const listMessages = () =>
    server.getContext().db.select().from(messages).where(isAlertMessage).orderBy(messages.seq);
  return {
    ...partner,
    admin,
    integration,
    listMessages,
    listAlerts: async () => (await listMessages()).map(({ alert }) => alert),
    runScan: () => scanIntegration(server.getContext(), integration.id),
    async getErrorCause() {
      const [row] = await server
        .getContext()
        .db.select()
        .from(integrations)
        .where(eq(integrations.id, integration.id));
      return row.errorCause;
    },
  };
}
