import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../../context';
import { runTransaction } from '../../../db/database';
import { ApiError, createFieldError, createNotFoundError } from '../../../errors/api-error';
import { parseInput } from '../../../errors/parse-input';
import { defineRateLimit } from '../../../rate-limits/rate-limit';
import { hashToken } from '../../../secrets';
import { postContents, recordActivity } from '../delivery.service';
import { integrations } from '../integrations.tables';
import { formatSlackPayload } from './slack-format';
import { slackPayloadSchema } from './slack-payload';

const webhookLimit = defineRateLimit({
  name: 'requests-per-webhook',
  maxCount: 60,
  windowSeconds: 60,
  store: 'database',
  isScaled: true,
});

/** Returns the id of the integration that `token` belongs to, and counts the request against its limit. */
export async function authorizeWebhook(context: ServerContext, token: string): Promise<string> {
  const [integration] = await context.db
    .select({ id: integrations.id })
    .from(integrations)
    .where(eq(integrations.tokenHash, hashToken(token)));
  if (!integration) throw createNotFoundError('Webhook');
  await webhookLimit.consumePoint(context, integration.id);
  return integration.id;
}

export async function postWebhookMessage(
  context: ServerContext,
  integrationId: string,
  payload: unknown,
): Promise<void> {
  const body = formatSlackPayload(parseInput(slackPayloadSchema, payload));
  if (body === '') throw createFieldError({ text: 'required' });

  const deliveryError = await runTransaction(context.db, async (tx) => {
    const [integration] = await tx
      .select()
      .from(integrations)
      .where(and(eq(integrations.id, integrationId), isNull(integrations.revokedAt)))
      .for('update');
    if (!integration) throw createNotFoundError('Webhook');
    const errorCause = await postContents(context, tx, integration, [{ body, alert: null }]);
    await recordActivity(context, tx, integration, errorCause);
    return errorCause;
  });
  // Thrown after the commit, so that the console shows the cause.
  if (deliveryError === 'room_archived') throw new ApiError('room_archived', 'The target room is archived.');
  if (deliveryError === 'creator_left')
    throw new ApiError('forbidden', "The webhook's creator is not in the target room.");
}
