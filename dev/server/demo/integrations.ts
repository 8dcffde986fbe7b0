import dayjs from 'dayjs';
import type { Alert } from '@/contract/alerts';
import type { Actor, ServerContext } from '@/server/src/context';
import { getFirstRow, runTransaction } from '@/server/src/db/database';
import { postAlerts } from '@/server/src/modules/integrations/delivery.service';
import { createIntegration } from '@/server/src/modules/integrations/integrations.service';
import { integrations } from '@/server/src/modules/integrations/integrations.tables';
import { encryptSecret } from '@/server/src/modules/integrations/secret-encryption';
import { postWebhookMessage } from '@/server/src/modules/integrations/webhook/webhook.service';
import { createRoom } from '@/server/src/modules/rooms/rooms.service';
import { CALENDAR_PATH, DRIVE_FILE_NAME, DRIVE_PATH } from '../partner-services';
import { DEMO_ADMIN_KEY, type DemoCompany } from './company';

/** The gateway, which serves the calendar and the drive, starts only after the app has compiled. */
const FIRST_SCAN_DELAY_MINUTES = 10;

type DemoSource = { kind: 'calendar' | 'drive'; label: string; targetRoomId: string; url: string };

async function seedSource(
  context: ServerContext,
  admin: Actor,
  { url, ...source }: DemoSource,
  alerts: Alert[],
): Promise<void> {
  const now = dayjs(context.clock.now());
  const values = {
    ...source,
    workspaceId: admin.workspaceId,
    host: new URL(url).host,
    encryptedSecret: await encryptSecret(context.config, url),
    scanDueAt: now.add(FIRST_SCAN_DELAY_MINUTES, 'minute').toISOString(),
    createdBy: admin.memberId,
    createdAt: now.toISOString(),
  };
  await runTransaction(context.db, async (tx) =>
    postAlerts(context, tx, getFirstRow(await tx.insert(integrations).values(values).returning()), alerts),
  );
}

export async function seedIntegrations(context: ServerContext, { actors }: DemoCompany): Promise<void> {
  const admin = actors[DEMO_ADMIN_KEY];
  const baseUrl = `http://127.0.0.1:${new URL(context.config.PUBLIC_URL).port}/dev`;
  const { id: targetRoomId } = await createRoom(context, admin, {
    type: 'channel',
    name: 'alerts',
    isPublic: true,
    memberIds: Object.values(actors).map(({ memberId }) => memberId),
  });

  const webhook = await createIntegration(context, admin, {
    kind: 'custom',
    label: 'Build server',
    targetRoomId,
  });
  await postWebhookMessage(context, webhook.id, {
    text: ':white_check_mark: *Release 2.4.0* was deployed to staging.',
  });

  await seedSource(
    context,
    admin,
    { kind: 'drive', label: 'Launch drive', targetRoomId, url: baseUrl + DRIVE_PATH },
    [{ type: 'file_added', path: DRIVE_FILE_NAME, url: baseUrl + DRIVE_PATH + DRIVE_FILE_NAME }],
  );

  const reviewStart = dayjs(context.clock.now()).add(2, 'day').startOf('hour');
  await seedSource(
    context,
    admin,
    { kind: 'calendar', label: 'Team calendar', targetRoomId, url: baseUrl + CALENDAR_PATH },
    [
      {
        type: 'event_moved',
        title: 'Launch review',
        location: 'Meeting room 3',
        start: reviewStart.toISOString(),
        previousStart: reviewStart.subtract(1, 'day').toISOString(),
        isRecurring: false,
      },
    ],
  );
}
