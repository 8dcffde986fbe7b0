import { and, eq, isNotNull } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Alert } from '@/contract/alerts';
import type { ErrorCause } from '@/contract/integrations';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { workspaces } from '../workspaces/workspaces.tables';
import { type CalendarSnapshot, collectDueReminders, scanCalendar } from './calendar/calendar-scan';
import { postAlerts, recordActivity } from './delivery.service';
import { type DriveSnapshot, scanDrive } from './drive/drive-scan';
import { type IntegrationRow, integrations, integrationSnapshots } from './integrations.tables';
import { getErrorCause, ScanError } from './scan-error';
import { decryptSecret } from './secret-encryption';
import { createSource } from './source';

/** These failures are expensive to repeat. After any other result, the next scheduled scan runs. */
const RETRY_DELAY_MS_BY_CAUSE: Partial<Record<ErrorCause, number>> = {
  too_large: 15 * 60_000,
  too_complex: 15 * 60_000,
};

type ScanTarget = { integration: IntegrationRow; snapshot: unknown; timeZone: string };
type ScanResult = { snapshot: unknown; alerts: Alert[]; errorCause?: ErrorCause };

async function scanSource(
  context: ServerContext,
  { integration, snapshot, timeZone }: ScanTarget,
): Promise<ScanResult> {
  try {
    const sourceUrl = await decryptSecret(context.config, integration.encryptedSecret);
    if (sourceUrl === null) throw new ScanError('credentials_unreadable');
    const source = createSource(context, new URL(sourceUrl));
    if (integration.kind === 'drive') return await scanDrive(source, snapshot as DriveSnapshot | null);
    return await scanCalendar(source, snapshot as CalendarSnapshot | null, context.clock.now(), timeZone);
  } catch (error) {
    return { snapshot, alerts: [], errorCause: getErrorCause(error) };
  }
}

/** Applies after a failed scan too, so that a calendar's outage loses no reminder. The first scan stays silent. */
function addReminders(context: ServerContext, target: ScanTarget, result: ScanResult): ScanResult {
  if (target.integration.kind !== 'calendar' || target.snapshot === null) return result;
  const { snapshot, alerts } = collectDueReminders(
    result.snapshot as CalendarSnapshot,
    context.clock.now(),
    target.timeZone,
  );
  return { ...result, snapshot, alerts: [...result.alerts, ...alerts] };
}

async function saveSnapshot(tx: Transaction, integrationId: string, snapshot: unknown): Promise<void> {
  await tx
    .insert(integrationSnapshots)
    .values({ integrationId, snapshot })
    .onConflictDoUpdate({ target: integrationSnapshots.integrationId, set: { snapshot } });
}

/** Alerts and snapshot commit together, and only for the first of concurrent scans, so each alert is posted once. */
function commitScan(context: ServerContext, target: ScanTarget, result: ScanResult): Promise<void> {
  const { id, rev } = target.integration;
  const retryDelayMs = (result.errorCause && RETRY_DELAY_MS_BY_CAUSE[result.errorCause]) ?? 0;
  const scanDueAt = new Date(context.clock.now().getTime() + retryDelayMs).toISOString();
  return runTransaction(context.db, async (tx) => {
    const [integration] = await tx
      .update(integrations)
      .set({ rev: rev + 1, scanDueAt })
      .where(and(eq(integrations.id, id), eq(integrations.rev, rev)))
      .returning();
    if (!integration) return;

    const deliveryError = await postAlerts(context, tx, integration, result.alerts);
    // The old snapshot stays while the room refuses alerts, so that they are posted once it accepts them.
    if (!deliveryError && !isEqual(result.snapshot, target.snapshot))
      await saveSnapshot(tx, id, result.snapshot);
    await recordActivity(context, tx, integration, deliveryError ?? result.errorCause ?? null);
  });
}

/** Scans a calendar or drive and posts its alerts. Does nothing for a webhook or a revoked integration. */
export async function scanIntegration(context: ServerContext, integrationId: string): Promise<void> {
  const [target] = await context.db
    .select({
      integration: integrations,
      snapshot: integrationSnapshots.snapshot,
      timeZone: workspaces.timeZone,
    })
    .from(integrations)
    .innerJoin(workspaces, eq(workspaces.id, integrations.workspaceId))
    .leftJoin(integrationSnapshots, eq(integrationSnapshots.integrationId, integrations.id))
    .where(and(eq(integrations.id, integrationId), isNotNull(integrations.scanDueAt)));
  if (!target) return;
  const result = await scanSource(context, target);
  await commitScan(context, target, addReminders(context, target, result));
}
